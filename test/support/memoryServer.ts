import { Unraid } from '../../dev/server/unraid'
import { memoryLink } from './memoryLink'
import { memoryShell } from './memoryShell'

const started = []
afterEach(() => Promise.all(started.splice(0).map((server) => server.powerOff())))

/** An in-memory server that ends with the test, and a link to it without SSH and with. */
export function memoryServer(options) {
  const server = new Unraid(options)
  started.push(server)
  return { server, api: memoryLink(server), ssh: memoryLink(server, { shell: memoryShell(server) }) }
}
