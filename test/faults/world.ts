import { unwrap } from '@/lib/failure'
import { agreement } from '@/lib/secrets'
import { deleteCache } from '@/queries/cache'
import { closeServerForm } from '@/stores/serverFormStore'
import { saveServer } from '@/stores/serversStore'
import { selectServer, useActiveServerStore } from '@/stores/sessionStore'
import { startApp } from '@/stores/startApp'
import { createRandom } from '../../dev/server/random'
import { Unraid } from '../../dev/server/unraid'
import { memoryStore } from '../support/memoryStore'
import { faultyLink } from './faultyLink'
import { mountHeadlessApp } from './headlessApp'

const NETWORK = 'wifi 192.0.2.0/24'

/** Replaces some values in a result with null, and some enum values with one that no release has. */
function spoil(value, random) {
  for (const key of Object.keys(value ?? {})) {
    if (random.next() < 0.1) value[key] = null
    else if (typeof value[key] === 'object') spoil(value[key], random)
    else if (/^[A-Z_]{3,}$/.test(value[key]) && random.next() < 0.3) value[key] = 'FROM_THE_FUTURE'
  }
}

function createMachine(index, apiVersion, seed, random) {
  const server = new Unraid({ apiVersion, seed: `${seed}/${index}` })
  const key = random.hex(64)
  const machine = { id: crypto.randomUUID(), host: `tower${index}.test`, server, key, spoiling: false, taps: new Map() }
  /** When each CPU figure was sent. Each is unique, so a figure on screen tells where and when it is from. */
  machine.cpuSentAt = new Map()
  machine.grantKey = () => server.state.keys.set(key, { name: 'belfry', roles: ['ADMIN'], permissions: [] })
  machine.rewrite = ({ data }) => {
    const cpu = data?.systemMetricsCpu ?? data?.metrics?.cpu
    if (cpu) machine.cpuSentAt.set((cpu.percentTotal = random.next() * 100), Date.now())
    if (machine.spoiling) spoil(data, random)
  }
  machine.grantKey()
  server.faults = { rewrite: machine.rewrite }
  server.state.docker.drifting = false
  server.state.docker.containers.length = 3
  return machine
}

/** The app's stores, connections and hooks, with two saved servers behind a faulty link. Use it with fake timers. */
export async function createWorld(seed, apiVersion) {
  const random = createRandom(`faults/${seed}`)
  const machines = [0, 1].map((index) => createMachine(index, apiVersion, seed, random))
  const link = faultyLink(Object.fromEntries(machines.map(({ host, server }) => [host, server])), random)
  const plainStore = memoryStore()
  const network = { state: { connected: true, id: NETWORK }, listeners: new Set() }
  const stopApp = await startApp({
    plainStore,
    secureStore: memoryStore(),
    web: link.web,
    network: {
      current: async () => network.state,
      onChange: (listener) => network.listeners.add(listener) && (() => network.listeners.delete(listener)),
    },
    haptic() {},
    deviceLock: { async hideInSwitcher() {} },
  })
  for (const [index, { id, host, key }] of machines.entries()) {
    const details = { id, name: host, host, port: 8443, useHttps: index === 0, sshPort: 22, syncEnabled: false }
    unwrap(await saveServer(details, { apiKey: key, ...agreement({}, details, NETWORK) }))
  }
  await selectServer(machines[0].id)
  const app = mountHeadlessApp()

  return {
    random,
    machines,
    link,
    plainStore,
    app,
    active: () => machines.find(({ id }) => id === useActiveServerStore.getState().serverId),
    setConnected(connected) {
      if (connected === network.state.connected) return
      network.state = { connected, id: NETWORK }
      network.listeners.forEach((listener) => listener(network.state))
    },
    async end() {
      app.unmount()
      stopApp()
      closeServerForm()
      await Promise.all(machines.map(({ server }) => server.powerOff()))
      await jest.advanceTimersByTimeAsync(20_000)
      await Promise.all(machines.map(({ id }) => deleteCache(id)))
    },
  }
}
