import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { text } from 'node:stream/consumers'
import { expect, test } from '@playwright/test'
import { startArray } from '../../src/lib/api/power/array'
import { readHostDisks } from '../../src/lib/api/storage/hostDisks'
import { readSmart } from '../../src/lib/api/storage/smart'
import { unwrap } from '../../src/lib/failure'
import { RESOURCES } from '../../dev/server/resources'
import { slotNamed } from '../../dev/server/resources/storage/slots'
import { Unraid } from '../../dev/server/unraid'
import { memoryLink } from '../support/memoryLink'
import { requireProgram } from './programs'

let server, root
test.beforeEach(async () => {
  server = new Unraid()
  root = await mkdtemp(join(tmpdir(), 'belfry-host-'))
})
test.afterEach(() => Promise.all([server.powerOff(), rm(root, { recursive: true })]))

/** Our commands in a real bash, with everything under /var moved to a folder that holds the fake's state files. */
async function realShellLink() {
  const bash = requireProgram('bash')
  for (const [path, content] of Object.entries({
    ...RESOURCES.storage.files(server),
    ...RESOURCES.power.files(server),
  })) {
    await mkdir(dirname(root + path), { recursive: true })
    await writeFile(root + path, typeof content === 'function' ? content() : content)
  }
  const run = ({ shellText }, { stdin = '' } = {}) =>
    new Promise((resolve) => {
      const script = shellText.replaceAll('/var/', `${root}/var/`)
      const done = (error, stdout, stderr) => resolve({ stdout, stderr, exitCode: error?.code ?? 0 })
      execFile(bash, ['-c', script], { env: { PATH: process.env.PATH } }, done).stdin.end(stdin || undefined)
    })
  return memoryLink(server, { shell: { run } })
}

test('real grep, stat and date give the state of the disks', async () => {
  slotNamed(server, 'disk1').status = 'DISK_NP_DSBL'
  slotNamed(server, 'disk3').smartFailed = true
  slotNamed(server, 'disk4').fs.unmountable = true
  const link = await realShellLink()
  expect(unwrap(await readHostDisks(link))).toMatchObject({
    unlisted: [{ id: 'disk1', status: 'missing' }, { id: 'dev1' }],
    unmountable: ['disk4'],
    asleep: ['parity', 'disk2', 'disk4', 'dev1'],
    smart: { disk2: 'passed', disk3: 'failed' },
  })
  const reading = unwrap(await readSmart(link, { id: 'disk2', device: 'no-such-device' }))
  expect(reading).toMatchObject({ verdict: 'passed', readAt: expect.any(Number) })
})

test("real sed and curl post the GUI's Start form to a socket", async () => {
  requireProgram('curl')
  const passphrase = ` it's "long" & $odd+=>>>? `
  server.state.arrayStarted = false
  server.state.power.passphrase = passphrase
  const link = await realShellLink()
  const posts = []
  await mkdir(`${root}/var/run`)
  const emhttpd = createServer(async (request, response) => {
    posts.push([request.url, Object.fromEntries(new URLSearchParams(await text(request)))])
    response.end()
  }).listen(`${root}/var/run/emhttpd.socket`)
  await once(emhttpd, 'listening')

  const started = await startArray(link, passphrase)
  emhttpd.close()
  unwrap(started)
  const form = { cmdStart: 'Start', luksKey: btoa(passphrase), startState: 'STOPPED' }
  expect(posts).toEqual([['/update', { ...form, csrf_token: server.state.power.csrfToken }]])
})
