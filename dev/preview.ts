import { existsSync } from 'node:fs'
import { join } from 'node:path'
import sirv from 'sirv'
import { serveApp, USUAL_APP_PORT } from './serveApp'

const build = join(__dirname, 'dist')

if (!existsSync(build)) {
  console.error('There is no build to serve. Run "npm run export:web" first.')
  process.exit(1)
}

const request = sirv(build, { dev: true, etag: true, single: true })
void serveApp(Number(process.env.PORT ?? USUAL_APP_PORT), { request }).then((url) => console.log(`Belfry is at ${url}`))
