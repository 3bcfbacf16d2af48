import Banner from '@/components/Banner'
import { useNow } from '@/components/useNow'
import { serverStatus } from '@/lib/serverStatus'
import { useConnection, useServerId } from '@/queries/server'
import { useLastUpdated } from '@/queries/useLastUpdated'
import { agreeToAddress } from '@/stores/connectionStore'
import { openServerForm } from '@/stores/serverFormStore'
import type { Failure } from '@/types/result'
import { lastUpdated } from './lastUpdated'

interface Props {
  failure: Failure
}

/** Why the server is not answering, and the way to mend it if that is up to the owner. */
export default function ConnectionNotice({ failure }: Props) {
  const serverId = useServerId()
  const { label, tone, needsOwner } = useConnection(serverStatus)
  const updatedAt = useLastUpdated()
  const now = useNow()
  if (!needsOwner) {
    const title = updatedAt ? `${label} — ${lastUpdated(updatedAt, now)}` : label
    return <Banner strip tone="amber" icon="offline" title={title} message={failure.message} />
  }
  const action =
    failure.kind === 'consentNeeded'
      ? { label: 'Connect', onPress: () => agreeToAddress(serverId, failure.address) }
      : { label: 'Edit', onPress: () => openServerForm(serverId) }
  return <Banner strip tone={tone} title={label} message={failure.message.replace(`${label}. `, '')} action={action} />
}
