import { openPort, type Port } from '../../listeners/port'
import type { Unraid } from '../../unraid'
import type { RfbServer } from './rfbServer'

export type GuestState = 'NOSTATE' | 'RUNNING' | 'IDLE' | 'PAUSED' | 'SHUTDOWN' | 'SHUTOFF' | 'CRASHED' | 'PMSUSPENDED'

export interface Guest {
  id: string
  name: string
  state: GuestState
  /** As in Unraid's templates. */
  os: string
  vcpus: number
  memoryMiB: number
  graphics: 'vnc' | 'spice' | 'gpu'
  /** From its power button to off. Infinity for a guest that ignores the button. */
  shutdownMs: number
  screen: RfbServer
  port?: Promise<Port>
  cancelShutdown?: () => void
}

/** Opened when first asked for. As under libvirt, each start of the guest has another. */
export async function vncPortOf(server: Unraid, guest: Guest): Promise<number> {
  const port: Promise<Port> = (guest.port ??= openPort(server, {
    isOpen: () => guest.port === port,
    serve: (socket) => guest.screen.accept(socket),
  }))
  return (await port).number
}

export function turnOff(server: Unraid, guest: Guest): void {
  guest.cancelShutdown?.()
  Object.assign(guest, { state: 'SHUTOFF', port: undefined, cancelShutdown: undefined })
  void server.publish('ports')
}

export function cutPower(server: Unraid, guest: Guest): void {
  server.state.vmPowerCuts++
  turnOff(server, guest)
}

/** libvirt goes on calling the guest "running" until it is off. */
export function pressPowerButton(server: Unraid, guest: Guest): void {
  if (guest.shutdownMs === Infinity) return
  guest.cancelShutdown ??= server.after(guest.shutdownMs, () => turnOff(server, guest))
}

export const NOT_RUNNING = 'Requested operation is not valid: domain is not running'
