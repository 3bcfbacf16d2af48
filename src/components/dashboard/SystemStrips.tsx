import FactStrip from '@/components/FactStrip'
import QueryState from '@/components/QueryState'
import { useNow } from '@/components/useNow'
import { counted, DASH, formatDuration, joinFacts } from '@/lib/format'
import { systemQuery } from '@/queries/dashboard'
import { useAnswering, useServer } from '@/queries/server'
import { useServerQuery } from '@/queries/useServerQuery'

export default function SystemStrips() {
  const system = useServerQuery(systemQuery)
  const { bootedAt, osVersion, processor, threads } = system.data ?? {}
  const now = useNow()
  const lastSeenAt = useServer()?.lastSeenAt
  // A server that does not answer may be off, so its uptime stops at the last contact.
  const upUntil = useAnswering() ? now : Date.parse(lastSeenAt ?? '')
  const upSeconds = (upUntil - (bootedAt ?? NaN)) / 1000
  const uptime = upSeconds < 60 ? 'Just started' : formatDuration(upSeconds)

  if (system.failure) return <QueryState compact view={system} what="the uptime and processor" />
  return (
    <>
      <FactStrip icon="clock" label="Uptime" value={joinFacts(uptime, osVersion && `Unraid ${osVersion}`)} />
      <FactStrip
        icon="cpu"
        label="Processor"
        value={joinFacts(processor, !!threads && counted(threads, 'thread')) || DASH}
      />
    </>
  )
}
