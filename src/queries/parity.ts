import { readParityHealth } from '@/lib/api/parity/health'
import { readParity } from '@/lib/api/parity/status'
import type { ParityCheck, ParityHealth } from '@/types/parity'
import type { ServerQuery } from './serverQuery'

export const parityQuery: ServerQuery<ParityCheck> = {
  key: ['parity', 'status'],
  read: (link) => readParity(link),
  poll: true,
  persist: true,
}

export const parityHealthQuery: ServerQuery<ParityHealth> = {
  key: ['parity', 'health'],
  read: (link) => readParityHealth(link),
  poll: 60_000,
  persist: true,
}
