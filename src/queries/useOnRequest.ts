import { useState } from 'react'
import { skipToken, useQuery } from '@tanstack/react-query'
import { services } from '@/lib/services'
import { callServer, connections } from '@/stores/connectionStore'
import { toastFailure } from '@/stores/toastStore'
import { cacheOf, keepInCache } from './cache'
import { useServerId } from './server'
import type { ServerQuery } from './serverQuery'

export interface RequestedRead<T> {
  /** The last reading, which is kept on the device. */
  data: T | undefined
  reading: boolean
  readNow(): void
}

/** For a read that wakes disks. The cache never learns how to make it, so no poll or refresh can. */
export function useOnRequest<T>({ key, read }: Pick<ServerQuery<T>, 'key' | 'read'>): RequestedRead<T> {
  const serverId = useServerId()
  const { data } = useQuery<T>({ queryKey: key, queryFn: skipToken, meta: { persist: true } }, cacheOf(serverId))
  const [reading, setReading] = useState(false)
  const readNow = async () => {
    services().haptic('tap')
    setReading(true)
    const result = toastFailure(await callServer(serverId, read))
    if (result.ok && connections.has(serverId)) keepInCache(serverId, key, result.value)
    setReading(false)
  }
  return { data, reading, readNow }
}
