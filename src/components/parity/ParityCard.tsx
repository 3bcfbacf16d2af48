import { View } from 'react-native'
import Chip from '@/components/Chip'
import QueryState from '@/components/QueryState'
import SectionCard from '@/components/SectionCard'
import Text from '@/components/Text'
import { formatDate, joinFacts } from '@/lib/format'
import { isCheck, jobTitle } from '@/lib/parityRules'
import type { Tone } from '@/lib/theme'
import { parityQuery } from '@/queries/parity'
import { useServerQuery, type QueryView } from '@/queries/useServerQuery'
import type { ParityCheck } from '@/types/parity'
import ParityActions from './ParityActions'
import { runFacts } from './parityWords'
import RunProgress from './RunProgress'

const CHIPS: Record<ParityCheck['status'], { label: string; tone: Tone }> = {
  idle: { label: 'Idle', tone: 'grey' },
  running: { label: 'Running', tone: 'green' },
  paused: { label: 'Paused', tone: 'amber' },
  unknown: { label: 'Unknown', tone: 'grey' },
}

function idleText({ parityDisks, lastRun }: ParityCheck): string {
  if (parityDisks === 0) return 'No parity disk protects this array. A read check still finds unreadable sectors.'
  if (!lastRun?.date) return 'The server reports no recent run.'
  const ending = lastRun.result === 'canceled' || lastRun.result === 'failed' ? lastRun.result : 'finished'
  return joinFacts(`Last run ${ending} ${formatDate(lastRun.date)}`, runFacts({ errors: lastRun.errors }))
}

function cardFor(parity: ParityCheck) {
  const { status, job, parityDisks, dataDisks, lastRun } = parity
  const idle = status === 'idle'
  // A server of pools alone has nothing to check.
  if (idle && parityDisks + dataDisks === 0) return null
  return (
    <SectionCard
      endsInButtons
      icon={isCheck(job) ? 'parity' : 'shieldAlert'}
      title={jobTitle(job)}
      trailing={<Chip {...CHIPS[status]} />}
    >
      {idle ? (
        <Text color={lastRun?.errors ? 'red' : 'supporting'}>{idleText(parity)}</Text>
      ) : (
        <RunProgress parity={parity} />
      )}
      <View>
        <ParityActions parity={parity} />
      </View>
    </SectionCard>
  )
}

interface Props {
  /** Their loading or failure speaks for the whole screen. */
  disks: QueryView<unknown>
}

export default function ParityCard({ disks }: Props) {
  const view = useServerQuery(parityQuery)
  if (!disks.data) return null
  return (
    <QueryState view={disks.failure ? { ...view, failure: undefined } : view} what="the parity status" compact>
      {cardFor}
    </QueryState>
  )
}
