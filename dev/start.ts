import { startMetro } from './metro'
import { freePort, isListening } from './ports'
import { serveApp, USUAL_APP_PORT } from './serveApp'
import { startFakeServer } from './server'
import { VNC_PASSWORD } from './server/resources/vms'
import { TEST_LOGIN } from './testLogin'

/** The same ports as last time where they are free, so that a server saved in the browser still answers. */
const prefer = async (port: number) => ((await isListening(port)) ? freePort() : port)

async function start(): Promise<void> {
  const wanted = { http: await prefer(8480), https: await prefer(8443), ssh: await prefer(8422) }
  const [{ host, ports }, metro] = await Promise.all([startFakeServer({ ports: wanted }), startMetro()])
  const url = await serveApp(Number(process.env.PORT ?? (await prefer(USUAL_APP_PORT))), metro)
  console.log(`
Belfry is at ${url}
Its first load builds the app, which can take a minute. Then tap Add and enter the fake server:

  Host          ${host}
  Port          ${ports.https} with HTTPS (tap Test, then trust its certificate), or ${ports.http} without
  API key       ${TEST_LOGIN.adminKey}
  SSH user      ${TEST_LOGIN.sshUser}
  SSH password  ${TEST_LOGIN.sshPassword}
  SSH port      ${ports.ssh}
  VNC password  ${VNC_PASSWORD}

The fake server has a new certificate and SSH host key on each start. Ctrl-C stops everything.
`)
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit())

start().catch((error: Error) => {
  console.error(`Belfry could not start: ${error.message}`)
  process.exit(1)
})
