import { existsSync } from 'node:fs'
import { createServer } from 'node:http'
import { join } from 'node:path'
import sirv from 'sirv'
import { allowedHosts, attachBridge } from './bridge/bridge'

const port = Number(process.env.PORT ?? 8090)
const build = join(__dirname, 'dist')

if (!existsSync(build)) {
  console.error('There is no build to serve. Run "npm run export:web" first.')
  process.exit(1)
}

const server = createServer(sirv(build, { dev: true, etag: true, single: true }))
attachBridge(server, port, allowedHosts())
server.listen(port, '127.0.0.1', () => console.log(`Belfry is at http://127.0.0.1:${port}`))
