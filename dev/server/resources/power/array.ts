import type { Unraid } from '../../unraid'
import { endRun } from '../storage/parity'
import { setAsleep, slotsOf } from '../storage/slots'

export function driverState({ state }: Unraid): string {
  if (state.arrayStarted) return 'STARTED'
  const lacksDisk = state.storage.slots.some((slot) => slot.type !== 'Cache' && slot.status === 'DISK_NP_MISSING')
  return lacksDisk ? 'DISABLE_DISK' : state.power.stoppedState
}

/** As emhttpd does, it answers only when the work is done, and says nothing of a wrong key. */
export async function changeArray(server: Unraid, start: boolean, passphrase?: string): Promise<void> {
  const { state } = server
  const { power } = state
  if (start && power.passphrase && !power.hasKeyFile && passphrase !== power.passphrase) {
    power.keyWasWrong = passphrase !== undefined
    return
  }
  power.change = start ? 'Starting' : 'Stopping'
  endRun(server)
  slotsOf(server, 'Parity', 'Data', 'Cache').forEach((slot) => setAsleep(slot, false))
  await server.wait(power.changeMs)
  Object.assign(power, { change: undefined, keyWasWrong: false, moverRunning: false })
  state.arrayStarted = start
}

export function obeyMoverForm(server: Unraid, form: URLSearchParams): boolean {
  if (!form.has('cmdStartMover')) return false
  const { power } = server.state
  power.moverRunning = true
  server.after(power.moverMs, () => (power.moverRunning = false))
  return true
}
