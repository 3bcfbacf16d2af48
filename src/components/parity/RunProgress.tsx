import Bar from '@/components/Bar'
import Text from '@/components/Text'
import { counted, formatDuration, formatPercent, formatRate, joinFacts } from '@/lib/format'
import { jobTitle } from '@/lib/parityRules'
import type { ParityCheck } from '@/types/parity'

interface Props {
  parity: ParityCheck
}

export default function RunProgress({ parity }: Props) {
  const { status, job, progressPct, speedBps, secondsLeft, errors, correcting } = parity
  const mode = job === 'check' && correcting !== undefined && (correcting ? 'writing corrections' : 'no corrections')
  return (
    <>
      <Bar label={`${jobTitle(job)} progress`} percent={progressPct} tone={status === 'paused' ? 'amber' : 'blue'} />
      <Text>
        {joinFacts(
          formatPercent(progressPct, Number.isInteger(progressPct) ? 0 : 1),
          speedBps !== undefined && formatRate(speedBps),
          secondsLeft !== undefined && `${formatDuration(secondsLeft)} left`,
        )}
        {'\n'}
        <Text variant="hint" color={errors ? 'red' : 'supporting'}>
          {joinFacts(errors !== undefined && counted(errors, 'error'), mode)}
        </Text>
      </Text>
    </>
  )
}
