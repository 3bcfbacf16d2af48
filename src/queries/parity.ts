import { readParityHealth } from '@/lib/api/parity/health'
import { readParity } from '@/lib/api/parity/status'
import type { ParityCheck, ParityHealth } from '@/types/parity'
import type { ServerQuery } from './serverQuery'

export const parityQuery: ServerQuery<ParityCheck> = {
  key: ['parity', 'status'],
  read: readParity,
  poll: true,
  persist: true,
}

export const parityHealthQuery: ServerQuery<ParityHealth> = {
  key: ['parity', 'health'],
  read: readParityHealth,
  poll: 60_000,
  persist: true,
}
