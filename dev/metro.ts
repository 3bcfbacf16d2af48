import { spawn } from 'node:child_process'
import { request as httpRequest } from 'node:http'
import { connect } from 'node:net'
import { createInterface } from 'node:readline'
import { pipeline } from 'node:stream'
import { pause } from '@/lib/deadline'
import { freePort, isListening } from './ports'
import type { AppSource } from './serveApp'

/** With these, Expo neither asks its servers nor downloads its debugger. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }

/** Starts Metro for the dev entry, for as long as this process lives, and passes requests on to it. */
export async function startMetro(): Promise<AppSource> {
  const metro = { host: '127.0.0.1', port: await freePort() }
  const expo = ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli')]
  const child = spawn(process.execPath, [...expo, 'start', '--localhost', '--port', `${metro.port}`], {
    cwd: __dirname,
    // Metro cannot serve a lazy chunk from outside this folder, so it makes one bundle.
    env: { ...process.env, ...OFFLINE, EXPO_NO_METRO_LAZY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  process.on('exit', () => child.kill())
  child.on('exit', (code) => process.exit(code ?? 0))
  // Metro's own address has no bridge, so it is not one to open.
  createInterface(child.stdout).on('line', (line) => line.includes(`:${metro.port}`) || console.log(line))
  while (!(await isListening(metro.port))) await pause(200)

  return {
    request(request, response) {
      const { method, url: path, headers } = request
      const onward = httpRequest({ ...metro, method, path, headers, agent: false }, (reply) =>
        reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
      )
      request.pipe(onward).on('error', () => response.destroy())
    },
    // Fast Refresh.
    upgrade({ url, headers }, socket) {
      const onward = connect(metro)
      const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`)
      onward.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`)
      pipeline(socket, onward, socket, () => onward.destroy())
    },
  }
}
