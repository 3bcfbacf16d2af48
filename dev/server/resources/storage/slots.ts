import type { Unraid } from '../../unraid'
import { buildSlots, type Layout, type Slot } from './layouts'

export const isPresent = (slot: Slot): boolean => !slot.status.startsWith('DISK_NP')

export const unraidId = ({ model, serial }: Slot): string => `${model} ${serial}`.replaceAll(' ', '_')

/** Those that hold a disk. With no type, all of them. */
export const slotsOf = ({ state }: Unraid, ...types: Slot['type'][]): Slot[] =>
  state.storage.slots.filter((slot) => isPresent(slot) && (types.length === 0 || types.includes(slot.type)))

export function slotNamed({ state }: Unraid, name: string): Slot {
  const slot = state.storage.slots.find((candidate) => candidate.name === name)
  if (!slot) throw new Error(`No such device: ${name}`)
  return slot
}

export function setLayout({ state, random }: Unraid, layout: Layout): void {
  state.storage.slots = buildSlots(layout, random)
}

/** In KiB. Missing while the slot has no mounted file system. */
export function spaceOf({ state }: Unraid, { fs, sizeKiB }: Slot) {
  if (!fs || fs.unmountable || !state.arrayStarted) return undefined
  const fsSize = Math.round(sizeKiB * (fs.disks ?? 1) * 0.9998)
  const fsUsed = Math.round((fsSize * fs.usedPct) / 100)
  return { fsSize, fsUsed, fsFree: fsSize - fsUsed }
}

export function setAsleep(slot: Slot, asleep: boolean): void {
  const canSleep = slot.bus !== 'nvme' && slot.type !== 'Flash' && !slot.busy
  if (slot.asleep === !asleep && (canSleep || !asleep)) Object.assign(slot, { asleep, spinChangedAt: Date.now() })
}

/** A read that reaches the disks themselves. Each one that slept counts as a wake-up. */
export function wakeDisks(server: Unraid, slots = slotsOf(server)): void {
  server.state.diskWakeUps += slots.filter((slot) => slot.asleep).length
  slots.forEach((slot) => setAsleep(slot, false))
}

/** Gives false for a form that is about something else. */
export function obeySpinForm(server: Unraid, form: URLSearchParams): boolean {
  const field = [...form.keys()].find((name) => /^cmdSpin(up|down)(All)?$/.test(name))
  if (!field) return false
  const asleep = field.includes('down')
  const one = field.endsWith('All') ? undefined : slotNamed(server, form.get(field) ?? '')
  if (asleep && one?.busy === 'refuses') throw new Error(`Device /dev/${one.device} is busy`)
  for (const slot of one ? [one] : slotsOf(server)) setAsleep(slot, asleep)
  return true
}

export const fsTypeOf = ({ state }: Unraid, { fs }: Slot): string | undefined =>
  fs && (state.power.passphrase ? `luks:${fs.type}` : fs.type)
