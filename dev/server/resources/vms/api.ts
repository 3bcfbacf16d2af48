import type { Resolvers } from '../../resource'
import type { Unraid } from '../../unraid'
import { cutPower, NOT_RUNNING, pressPowerButton, type Guest, type GuestState } from './guest'

const STOP_GRACE_SECONDS = 10

export const VM_MUTATIONS = ['start', 'stop', 'pause', 'resume', 'forceStop']

export const VM_TYPE_DEFS = `
  enum VmState { NOSTATE RUNNING IDLE PAUSED SHUTDOWN SHUTOFF CRASHED PMSUSPENDED }
  type VmDomain { id: PrefixedID!, name: String, state: VmState! }
  type Vms { domains: [VmDomain!], domain: [VmDomain!] }
  type VmMutations {
    ${VM_MUTATIONS.map((name) => `${name}(id: PrefixedID!): Boolean!`).join()}
  }
  type Query { vms: Vms! }
  type Mutation { vm: VmMutations! }
`

const REFUSED_FROM = {
  RUNNING: (state: GuestState) => ['RUNNING', 'SHUTDOWN', 'CRASHED'].includes(state),
  PAUSED: (state: GuestState) => state !== 'RUNNING',
  SHUTOFF: (state: GuestState) => state === 'SHUTOFF',
}

/** libvirt keeps its files on the array, and runs only with it. */
export const isServiceOn = ({ state }: Unraid): boolean => state.vms.enabled && state.arrayStarted

export function vmResolvers(server: Unraid): Resolvers {
  const change =
    (failure: string, act: (guest: Guest) => unknown) =>
    async (_parent: unknown, { id }: { id: string }) => {
      if (!isServiceOn(server)) throw new Error('VMs are not available')
      try {
        const guest = server.state.vms.guests.find((other) => other.id === id)
        if (!guest) throw new Error(`Domain not found: no domain with matching uuid '${id}'`)
        await act(guest)
        return true
      } catch (error) {
        throw new Error(`${failure}: ${(error as Error).message}`)
      }
    }
  const moveTo = (target: keyof typeof REFUSED_FROM, act: (guest: Guest) => unknown) =>
    change('Failed to set VM state', (guest) => {
      if (REFUSED_FROM[target](guest.state))
        throw new Error(`Invalid state transition from ${guest.state} to ${target}`)
      return act(guest)
    })
  // For a guest that is asleep it reports success, and does nothing.
  const run = moveTo('RUNNING', (guest) => ['SHUTOFF', 'PAUSED'].includes(guest.state) && (guest.state = 'RUNNING'))
  const domains = () => {
    if (!isServiceOn(server)) throw new Error('Failed to retrieve VM domains: VMs are not available')
    return server.state.vms.guests
  }

  return {
    Query: { vms: () => ({}) },
    Mutation: { vm: () => ({}) },
    Vms: { domains, domain: domains },
    VmMutations: {
      start: run,
      resume: run,
      pause: moveTo('PAUSED', (guest) => (guest.state = 'PAUSED')),
      stop: moveTo('SHUTOFF', async (guest) => {
        if (guest.state === 'PAUSED') throw new Error(NOT_RUNNING)
        if (guest.state !== 'RUNNING') return
        const isOn = () => guest.state !== 'SHUTOFF'
        pressPowerButton(server, guest)
        for (let waited = 0; waited < STOP_GRACE_SECONDS && isOn(); waited++) await server.wait(1000)
        if (isOn()) cutPower(server, guest)
      }),
      forceStop: change('Failed to force stop VM', (guest) => {
        if (guest.state === 'SHUTOFF') throw new Error(NOT_RUNNING)
        cutPower(server, guest)
      }),
    },
  }
}
