// The fake server, in a process of its own: it needs the parts of Node that the phone's tests take away.
import { startFakeServer } from '../../dev/server'

process.on('disconnect', () => process.exit())
void startFakeServer().then((server) => {
  process.on('message', (authorizedKey) => process.send(server.state.ssh.authorizedKeys.push(authorizedKey)))
  process.send({ host: server.host, ports: server.ports })
})
