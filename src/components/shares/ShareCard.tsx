import { StyleSheet } from 'react-native'
import Bar from '@/components/Bar'
import Card from '@/components/Card'
import Chip from '@/components/Chip'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { formatSize, joinFacts, percentOf } from '@/lib/format'
import { SPACE } from '@/lib/theme'
import type { Share } from '@/types/share'

const ENCRYPTION = { all: 'Encrypted', some: 'Not all encrypted' }

interface Props {
  share: Share
}

export default function ShareCard({ share }: Props) {
  const { name, comment, freeB, totalB, isProtected, encrypted, include, exclude } = share
  const freePct = percentOf(freeB, totalB)
  const facts = joinFacts(
    freeB === undefined
      ? 'Free space unknown'
      : `${formatSize(freeB)} free${totalB ? ` of ${formatSize(totalB)}` : ''}`,
    include.length > 0 && `Only on ${include.join(', ')}`,
    exclude.length > 0 && `Not on ${exclude.join(', ')}`,
    encrypted && ENCRYPTION[encrypted],
  )
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row wrap style={styles.heading}>
        <Row style={styles.title}>
          <Icon name="folder" color="blue" />
          <Text variant="name" style={styles.name}>
            {name}
          </Text>
        </Row>
        {isProtected !== undefined && (
          <Chip tone={isProtected ? 'green' : 'amber'} label={isProtected ? 'Protected' : 'Unprotected files'} />
        )}
      </Row>
      {!!comment && <Text color="supporting">{comment}</Text>}
      {freePct !== undefined && <Bar label={`Space used where ${name} is kept`} percent={100 - freePct} />}
      <Text variant="hint" color="supporting">
        {facts}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.inline },
  heading: { rowGap: 4 },
  title: { flexGrow: 1, flexShrink: 1 },
  name: { flexShrink: 1 },
})
