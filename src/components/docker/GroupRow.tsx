import { StyleSheet } from 'react-native'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Text from '@/components/Text'
import type { GroupHeading } from '@/lib/containerList'
import { joinFacts } from '@/lib/format'
import { SPACE } from '@/lib/theme'

const ICON_OF = { favourites: 'star', others: 'container', project: 'layers' } as const

export default function GroupRow({ group, title, running, total }: GroupHeading) {
  return (
    <Row style={styles.row}>
      <Icon name={ICON_OF[group]} size={16} color="faint" />
      <Text role="heading" variant="strong" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Text variant="hint" color="faint">
        {joinFacts(group === 'project' && 'Compose', `${running} of ${total} running`)}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.inline, paddingHorizontal: 2 },
  title: { flex: 1 },
})
