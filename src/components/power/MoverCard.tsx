import ActionRow from '@/components/ActionRow'
import Chip from '@/components/Chip'
import SectionCard from '@/components/SectionCard'
import Text from '@/components/Text'
import { whyNoMover, type Activity } from '@/lib/powerRules'
import { runMover } from '@/queries/power'
import { useHasSsh, useServerId } from '@/queries/server'
import { confirm } from '@/stores/confirmStore'
import { showToast } from '@/stores/toastStore'

const QUESTION = {
  title: 'Run the mover?',
  message: 'It wakes the disks that it needs, and shares may be slower meanwhile. Files that are in use stay put.',
  confirmLabel: 'Run mover',
}

interface Props {
  activity: Activity
}

export default function MoverCard({ activity: { status, parity } }: Props) {
  const serverId = useServerId()
  const hasSsh = useHasSsh()
  const running = status.mover === 'running'
  const obstacle = whyNoMover(status, parity)
  const start = async () => {
    if ((await confirm(QUESTION)) && (await runMover(serverId, status))?.ok) showToast('Mover started')
  }
  return (
    <SectionCard
      endsInButtons={status.mover === 'idle'}
      icon="mover"
      title="Mover"
      trailing={<Chip label={running ? 'Running' : 'Idle'} tone={running ? 'green' : 'grey'} />}
    >
      <Text color="supporting">
        {running
          ? 'Moving files. It goes on even if you leave Belfry.'
          : (obstacle ?? 'Moves files between pools and the array, as each share is set to.')}
      </Text>
      {status.mover === 'idle' && (
        <ActionRow
          resource="mover"
          id="mover"
          state={status.mover}
          actions={{ start: { label: 'Run mover', tone: 'blue', disabled: !hasSsh || !!obstacle, onPress: start } }}
        />
      )}
    </SectionCard>
  )
}
