import ActionRow, { type RowAction } from '@/components/ActionRow'
import { runContainerCommand, updateContainer } from '@/queries/containerActions'
import { useLacksExtras } from '@/queries/containers'
import { useServerId } from '@/queries/server'
import type { Container, ContainerCommand } from '@/types/container'

interface Props {
  container: Container
  offersUpdate?: boolean
  /** Asked at each press. False drops it. */
  isMeant?(): boolean
}

export default function ContainerActions({ container, offersUpdate = false, isMeant = () => true }: Props) {
  const serverId = useServerId()
  const lacksExtras = useLacksExtras()
  const button = (command: ContainerCommand, label: string, tone: RowAction['tone']): RowAction => ({
    label,
    tone,
    onPress: () => isMeant() && runContainerCommand(serverId, container, command),
  })
  return (
    <ActionRow
      resource="container"
      id={container.name}
      state={container.state}
      subject={container.name}
      actions={{
        start: button('start', 'Start', 'green'),
        stop: button('stop', 'Stop', 'red'),
        restart: button('restart', 'Restart', 'amber'),
        pause: !lacksExtras && button('pause', 'Pause', 'grey'),
        resume: { ...button('resume', 'Resume', 'green'), disabled: lacksExtras },
        update: offersUpdate && { label: 'Update', tone: 'blue', onPress: () => updateContainer(serverId, container) },
      }}
    />
  )
}
