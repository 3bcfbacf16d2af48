import { join } from 'node:path'
import { test as base, expect } from '@playwright/test'
import { Buffer } from 'buffer/'
import { buildSync } from 'esbuild'
import { provideServices } from '@/lib/services'
import { nodeNetServices } from '../support/nodeNet'
import { startSshd } from './sshd'

/** The client, bundled as it is for a phone: this fails if the SSH library asks for any of Node's modules. */
function bundledClient() {
  const { outputFiles } = buildSync({
    stdin: {
      contents: "export * from './sharedShell'; export * from './checkLogin'",
      resolveDir: join(__dirname, '../../src/lib/net/ssh'),
    },
    bundle: true,
    platform: 'browser',
    format: 'cjs',
    external: ['@/*'],
    write: false,
  })
  expect(outputFiles[0].text.includes('node_modules/diffie-hellman'), 'the unused diffie-hellman is bundled').toBe(
    false,
  )
  const bundle = {}
  // As on a phone, the global Buffer is neither Node's nor the one that the library imports.
  new Function('module', 'require', 'Buffer', outputFiles[0].text)(bundle, require, Buffer)
  return bundle.exports
}

/** `start(options)` gives a real sshd, with `shell(changes)` and `check(changes)` to log in to it. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures that are needed from this pattern.
  async start({}, provide) {
    const client = bundledClient()
    const net = nodeNetServices()
    const cleanups = []
    provideServices(net)
    await provide(async (options) => {
      const sshd = await startSshd(options)
      cleanups.unshift(sshd.stop)
      const shell = (changes) => {
        const made = client.createSharedShell({ ...sshd, ...changes })
        cleanups.unshift(() => made.close())
        return made
      }
      return {
        ...sshd,
        shell,
        check: (changes) => client.checkLogin({ ...sshd, ...changes }),
        logged: (pattern) =>
          sshd
            .log()
            .split('\n')
            .filter((line) => pattern.test(line)).length,
        openSockets: net.openSockets,
      }
    })
    for (const cleanup of cleanups) await cleanup()
  },
})
