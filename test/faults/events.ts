import { validActions } from '@/lib/actionRules'
import { runContainerCommand } from '@/queries/containerActions'
import { runVmAction } from '@/queries/vmActions'
import { selectServer, setForeground, useSessionStore } from '@/stores/sessionStore'
import { SCREENS } from './headlessApp'

const fault = (faults) => (world) => Object.assign(world.active().server.faults, faults)

const TAPPABLE = {
  containers: { resource: 'container', run: runContainerCommand, actions: ['start', 'stop', 'pause', 'resume'] },
  vms: { resource: 'vm', run: runVmAction, actions: ['start', 'pause', 'resume', 'forceStop'] },
}

/** An impatient double tap on an action that takes one mutation. */
function tap(world) {
  const { name, data, serverId } = world.app.shown
  const { resource, run, actions } = TAPPABLE[name] ?? {}
  const row = resource && useSessionStore.getState().foreground && world.random.pick(data ?? [])
  const action = row && world.random.pick(validActions(resource, row.state).filter((valid) => actions.includes(valid)))
  if (!action) return
  const { taps } = world.machines.find(({ id }) => id === serverId)
  taps.set(row.id, (taps.get(row.id) ?? 0) + 1)
  void run(serverId, row, action)
  void run(serverId, row, action)
}

/** Ends every fault but a revoked key, which only the owner can mend. */
export function heal(world) {
  world.link.mode = 'clear'
  world.plainStore.failing.writes = false
  world.setConnected(true)
  setForeground(true)
  for (const machine of world.machines) {
    machine.spoiling = false
    machine.server.faults = { rewrite: machine.rewrite }
  }
}

export const EVENTS = {
  heal,
  tap,
  tapThenCut: (world) => [tap(world), fault({ drop: 'after' })(world)],
  tapThenSwitch: (world) => [tap(world), EVENTS.switchServer(world)],
  switchServer: (world) => selectServer(world.machines.find((machine) => machine !== world.active()).id),
  switchScreen: (world) => world.app.show(world.random.pick(Object.keys(SCREENS))),
  cutRequests: fault({ drop: 'before' }),
  cutReplies: fault({ drop: 'midReply' }),
  proxyErrorPages: fault({ httpStatus: 502 }),
  apiStops: fault({ apiStopped: true }),
  refuseSockets: fault({ refuseSockets: true }),
  dropSocket: (world) => world.active().server.dropSockets(),
  halfOpenSocket: (world) => world.link.sockets.forEach((socket) => (socket.halfOpen = true)),
  stall: (world) => (world.link.mode = 'stall'),
  reorderReplies: (world) => (world.link.mode = 'jitter'),
  nullsAndUnknownEnums: (world) => (world.active().spoiling = true),
  reboot: (world) => world.active().server.reboot(world.random.next() * 20_000),
  revokeKey: (world) => world.active().server.state.keys.delete(world.active().key),
  loseNetwork: (world) => world.setConnected(false),
  background: () => setForeground(false),
  foreground: () => setForeground(true),
  fillStorage: (world) => (world.plainStore.failing.writes = true),
}
