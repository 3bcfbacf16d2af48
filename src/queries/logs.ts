import { useEffect, useMemo } from 'react'
import { containerLog } from '@/lib/api/logs/containerLog'
import { systemLog } from '@/lib/api/logs/systemLog'
import { createLogStore, type LogStore } from '@/stores/logStore'
import { useAnswering, useHasSsh, useLink } from './server'
import { useOnShow } from './useServerQuery'

/** A container's log, or with no container the system's. It is followed only while it is on show. */
export function useLog(containerId?: string): LogStore {
  const log = useMemo(() => createLogStore(containerId ? containerLog(containerId) : systemLog()), [containerId])
  const link = useLink()
  const answering = useAnswering()
  const wanted = useOnShow() && answering
  // When SSH comes or goes, the way of reading is chosen again.
  const hasSsh = useHasSsh()
  useEffect(() => (link && wanted ? log.getState().follow(link) : undefined), [log, link, wanted, hasSsh])
  return log
}
