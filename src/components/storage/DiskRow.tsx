import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { shallow } from 'zustand/shallow'
import Bar from '@/components/Bar'
import Chip from '@/components/Chip'
import Divider from '@/components/Divider'
import Row from '@/components/Row'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { temperatureLevel, usedPercent } from '@/lib/diskRules'
import { formatSize, formatTemperature, joinFacts } from '@/lib/format'
import { SPACE } from '@/lib/theme'
import { useSettingsStore } from '@/stores/settingsStore'
import type { Disk } from '@/types/storage'
import CardSlice from './CardSlice'
import { freeText, SMART_CHIPS, SPIN_WORDS, troublesOf } from './diskWords'
import SpinToggle from './SpinToggle'

const HEAT_WORDS = { amber: 'Hot', red: 'Very hot' }

interface Props {
  disk: Disk
  /** Its space is that of a pool, and shows in the pool's heading. */
  sharesSpace: boolean
  canSpin: boolean
  last: boolean
  onOpen(diskId: string): void
}

function DiskRow({ disk, sharesSpace, canSpin, last, onOpen }: Props) {
  const unit = useSettingsStore((settings) => settings.tempUnit)
  const { id, name, device, role, model, sizeB, tempC, spin } = disk
  const space = sharesSpace ? undefined : disk.space
  const heat = temperatureLevel(tempC)
  const temperature = tempC !== undefined && formatTemperature(tempC, unit)
  const smart = device ? SMART_CHIPS[disk.smart] : undefined
  const marks = [...troublesOf(disk), ...(heat ? [{ label: HEAT_WORDS[heat], tone: heat }] : [])]
  const facts = joinFacts(
    !!sizeB && formatSize(sizeB),
    space ? freeText(space) : (role === 'unassigned' || !device) && model !== name && model,
    !canSpin && spin && SPIN_WORDS[spin],
  )
  return (
    <CardSlice part={last ? 'bottom' : 'middle'} role="group" aria-label={name}>
      <Divider />
      <Row style={styles.row}>
        <Touchable
          aria-label={joinFacts(name, device, temperature, smart?.label, ...marks.map(({ label }) => label), facts)}
          accessibilityHint="Shows the disk's details"
          onPress={() => onOpen(id)}
          style={styles.summary}
        >
          <Row wrap>
            <Text variant="name" numberOfLines={1} style={styles.name}>
              {name}
              {!!device && <Text variant="hint" color="faint">{` · ${device}`}</Text>}
            </Text>
            {!!temperature && (
              <Text variant="label" color={heat ?? 'supporting'}>
                {temperature}
              </Text>
            )}
            {smart && <Chip {...smart} />}
          </Row>
          {marks.length > 0 && (
            <Row wrap style={styles.marks}>
              {marks.map(({ label, tone }) => (
                <Chip key={label} label={label} tone={tone} />
              ))}
            </Row>
          )}
          {space && <Bar label={`Space used on ${name}`} percent={usedPercent(space)} />}
          {!!facts && (
            <Text variant="hint" color="supporting">
              {facts}
            </Text>
          )}
        </Touchable>
        {canSpin && <SpinToggle disk={disk} />}
      </Row>
    </CardSlice>
  )
}

// Merging makes each disk anew whenever any has changed.
export default memo(
  DiskRow,
  ({ disk, ...rest }, { disk: next, ...nextRest }) => shallow(disk, next) && shallow(rest, nextRest),
)

const styles = StyleSheet.create({
  row: { columnGap: 10 },
  summary: { flex: 1, justifyContent: 'center', gap: 5, paddingVertical: 10 },
  name: { flexGrow: 1, maxWidth: '100%' },
  marks: { columnGap: SPACE.inline, rowGap: 4 },
})
