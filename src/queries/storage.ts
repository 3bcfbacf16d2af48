import { readArrayUsage, readFillLimits, readStorage, type ArrayUsage } from '@/lib/api/storage/array'
import { readHostDisks } from '@/lib/api/storage/hostDisks'
import type { FillLimits, HostDisks, Storage } from '@/types/storage'
import type { ServerQuery } from './serverQuery'

export const arrayUsageQuery: ServerQuery<ArrayUsage> = {
  key: ['storage', 'usage'],
  read: (link) => readArrayUsage(link),
  poll: 30_000,
  persist: true,
}

export const storageQuery: ServerQuery<Storage> = {
  key: ['storage', 'array'],
  read: (link) => readStorage(link),
  poll: true,
  persist: true,
}

export const hostDisksQuery: ServerQuery<HostDisks> = {
  key: ['storage', 'host'],
  read: (link) => readHostDisks(link),
  poll: true,
  persist: true,
  needsSsh: true,
}

export const fillLimitsQuery: ServerQuery<FillLimits> = {
  key: ['storage', 'fillLimits'],
  read: (link) => readFillLimits(link),
  staleMs: 10 * 60_000,
  persist: true,
}
