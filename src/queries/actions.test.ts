import { provideServices } from '@/lib/services'
import { connections, useConnectionStore } from '@/stores/connectionStore'
import { setForeground } from '@/stores/sessionStore'
import { useToastStore } from '@/stores/toastStore'
import { memoryStore } from '../../test/support/memoryStore'
import { runAction, useActionStore } from './actions'
import { cacheOf } from './cache'

const MINUTE = 60_000
const after = (ms) => jest.advanceTimersByTimeAsync(ms)
const ok = (value) => ({ ok: true, value })
const failed = (kind, message = kind) => ({ ok: false, failure: { kind, message } })
const setAnswering = (answering) => useConnectionStore.setState({ tower: { answering } })
const labels = () => Object.values(useActionStore.getState()).map(({ label }) => label)
const toast = () => useToastStore.getState().toast?.text

let send, poll

const VM = { resource: 'vm', id: 'one', state: 'running', subject: 'Windows', refresh: [['vms']] }
const run = (action, more) => runAction('tower', { ...VM, action, label: action, send, ...more })
const shutDown = () => run('stop', { follow: { poll, giveUpMs: 10 * MINUTE } })
const forceStop = (more) => run('forceStop', { interrupts: true, ...more })

beforeEach(() => {
  jest.useFakeTimers()
  provideServices({ plainStore: memoryStore(), haptic: jest.fn() })
  connections.set('tower', { loadSecrets: async () => undefined })
  useActionStore.setState({}, true)
  useToastStore.setState({}, true)
  setAnswering(true)
  setForeground(true)
  send = jest.fn(async () => ok('sent'))
  poll = jest.fn(async () => ok({ done: false }))
})
afterEach(() => jest.clearAllTimers())

test('a change with no answer ignores repeats, fails after 15 s, and is read again instead of sent again', async () => {
  cacheOf('tower').setQueryData(['vms'], [])
  send.mockReturnValue(new Promise(() => {}))
  const outcome = run('pause')
  await after(14_999)
  expect([await run('pause'), await forceStop(), labels()]).toEqual([undefined, undefined, ['pause']])
  await after(1)
  expect([(await outcome).failure.kind, labels()]).toEqual(['timeout', []])
  expect(cacheOf('tower').getQueryState(['vms']).isInvalidated).toBe(true)
  await after(MINUTE)
  expect(send).toHaveBeenCalledTimes(1)
})

test('a yes that comes after the server has gone sends nothing, and says so', async () => {
  setAnswering(false)
  expect(await forceStop()).toBeUndefined()
  expect(send).not.toHaveBeenCalled()
  expect(toast()).toBe('Windows: Not sent, because the server stopped answering.')
})

describe('a long-running action', () => {
  test('outlasts the 15 s limit and a broken link, and shows its progress', async () => {
    const outcome = shutDown()
    poll.mockResolvedValue(ok({ done: false, label: 'Installing…' }))
    await after(MINUTE)
    poll.mockResolvedValue(failed('unreachable'))
    await after(MINUTE)
    expect([labels(), toast()]).toEqual([['Installing…'], undefined])
    poll.mockResolvedValue(ok({ done: true }))
    await after(2000)
    expect([await outcome, labels()]).toEqual([ok('sent'), []])
    expect(send).toHaveBeenCalledTimes(1)
  })

  test("ends at the server's refusal", async () => {
    poll.mockResolvedValue(failed('refusal', 'It did not stop.'))
    await shutDown()
    expect([labels(), toast()]).toEqual([[], 'Windows: It did not stop.'])
  })

  test.each([
    ['goes on answering', true],
    ['never answers again', false],
  ])('is given up past its limit when the server %s', async (_, answering) => {
    const outcome = shutDown()
    setAnswering(answering)
    await after(10 * MINUTE - 1)
    expect(labels()).toEqual(['stop'])
    await after(20_000)
    expect([labels(), (await outcome).failure.kind]).toEqual([[], 'timeout'])
  })

  test('that ended while the phone slept past its limit is a success', async () => {
    const outcome = shutDown()
    await after(0)
    setForeground(false)
    poll.mockClear().mockResolvedValue(ok({ done: true }))
    await after(60 * MINUTE)
    expect(poll).not.toHaveBeenCalled()
    setAnswering(false)
    setForeground(true)
    await after(5000)
    setAnswering(true)
    await after(2000)
    expect(await outcome).toEqual(ok('sent'))
  })

  test('gives way to one that interrupts, and to no other', async () => {
    const interrupted = shutDown()
    await after(0)
    expect(await run('pause')).toBeUndefined()
    const forced = forceStop({ send: () => new Promise((resolve) => setTimeout(resolve, 5000, ok('off'))) })
    await after(4000)
    expect([await interrupted, labels()]).toEqual([undefined, ['forceStop']])
    await after(1000)
    expect([await forced, labels(), toast()]).toEqual([ok('off'), [], undefined])
    expect(poll).toHaveBeenCalledTimes(1)
  })

  test('whose server is deleted is no success', async () => {
    const outcome = shutDown()
    await after(0)
    connections.delete('tower')
    await after(2000)
    expect([await outcome, labels(), toast()]).toEqual([undefined, [], undefined])
  })
})
