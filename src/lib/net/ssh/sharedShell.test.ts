import { setTimeout as realPause } from 'node:timers/promises'
import { AuthenticationInfoRequestMessage, SshDataReader } from '@microsoft/dev-tunnels-ssh'
import { provideServices } from '@/lib/services'
import { sh } from '@/lib/shell'
import { startFakeServer } from '../../../../dev/server'
import { TEST_LOGIN } from '../../../../dev/testLogin'
import { nodeNetServices } from '../../../../test/support/nodeNet'
import { createSharedShell } from './sharedShell'

const TERMINAL = { terminal: { cols: 80, rows: 24 } }
let server, net, shell, wires, onWrite

const until = async (holds) => {
  while (!holds()) await realPause(5)
}
const echo = async (text, options) => (await shell.run(sh`echo ${text}`, options)).stdout.trim()
const failureOf = (call) =>
  call.then(
    () => undefined,
    (error) => error.failure ?? error,
  )
const makeShell = (changes) =>
  createSharedShell({
    host: server.host,
    port: server.ports.ssh,
    user: TEST_LOGIN.sshUser,
    password: TEST_LOGIN.sshPassword,
    hostKey: server.hostKeyFingerprint(),
    ...changes,
  })

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] })
  server = await startFakeServer()
  net = nodeNetServices()
  wires = []
  onWrite = undefined
  // A wire that is `silent` stays open and carries nothing, as after a change of network.
  const connectTcp = async (endpoint) => {
    const wire = { silent: false, writes: 0, reads: 0 }
    wires.push(wire)
    const stream = await net.sockets.connectTcp(endpoint)
    const write = (bytes) => {
      wire.writes++
      onWrite?.(wire, stream)
      if (!wire.silent) stream.write(bytes)
    }
    return {
      ...stream,
      write,
      onData: (listener) => stream.onData((bytes) => !wire.silent && ++wire.reads && listener(bytes)),
    }
  }
  provideServices({ sockets: { connectTcp } })
  shell = makeShell()
})

afterEach(async () => {
  shell.close()
  await until(() => net.openSockets.size === 0)
  await until(() => server.openConnections('ssh') === 0)
  await server.powerOff()
  const timers = jest.getTimerCount()
  jest.useRealTimers()
  expect(timers).toBe(0)
})

test('it connects when first needed, hangs up after five idle minutes, and connects again', async () => {
  expect(wires).toHaveLength(0)
  await Promise.all([echo('a'), echo('b')])
  for (let seconds = 0; seconds < 280; seconds += 20) {
    const { reads } = wires[0]
    jest.advanceTimersByTime(20_000)
    await until(() => wires[0].reads > reads)
  }
  expect(net.openSockets.size).toBe(1)
  await jest.advanceTimersByTimeAsync(20_000)
  expect(net.openSockets.size).toBe(0)
  expect([await echo('c'), wires.length]).toEqual(['c', 2])
})

test('at rest, it hangs up only once the terminal has closed', async () => {
  const terminal = await shell.open(TERMINAL)
  shell.closeWhenIdle()
  expect(net.openSockets.size).toBe(1)
  terminal.close()
  await jest.advanceTimersByTimeAsync(0)
  expect(net.openSockets.size).toBe(0)
})

test('a connection that has gone silent is noticed, and a command that never left runs once on the next', async () => {
  const terminal = await shell.open(TERMINAL)
  const ended = new Promise((resolve) => terminal.onClose(resolve))
  wires[0].silent = true
  const waiting = echo('waited', { timeoutMs: 120_000 })
  await jest.advanceTimersByTimeAsync(50_000)
  expect(await ended).toEqual({})
  expect(await waiting).toBe('waited')
  expect(server.sessions.filter(({ command }) => command)).toHaveLength(1)
})

test('a command that is cut off fails, and is not sent again', async () => {
  const running = failureOf(shell.run(sh`yes`))
  await until(() => server.sessions.length > 0)
  server.dropSsh()
  expect(await running).toMatchObject({ kind: 'unreachable', reason: 'dropped' })
  expect(server.sessions).toHaveLength(1)
})

test('what timed out in the queue is never started', async () => {
  const terminals = await Promise.all([1, 2, 3, 4].map(() => shell.open(TERMINAL)))
  const queued = failureOf(shell.open({ command: sh`echo late` }))
  expect(await echo('commands still run')).toBe('commands still run')
  await jest.advanceTimersByTimeAsync(15_000)
  expect((await queued).kind).toBe('timeout')
  terminals[0].close()
  await shell.open(TERMINAL)
  expect(server.sessions.map(({ command }) => command)).not.toContain('echo late')
})

test('after a failure, commands wait out a growing pause, and a terminal does not', async () => {
  await server.switchSsh(false)
  const dialsAfter = async (ms) => {
    await jest.advanceTimersByTimeAsync(ms)
    expect((await failureOf(echo('a'))).reason).toBe('refused')
    return wires.length
  }
  const dials = []
  for (const ms of [0, 999, 1, 1999, 1]) dials.push(await dialsAfter(ms))
  expect(dials).toEqual([1, 1, 2, 2, 3])
  await server.switchSsh(true)
  await shell.open(TERMINAL)
  expect(await echo('back')).toBe('back')
})

test('a cut at any step ends in a clear failure or in one run, never in a refused login', async () => {
  await echo('count the steps')
  for (let step = wires[0].writes; step > 0; step--) {
    const cutWire = wires.length
    const own = makeShell()
    onWrite = (wire, stream) => wire === wires[cutWire] && wire.writes === step && stream.close()
    const failure = await failureOf(own.run(sh`echo ${step}`))
    own.close()
    expect({ step, kind: failure ? failure.kind : 'unreachable' }).toEqual({ step, kind: 'unreachable' })
    expect(server.sessions.filter(({ command }) => command === `echo '${step}'`).length).toBeLessThan(2)
  }
})

test('closing it while it connects leaves nothing behind', async () => {
  const running = failureOf(echo('a'))
  while (wires.length === 0) await undefined
  shell.close()
  expect((await running).kind).toBe('unreachable')
  expect(server.sshLogins).toEqual([])
})

test('a port where something else answers is named as such', async () => {
  shell = makeShell({ port: server.ports.http })
  expect((await failureOf(echo('a'))).message).toContain('did not answer as an SSH server does')
})

test('the library reads several keyboard-interactive prompts as RFC 4256 lays them out', () => {
  const message = new AuthenticationInfoRequestMessage()
  message.read(new SshDataReader(Buffer.from(`\x3c${'\0'.repeat(12)}\0\0\0\x02\0\0\0\x04Name\x01\0\0\0\x04Code\0`)))
  expect(message.prompts).toEqual([
    { prompt: 'Name', echo: true },
    { prompt: 'Code', echo: false },
  ])
})
