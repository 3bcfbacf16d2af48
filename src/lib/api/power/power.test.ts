import fc from 'fast-check'
import { pause } from '@/lib/deadline'
import { unwrap } from '@/lib/failure'
import { interruptions, OBSTACLES } from '@/lib/powerRules'
import { beginRun } from '../../../../dev/server/resources/storage/parity'
import { slotNamed } from '../../../../dev/server/resources/storage/slots'
import { memoryServer } from '../../../../test/support/memoryServer'
import { followArray, startArray, stopArray } from './array'
import { endBoot, followReboot } from './machine'
import { startMover } from './mover'
import { parseStartChecks, readStartChecks } from './startChecks'
import { readPower } from './status'

const PASSPHRASE = ` it's "long" & $odd+=>>>? `
const LONG_AGO = 0

function quickServer({ started = false, apiVersion, ...power } = {}) {
  const made = memoryServer(apiVersion && { apiVersion })
  made.server.state.arrayStarted = started
  Object.assign(made.server.state.power, { changeMs: 1, downMs: 1, ...power })
  return made
}
const mutationsTo = (server) => server.requests.filter(({ query }) => query.startsWith('mutation'))

test('the array starts and stops by the API alone', async () => {
  const { server, api } = quickServer({ apiVersion: '4.25.3' })
  for (const [change, started] of [
    [startArray, true],
    [stopArray, false],
  ]) {
    expect(unwrap(await followArray(api, unwrap(await change(api)))).done).toBe(true)
    expect(server.state.arrayStarted).toBe(started)
  }
})

test('a start whose answer is lost is followed, and not sent again', async () => {
  const { server, api } = quickServer()
  const post = async (request) => {
    server.faults.drop = request.query.startsWith('mutation') ? 'after' : undefined
    return api.post(request)
  }
  const flaky = { ...api, post }
  expect(unwrap(await followArray(flaky, unwrap(await startArray(flaky)))).done).toBe(true)
  expect(mutationsTo(server)).toHaveLength(1)
})

describe('an encrypted array', () => {
  test.each([
    ['4.25.3', 'ssh'],
    ['4.37.2', 'ssh'],
    ['4.37.2', 'api'],
  ])('starts on API %s by %s, with the passphrase in no command or query', async (apiVersion, way) => {
    const { server, ...links } = quickServer({ apiVersion, passphrase: PASSPHRASE })
    unwrap(await startArray(links[way], PASSPHRASE))
    expect(server.state.arrayStarted).toBe(true)
    expect([...server.commands, ...server.requests.map(({ query }) => query)].join()).not.toMatch(/long|luksKey/)
    expect(mutationsTo(server)).toHaveLength(way === 'api' ? 1 : 0)
  })

  test.each([
    ['HTTPS', true],
    ['plain HTTP', false],
  ])('whose SSH has stopped answering falls back on %s only if that is encrypted', async (_, useHttps) => {
    const { server, api } = quickServer({ passphrase: PASSPHRASE })
    const shell = { run: () => Promise.reject(new Error('The SSH connection was lost.')) }
    const result = await startArray({ ...api, shell, address: async () => ({ useHttps }) }, PASSPHRASE)
    expect([result.ok, mutationsTo(server).length]).toEqual([useHttps, Number(useHttps)])
  })

  test('is not started over plain HTTP without SSH', async () => {
    const { server, api } = quickServer({ passphrase: PASSPHRASE })
    const result = await startArray({ ...api, address: async () => ({ useHttps: false }) }, PASSPHRASE)
    expect([result.failure.message, mutationsTo(server)]).toEqual([expect.stringContaining('HTTPS or working SSH'), []])
  })

  test('names the API that it needs without SSH', async () => {
    const { api } = quickServer({ apiVersion: '4.35.1', passphrase: PASSPHRASE })
    expect((await startArray(api, PASSPHRASE)).failure.message).toContain('4.36.0')
  })

  test('that stays stopped points to the passphrase', async () => {
    const { ssh } = quickServer({ passphrase: PASSPHRASE })
    const change = unwrap(await startArray(ssh, PASSPHRASE.trim()))
    expect((await followArray(ssh, { ...change, sentAt: LONG_AGO })).failure.message).toContain('Check the passphrase')
    expect(unwrap(await readStartChecks(ssh)).key).toBe('wrong')
  })

  test.each([
    ['it’s', /curly quotes/],
    ['x'.repeat(513), /at most 512/],
  ])('is not sent what Unraid would not take (%#)', async (passphrase, reason) => {
    const { server, api } = quickServer({ passphrase: PASSPHRASE })
    expect((await startArray(api, passphrase)).failure.message).toMatch(reason)
    expect(mutationsTo(server)).toEqual([])
  })
})

test.each([
  ['disk2', 'DISK_NP_MISSING', 'api', 'missingDisk'],
  ['cache2', 'DISK_NP_MISSING', 'ssh', 'missingDisk'],
  ['disk4', 'DISK_NEW', 'api', 'changedDisks'],
])('the array is not started with %s in %s', async (name, status, way, obstacle) => {
  const { server, ...links } = quickServer()
  slotNamed(server, name).status = status
  expect((await startArray(links[way])).failure.message).toBe(OBSTACLES[obstacle])
  expect(mutationsTo(server)).toEqual([])
})

test('the mover runs once, and holds off a stop, as a running check does', async () => {
  const { server, ssh } = quickServer({ started: true })
  unwrap(await startMover(ssh))
  expect(unwrap(await readPower(ssh)).mover).toBe('running')
  expect((await startMover(ssh)).failure.message).toContain('The mover is running')
  expect((await stopArray(ssh)).failure.message).toContain('The mover is running')
  beginRun(server)
  expect((await stopArray(ssh)).failure.message).toContain('parity check is running')
  expect(server.state.arrayStarted).toBe(true)
})

test('a reboot is done only once the server has booted anew', async () => {
  const { server, ssh } = quickServer({ started: true, changeMs: 600_000 })
  const bootId = unwrap(await endBoot(ssh, 'reboot'))
  expect(unwrap(await followReboot(ssh, bootId)).done).toBe(false)
  await server.powerOff()
  await pause(2)
  await server.powerOn()
  expect(unwrap(await followReboot(ssh, bootId)).done).toBe(true)
})

test('interruptions name what runs, and admit to what could not be read', () => {
  const containers = ['a', 'b', 'c', 'd', 'e'].map((name, at) => ({ name, state: at ? 'running' : 'exited' }))
  const status = { arrayState: 'started', mover: 'running' }
  expect(interruptions({ status, parity: { status: 'paused', job: 'rebuild' }, containers })).toEqual([
    'The disk rebuild will be canceled, and its progress lost.',
    'The mover will be cut short.',
    '4 containers will stop: b, c, d and 1 more.',
    'Any running VMs will stop.',
    'All shares will go offline.',
  ])
})

test('the worst key state of any disk decides', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { minLength: 1 }), fc.string(), (states, noise) => {
      const slots = states.map((state, at) => `["disk${at}"]\ntype="Data"\nluksState="${state}"\nfsType="luks:xfs"\n`)
      const key = [undefined, 'present', 'missing', 'wrong'][Math.max(...states)]
      expect(parseStartChecks(slots.join(`comment="${noise}"\n`))).toEqual({
        key,
        obstacle: key ? undefined : 'newKey',
      })
    }),
  )
})
