import type { TempUnit } from '@/types/settings'

/** Stands for a figure that is not known. */
export const DASH = '—'

const DECIMAL_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB']
const BINARY_UNITS = ['B', 'KiB', 'MiB', 'GiB', 'TiB', 'PiB']
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec']

type Figure = number | null | undefined
type Instant = number | string

const isKnown = (value: Figure): value is number => Number.isFinite(value)

/** Up to three significant digits, with no trailing zeros. */
const short = (value: number) => String(Number(value.toFixed(value >= 100 ? 0 : value >= 10 ? 1 : 2)))

function unitStep(bytes: number, base: number): number {
  let step = 0
  while (step < DECIMAL_UNITS.length - 1 && Math.round(bytes / base ** step) >= base) step++
  return step
}

function scaled(bytes: Figure, base: number, units: string[]): string {
  if (!isKnown(bytes)) return DASH
  const step = unitStep(bytes, base)
  return `${step ? short(bytes / base ** step) : Math.round(bytes)} ${units[step]}`
}

/** Disk space, in powers of 1000 as on Unraid's own pages. */
export const formatSize = (bytes: Figure): string => scaled(bytes, 1000, DECIMAL_UNITS)

/** Memory, in powers of 1024. */
export const formatMemory = (bytes: Figure): string => scaled(bytes, 1024, BINARY_UNITS)

/** "8 of 32 GiB". */
export function formatMemoryUse(usedB: Figure, totalB: Figure): string {
  if (!isKnown(usedB) || !isKnown(totalB)) return DASH
  return `${short(usedB / 1024 ** unitStep(totalB, 1024))} of ${formatMemory(totalB)}`
}

export const formatRate = (bytesPerSecond: Figure): string =>
  isKnown(bytesPerSecond) ? `${formatSize(bytesPerSecond)}/s` : DASH

export const formatPercent = (percent: Figure, decimals = 0): string =>
  isKnown(percent) ? `${percent.toFixed(decimals)}%` : DASH

export const percentOf = (part: Figure, whole: Figure): number | undefined =>
  isKnown(part) && isKnown(whole) && whole > 0 ? (part / whole) * 100 : undefined

export const formatTemperature = (celsius: Figure, unit: TempUnit): string =>
  isKnown(celsius) ? `${Math.round(unit === 'F' ? celsius * 1.8 + 32 : celsius)} °${unit}` : DASH

/** The two largest units: "12 d 4 h", "3 h 5 min", "42 min", "9 s". */
export function formatDuration(seconds: Figure): string {
  if (!isKnown(seconds) || seconds < 0) return DASH
  const minutes = Math.floor(seconds / 60)
  const hours = Math.floor(minutes / 60)
  if (hours >= 24) return `${Math.floor(hours / 24)} d ${hours % 24} h`
  if (hours > 0) return `${hours} h ${minutes % 60} min`
  return minutes > 0 ? `${minutes} min` : `${Math.floor(seconds)} s`
}

/** "14:05", in the phone's time zone. */
export function formatClock(instant: Instant): string {
  const date = new Date(instant)
  if (!isKnown(date.getTime())) return DASH
  return [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':')
}

/** "7 Jan 2027", in the phone's time zone. */
export function formatDate(instant: Instant): string {
  const date = new Date(instant)
  return isKnown(date.getTime()) ? `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}` : DASH
}

/** "just now", "5 min ago", "3 h ago", "2 d ago", then the date. */
export function formatAge(instant: Instant, now: number): string {
  const minutes = Math.floor((now - new Date(instant).getTime()) / 60_000)
  if (minutes < 1) return 'just now'
  if (minutes < 60) return `${minutes} min ago`
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`
  return minutes < 7 * 24 * 60 ? `${Math.floor(minutes / (24 * 60))} d ago` : formatDate(instant)
}

/** "12,345". Intl is slow to start, so a small count goes without it. */
export const formatCount = (count: number): string => (count < 1000 ? `${count}` : count.toLocaleString('en'))

/** "1 error", "2 errors". */
export const counted = (count: number, noun: string, plural = `${noun}s`): string =>
  `${formatCount(count)} ${count === 1 ? noun : plural}`

/** Joins the facts that are present with a middle dot. */
export const joinFacts = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' · ')

/** "plex, redis and 3 more". */
export const firstFew = (names: string[], most: number): string =>
  names.slice(0, most).join(', ') + (names.length > most ? ` and ${names.length - most} more` : '')
