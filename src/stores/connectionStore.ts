import { create } from 'zustand'
import { shallow } from 'zustand/shallow'
import { Connection } from '@/lib/connection/connection'
import { attempt, fail, unwrap } from '@/lib/failure'
import { openPushChannel } from '@/lib/net/pushChannel'
import { agreement } from '@/lib/secrets'
import { services } from '@/lib/services'
import { cacheOf, keepInCache, restoreCache } from '@/queries/cache'
import type { ConnectionState, ServerLink } from '@/types/link'
import type { MetricSample } from '@/types/metrics'
import type { Result } from '@/types/result'
import type { Address, SavedServer } from '@/types/server'
import { afterFirstScreen } from './firstScreen'
import { addSample, markCached, useLiveStore } from './liveStore'
import { openServerForm } from './serverFormStore'
import { changeSecrets, putServer } from './serversStore'
import { useActiveServerStore } from './sessionStore'
import { toastFailure } from './toastStore'

const LAST_SAMPLE_KEY = ['lastSample']

const NOT_CONNECTED: ConnectionState = { status: 'connecting', answering: false, ssh: 'none' }

/** By server id. */
export const useConnectionStore = create<Record<string, ConnectionState | undefined>>(() => ({}))

/** One for each saved server. Only the active server's runs its live feed. */
export const connections = new Map<string, Connection>()

export const connectionStateOf = (serverId: string, states = useConnectionStore.getState()): ConnectionState =>
  states[serverId] ?? NOT_CONNECTED

/** Opens Edit on the active server if its key has been refused. */
export function askForKeyIfRefused(): void {
  const { serverId } = useActiveServerStore.getState()
  if (serverId && connectionStateOf(serverId).failure?.kind === 'auth') openServerForm(serverId)
}

function showState(serverId: string, state: ConnectionState): void {
  const before = connectionStateOf(serverId)
  if (shallow(before, state)) return
  useConnectionStore.setState({ [serverId]: state })
  if (before.answering && !state.answering) markCached(serverId)
  // What was read before an outage, a long rest or an edit of the address, or with other SSH access, is out of date.
  const startsAfresh = !state.failure && (before.failure || (before.answering && !state.answering))
  if (startsAfresh || before.ssh !== state.ssh) {
    void cacheOf(serverId).invalidateQueries({}, { cancelRefetch: before.answering })
  }
  const isActive = useActiveServerStore.getState().serverId === serverId
  if (isActive && before.failure?.kind !== 'auth') askForKeyIfRefused()
}

function connect(server: SavedServer, pollSeconds: () => number): Connection {
  const { id } = server
  let seenMinute: number | undefined
  let sampledMinute: number | undefined
  const thisMinute = () => Math.floor(Date.now() / 60_000)
  return new Connection(server, {
    openPush: openPushChannel,
    pollSeconds,
    afterLaunch: afterFirstScreen,
    onState: (state) => showState(id, state),
    // "Last updated" shows minutes, so both of these are saved once a minute.
    onSample: (sample) => {
      addSample(id, sample)
      const latest = useLiveStore.getState()[id]?.latest ?? {}
      const saved = cacheOf(id).getQueryData<MetricSample>(LAST_SAMPLE_KEY) ?? {}
      if (sampledMinute === thisMinute() && Object.keys(latest).length <= Object.keys(saved).length) return
      sampledMinute = thisMinute()
      keepInCache(id, LAST_SAMPLE_KEY, latest)
    },
    onSeen: () => {
      if (seenMinute === thisMinute()) return
      seenMinute = thisMinute()
      const lastSeenAt = new Date().toISOString()
      void afterFirstScreen().then(() => putServer(id, (current) => current && { ...current, lastSeenAt }))
    },
  })
}

/** Gives each server its connection, and tears down that of each server that is gone. */
export function followServers(servers: SavedServer[], pollSeconds: () => number): void {
  for (const [id, connection] of connections) {
    if (servers.some((server) => server.id === id)) continue
    connection.close()
    connections.delete(id)
    useConnectionStore.setState({ [id]: undefined })
    useLiveStore.setState({ [id]: undefined })
  }
  for (const server of servers) {
    const connection = connections.get(server.id)
    if (connection) connection.serverChanged(server)
    else connections.set(server.id, connect(server, pollSeconds))
  }
}

/** Brings back the lists and the figures that were last seen on this server. */
export async function showLastKnown(serverId: string): Promise<void> {
  await restoreCache(serverId)
  if (connections.has(serverId) && !useLiveStore.getState()[serverId]) {
    markCached(serverId, cacheOf(serverId).getQueryData(LAST_SAMPLE_KEY))
  }
}

/** Calls a function of src/lib/api on a server. */
export function callServer<T>(serverId: string, call: (link: ServerLink) => Promise<Result<T>>): Promise<Result<T>> {
  return attempt(async () => {
    await afterFirstScreen()
    const connection =
      connections.get(serverId) ?? fail({ kind: 'unreachable', reason: 'other' }, 'This server has been removed.')
    await connection.loadSecrets()
    return unwrap(await call(connection))
  })
}

/** Records the owner's yes to a `consentNeeded` failure. The connection goes on by itself. */
export async function agreeToAddress(serverId: string, address: Address): Promise<void> {
  const network = await services().network.current()
  toastFailure(await changeSecrets(serverId, (secrets) => agreement(secrets, address, network.id)))
}
