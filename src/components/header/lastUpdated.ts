import { formatClock, formatDate } from '@/lib/format'

/** "last updated 14:05", with the date unless that is today. */
export function lastUpdated(instant: number | string, now: number): string {
  const date = formatDate(instant)
  return `last updated ${formatClock(instant)}${date === formatDate(now) ? '' : `, ${date}`}`
}
