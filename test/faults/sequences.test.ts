import './phoneGlobals'
import assert from 'node:assert/strict'
import fc from 'fast-check'
import { readSecrets } from '@/lib/storage/vault'
import { useActionStore } from '@/queries/actions'
import { connections, connectionStateOf } from '@/stores/connectionStore'
import { useLiveStore } from '@/stores/liveStore'
import { loadServers, useServersStore } from '@/stores/serversStore'
import { useSessionStore } from '@/stores/sessionStore'
import { OS_VERSIONS } from '../../dev/server/state'
import { EVENTS, heal } from './events'
import { createWorld } from './world'

const SEQUENCES = Number(process.env.SEQUENCES ?? 1000)
/** A silent socket is given up after this long. */
const OLDEST_LIVE_FIGURE_MS = 5000
/** A reboot, a request that times out, and the longest wait between two tries of the socket. */
const RECOVERY_MS = 20_000 + 15_000 + 30_000 + 10_000
const LONGEST_SPINNER_MS = 16_000

const sequences = fc.record({
  seed: fc.nat(),
  apiVersion: fc.constantFrom(...Object.keys(OS_VERSIONS)),
  steps: fc.array(
    fc.tuple(
      fc.oneof(fc.constantFrom('heal', 'tap', 'switchScreen'), {
        arbitrary: fc.constantFrom(...Object.keys(EVENTS)),
        weight: 3,
      }),
      fc.constantFrom(0, 15, 400, 1500, 6000, 17_000),
    ),
    { minLength: 4, maxLength: 12 },
  ),
})

const spinningSince = new WeakMap()

/** What must hold at every moment, whatever is going wrong. */
function checkAlways(world) {
  const { id, cpuSentAt, server } = world.active()
  const { name, data, failure, serverId } = world.app.shown
  if (connectionStateOf(id).status === 'live') {
    const age = Date.now() - cpuSentAt.get(useLiveStore.getState()[id].latest.cpuPct)
    assert(age <= OLDEST_LIVE_FIGURE_MS, `"Live" over a figure that is ${age} ms old, or another server's`)
  }
  assert.notEqual(failure?.kind, 'unexpected', failure?.message)
  assert.notEqual(connectionStateOf(id).failure?.kind, 'unexpected', connectionStateOf(id).failure?.message)
  assert(world.link.sockets.size <= (useSessionStore.getState().foreground ? 1 : 0), 'A socket was left open')
  if (name === 'containers' && serverId === id) {
    const own = server.state.docker.containers.map((container) => container.id)
    assert(
      (data ?? []).every((container) => own.includes(container.id)),
      "Another server's containers are shown",
    )
  }
  for (const { run } of Object.values(useActionStore.getState())) {
    if (!spinningSince.has(run)) spinningSince.set(run, Date.now())
    assert(Date.now() - spinningSince.get(run) <= LONGEST_SPINNER_MS, 'A spinner is stuck')
  }
}

async function pass(world, ms, until = () => false) {
  let left = ms
  do {
    await jest.advanceTimersByTimeAsync(Math.min(left, 1000))
    checkAlways(world)
    left -= 1000
  } while (left > 0 && !until())
}

async function checkRecovery(world) {
  heal(world)
  const machine = world.active()
  if (!machine.server.state.keys.has(machine.key)) {
    // The refusals that are still on their way arrive first, and then the owner saves a working key.
    await pass(world, 7000)
    machine.grantKey()
    await pass(world, 100)
    connections.get(machine.id).retry()
  }
  const now = () => ({
    status: connectionStateOf(machine.id).status,
    loading: world.app.shown.loading,
    failure: world.app.shown.failure,
    spinners: Object.keys(useActionStore.getState()).length,
  })
  const recovered = { status: 'live', loading: false, failure: undefined, spinners: 0 }
  await pass(world, RECOVERY_MS, () => JSON.stringify(now()) === JSON.stringify(recovered))
  expect(now()).toEqual(recovered)
}

async function checkRecord(world) {
  await loadServers()
  expect(useServersStore.getState().servers.map(({ id }) => id)).toEqual(world.machines.map(({ id }) => id))
  let mutationCount = 0
  for (const { id, key, server, taps } of world.machines) {
    expect((await readSecrets(id)).apiKey).toBe(key)
    expect(server.requests.filter((request) => request.key && request.key !== key)).toEqual([])
    for (const { variables } of server.requests.filter(({ query }) => query.startsWith('mutation'))) {
      assert(taps.get(variables.id) > 0, 'A mutation was sent twice, or to the wrong server')
      taps.set(variables.id, taps.get(variables.id) - 1)
      mutationCount++
    }
  }
  return mutationCount
}

test(`${SEQUENCES} random sequences of faults break nothing, and Belfry recovers by itself`, async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] })
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {})
  let mutationCount = 0
  const run = async ({ seed, apiVersion, steps }) => {
    jest.clearAllTimers()
    jest.setSystemTime(Date.UTC(2027, 0, 1))
    const world = await createWorld(seed, apiVersion)
    try {
      await pass(world, 1500)
      for (const [event, ms] of steps) {
        await EVENTS[event](world)
        await pass(world, ms)
      }
      await checkRecovery(world)
      mutationCount += await checkRecord(world)
    } finally {
      heal(world)
      await world.end()
    }
    expect({ sockets: world.link.sockets.size, timers: jest.getTimerCount() }).toEqual({ sockets: 0, timers: 0 })
  }
  await fc.assert(fc.asyncProperty(sequences, run), { numRuns: SEQUENCES })
  expect(mutationCount).toBeGreaterThan(SEQUENCES / 4)
  expect(errors.mock.calls.filter(([text]) => !/react-test-renderer is deprecated/.test(text))).toEqual([])
}, 900_000)
