import { readShares } from '@/lib/api/shares'
import { useServerQuery } from './useServerQuery'

/** The API reads the shares' state file every ten seconds. */
export const useShares = () => useServerQuery({ key: ['shares'], read: readShares, poll: 10_000, persist: true })
