import type { ArrayState, Disk, Spin } from '@/types/storage'

export const READ_ARRAY = 'ARRAY: READ_ANY'
export const READ_ARRAY_AND_VARS = `${READ_ARRAY} or VARS: READ_ANY`
export const UPDATE_ARRAY = 'ARRAY: UPDATE_ANY'

const ARRAY_STATES = new Map<string | undefined, ArrayState>([
  ['Started', 'started'],
  ['Formatting', 'started'],
  ['Clearing', 'started'],
  ['Starting', 'starting'],
  ['Copying', 'starting'],
  ['Stopping', 'stopping'],
  ['Stopped', 'stopped'],
])

/** Unraid's own pages go by `fsState`. `array.state` is the driver's, and can read STARTED with nothing mounted. */
export const arrayStateOf = (fsState: string | undefined): ArrayState => ARRAY_STATES.get(fsState) ?? 'unknown'

/** Slots cache, cache2 and cache~special all belong to the pool "cache". */
export const poolOf = (slot: string): string => slot.replace(/~.*$|\d+$/, '')

/** Unraid gives an NVMe disk a spin state too, but can neither read nor change it. */
export function spinOf(device: string | undefined, isSpinning: boolean | undefined): Spin | undefined {
  if (isSpinning === undefined || !device || device.startsWith('nvme')) return undefined
  return isSpinning ? 'active' : 'standby'
}

/** Splits MODEL_SERIAL, which a SAS disk follows with its world-wide name and a USB one with its unit number. */
export function identityIn(unraidId: string | undefined): Pick<Disk, 'model' | 'serial'> {
  const words = (unraidId ?? '').replace(/-\d+:\d+$/, '').split('_')
  if (words.length > 2 && /^3[0-9a-f]{16}$/.test(words.at(-1) ?? '')) words.pop()
  const serial = words.length > 1 ? words.pop() : undefined
  return { model: words.filter(Boolean).join(' ') || undefined, serial: serial || undefined }
}
