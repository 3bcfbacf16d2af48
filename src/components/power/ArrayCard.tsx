import { useState } from 'react'
import ActionRow from '@/components/ActionRow'
import Banner from '@/components/Banner'
import Chip from '@/components/Chip'
import SectionCard from '@/components/SectionCard'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import Text from '@/components/Text'
import { API_SINCE } from '@/lib/features'
import { OBSTACLES, startNotice, whyNoStop, type Activity } from '@/lib/powerRules'
import type { Tone } from '@/lib/theme'
import { changeArray, startChecksQuery } from '@/queries/power'
import { useFeatures, useHasSsh, useServerId } from '@/queries/server'
import { useServerQuery } from '@/queries/useServerQuery'
import { confirm } from '@/stores/confirmStore'
import type { ArrayState } from '@/types/storage'
import { confirmInterruption } from './confirmInterruption'
import PassphraseSheet from './PassphraseSheet'

const STATES: Record<ArrayState, { label: string; tone: Tone; meaning: string }> = {
  started: { label: 'Started', tone: 'green', meaning: 'The disks are mounted, and the shares are online.' },
  starting: { label: 'Starting', tone: 'amber', meaning: 'The server finishes this even if you leave Belfry.' },
  stopping: {
    label: 'Stopping',
    tone: 'amber',
    meaning: 'This can take minutes. It goes on even if you leave Belfry.',
  },
  stopped: { label: 'Stopped', tone: 'red', meaning: 'Shares, containers and VMs are offline.' },
  unknown: { label: 'Unknown', tone: 'grey', meaning: 'The server does not say what state the array is in.' },
}

interface Props {
  activity: Activity
}

export default function ArrayCard({ activity }: Props) {
  const { status, parity } = activity
  const serverId = useServerId()
  const hasSsh = useHasSsh()
  const canUnlock = useFeatures()?.arrayDecryption !== false || hasSsh
  const stopped = status.arrayState === 'stopped'
  const checksView = useServerQuery(startChecksQuery, { enabled: stopped })
  const [asking, setAsking] = useState(false)

  const checks = stopped && hasSsh && !checksView.failure ? checksView.data : undefined
  const obstacle = status.obstacle ?? checks?.obstacle
  const locked = stopped && (checks ? checks.key === 'missing' || checks.key === 'wrong' : status.encrypted)
  const notice = startNotice(activity, !!checks)
  const busy = status.arrayState === 'started' ? whyNoStop(status, parity) : undefined
  const { label, tone, meaning } = STATES[status.arrayState]

  const start = (passphrase?: string) => {
    setAsking(false)
    void changeArray(serverId, 'start', status, passphrase)
  }
  const askToStart = async () => {
    if (locked && canUnlock) return setAsking(true)
    const message = locked ? `This works only if the server holds its key file. ${notice}` : notice
    if (await confirm({ title: 'Start the array?', message, confirmLabel: 'Start array' })) start()
  }
  const askToStop = async () => {
    if (await confirmInterruption({ title: 'Stop the array?', confirmLabel: 'Stop array' }, activity)) {
      await changeArray(serverId, 'stop', status)
    }
  }

  return (
    <SectionCard
      endsInButtons
      icon={locked ? 'lock' : 'database'}
      title="Array"
      trailing={<Chip label={label} tone={tone} />}
    >
      <Text color="supporting">
        {busy ?? (status.maintenanceMode ? 'In maintenance mode: no disk is mounted.' : meaning)}
      </Text>
      {obstacle && <Banner tone="amber" message={OBSTACLES[obstacle]} />}
      {checks?.key === 'wrong' && <Banner tone="red" message="The last passphrase or key file was wrong." />}
      <ActionRow
        resource="array"
        id="array"
        state={status.arrayState}
        actions={{
          start: {
            label: 'Start array',
            tone: 'green',
            disabled: !!obstacle || checksView.loading,
            onPress: askToStart,
          },
          stop: { label: 'Stop array', tone: 'red', disabled: !!busy, onPress: askToStop },
        }}
      />
      {locked && !canUnlock && (
        <NeedsSsh what={`Entering the passphrase needs SSH, or API ${API_SINCE.arrayDecryption} or later.`} />
      )}
      {asking && (
        <PassphraseSheet notice={notice} mayHaveKeyFile={!checks} onStart={start} onClose={() => setAsking(false)} />
      )}
    </SectionCard>
  )
}
