import { useEffect, useMemo } from 'react'
import { containerLog } from '@/lib/api/logs/containerLog'
import { systemLog } from '@/lib/api/logs/systemLog'
import { createLogStore, type LogStore } from '@/stores/logStore'
import { useConnection, useHasSsh, useLink } from './server'
import { useOnShow } from './useServerQuery'

/** A container's log, or with no container the system's. It is followed only while it is on show. */
export function useLog(containerId?: string): LogStore {
  const log = useMemo(() => createLogStore(containerId ? containerLog(containerId) : systemLog()), [containerId])
  const link = useLink()
  // A log is how the owner finds out why the API has stopped, and SSH can still read it.
  const isReadable = useConnection(
    ({ answering, failure, ssh }) => answering || (failure?.kind === 'apiStopped' && ssh === 'ready'),
  )
  const wanted = useOnShow() && isReadable
  // When SSH comes or goes, the way of reading is chosen again.
  const hasSsh = useHasSsh()
  useEffect(() => (link && wanted ? log.getState().follow(link) : undefined), [log, link, wanted, hasSsh])
  return log
}
