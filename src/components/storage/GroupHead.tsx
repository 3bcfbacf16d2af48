import { StyleSheet } from 'react-native'
import Bar from '@/components/Bar'
import SectionHeading from '@/components/SectionHeading'
import Text from '@/components/Text'
import type { DiskGroup } from '@/lib/diskGroups'
import { usedPercent } from '@/lib/diskRules'
import { formatSize, joinFacts } from '@/lib/format'
import { SPACE } from '@/lib/theme'
import CardSlice from './CardSlice'
import { fileSystemText, freeText } from './diskWords'

const ICONS = { array: 'database', pool: 'layers', unassigned: 'disk' } as const

interface Props {
  group: DiskGroup
}

export default function GroupHead({ group: { kind, title, disks, space } }: Props) {
  const poolFacts = kind === 'pool' && (
    <Text variant="hint" color="faint">
      {joinFacts('Pool', fileSystemText(disks[0]))}
    </Text>
  )
  return (
    <CardSlice part="top" role="group" aria-label={kind === 'pool' ? `${title} pool` : title} style={styles.head}>
      <SectionHeading icon={ICONS[kind]} title={title} trailing={poolFacts} />
      {space && disks.length > 1 && (
        <Bar
          label={`Space used in ${title}`}
          percent={usedPercent(space)}
          caption={joinFacts(`${formatSize(space.usedB)} of ${formatSize(space.sizeB)} used`, freeText(space))}
        />
      )}
    </CardSlice>
  )
}

const styles = StyleSheet.create({
  head: { gap: SPACE.row, paddingBottom: SPACE.gutter },
})
