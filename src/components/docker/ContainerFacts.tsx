import { View } from 'react-native'
import DetailRow from '@/components/DetailRow'
import { useNow } from '@/components/useNow'
import { isUp } from '@/lib/containerList'
import { DASH, formatDuration } from '@/lib/format'
import { startedAtQuery } from '@/queries/containers'
import { useServerQuery } from '@/queries/useServerQuery'
import type { Container, ContainerDetail } from '@/types/container'
import { lastExit } from './stateLook'

function updateText({ fromTemplate, project }: Container, hasUpdate: boolean | undefined): string {
  if (!fromTemplate) return project ? 'Managed by Compose' : 'Not managed by Unraid'
  if (hasUpdate === undefined) return 'Unknown'
  return hasUpdate ? 'Ready to install' : 'Up to date'
}

function Uptime({ container }: { container: Container }) {
  const startedAt = useServerQuery(startedAtQuery(container)).data
  const now = useNow(1000)
  // The phone's clock may be behind the server's.
  const exact = startedAt && startedAt <= now ? formatDuration((now - startedAt) / 1000) : undefined
  return <DetailRow label="Uptime" value={exact ?? container.age ?? DASH} />
}

interface Props {
  container: Container
  detail: ContainerDetail | undefined
  hasUpdate: boolean | undefined
}

export default function ContainerFacts({ container, detail, hasUpdate }: Props) {
  const { image, project } = container
  const unpublished = isUp(container) ? 'None published' : 'Shown while it runs'
  const noPorts = detail?.network === 'host' ? 'Those of the host' : unpublished
  return (
    <View>
      {isUp(container) ? (
        <Uptime container={container} />
      ) : (
        <DetailRow label="Last run" value={lastExit(container) || DASH} />
      )}
      <DetailRow
        label="Ports"
        mono={!!detail?.ports?.length}
        value={detail?.ports ? detail.ports.join('\n') || noPorts : DASH}
      />
      <DetailRow label="Network" value={detail?.network ?? DASH} />
      <DetailRow label="Image" mono value={image ?? DASH} />
      {!!project && <DetailRow label="Compose project" value={project} />}
      <DetailRow label="Update" value={updateText(container, hasUpdate)} last />
    </View>
  )
}
