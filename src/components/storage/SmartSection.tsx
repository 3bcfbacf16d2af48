import { View } from 'react-native'
import Banner from '@/components/Banner'
import Chip from '@/components/Chip'
import DetailRow from '@/components/DetailRow'
import QueryState from '@/components/QueryState'
import SectionHeading from '@/components/SectionHeading'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import Text from '@/components/Text'
import { useNow } from '@/components/useNow'
import { counted, formatAge, formatCount, formatPercent, joinFacts } from '@/lib/format'
import { smartQuery } from '@/queries/disks'
import { useServerQuery } from '@/queries/useServerQuery'
import type { Disk, SmartAttribute } from '@/types/storage'
import { SMART_CHIPS } from './diskWords'

const HOURS_A_YEAR = 8766
const CONCERNS = { warning: { label: 'Watch', tone: 'amber' }, failing: { label: 'Failing', tone: 'red' } } as const

interface Props {
  disk: Disk
  /** When the verdict was read, if it comes from the owner's scan. */
  scannedAt?: number
}

function valueText({ value, unit }: SmartAttribute): string {
  if (unit === 'percent') return formatPercent(value)
  if (unit !== 'hours') return formatCount(value)
  return joinFacts(counted(value, 'hour'), value >= HOURS_A_YEAR && `${(value / HOURS_A_YEAR).toFixed(1)} years`)
}

export default function SmartSection({ disk, scannedAt }: Props) {
  const view = useServerQuery(smartQuery(disk))
  const now = useNow()
  const reading = view.data
  const verdict = disk.smart === 'failed' || !reading || reading.verdict === 'unknown' ? disk.smart : reading.verdict
  const readAt = reading ? reading.readAt : scannedAt
  return (
    <>
      <SectionHeading icon="activity" title="Health" trailing={<Chip {...SMART_CHIPS[verdict]} />} />
      {verdict === 'failed' && (
        <Banner
          tone="red"
          title="This disk reports that it is failing"
          message={[...(reading?.warnings ?? []), 'Back up what it holds, and plan to replace it.'].join('\n')}
        />
      )}
      <QueryState view={view} what="the SMART reading" compact />
      {!!reading?.attributes.length && (
        <View>
          {reading.attributes.map((attribute, at) => (
            <DetailRow key={at} label={attribute.label} value={valueText(attribute)}>
              {attribute.concern && <Chip {...CONCERNS[attribute.concern]} />}
            </DetailRow>
          ))}
        </View>
      )}
      {(reading === null || readAt !== undefined) && (
        <Text variant="hint" color="faint">
          {readAt === undefined ? 'The server has no SMART reading of this disk.' : `Read ${formatAge(readAt, now)}.`}
          {disk.spin === 'standby' && ' The disk is in standby, and Belfry leaves it so.'}
          {!reading && !!scannedAt && verdict === 'unknown' && ' The API says "unknown" for a failing disk too.'}
        </Text>
      )}
      <NeedsSsh what="SMART attributes and failures" />
    </>
  )
}
