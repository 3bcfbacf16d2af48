import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import Dot from '@/components/Dot'
import Row from '@/components/Row'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import Text from '@/components/Text'
import { useTheme } from '@/components/useTheme'
import { counted, joinFacts } from '@/lib/format'
import { SPACE, type Tone } from '@/lib/theme'
import { useHasSsh } from '@/queries/server'
import type { LogState, LogStore } from '@/stores/logStore'
import type { LogMode } from '@/types/logs'
import { STDERR_MARK_WIDTH } from './LogRow'

const STATES: Record<LogMode | 'paused' | 'failed', { word: string; tone: Tone }> = {
  connecting: { word: 'Connecting…', tone: 'grey' },
  streaming: { word: 'Streaming', tone: 'green' },
  polling: { word: 'Polling', tone: 'green' },
  ended: { word: 'Not running', tone: 'grey' },
  paused: { word: 'Paused', tone: 'amber' },
  failed: { word: 'Trying again…', tone: 'red' },
}

interface Props {
  log: LogStore
  /** How many lines a search has found. */
  found?: number
  hasStderr: boolean
}

function sizeOf({ lines, trimmed, waiting }: LogState): string {
  const size = counted(lines.length, 'line')
  return joinFacts(
    lines.length > 0 && (trimmed ? `Only the newest ${size} are kept` : size),
    waiting > 0 && counted(waiting, 'new line'),
  )
}

/** The band under a log: how it is being read, and what it leaves out. */
export default function LogStatus({ log, found, hasStderr }: Props) {
  const { topBar, line, fill } = useTheme()
  const { left, right, bottom } = useSafeAreaInsets()
  const hasSsh = useHasSsh()
  const mode = useStore(log, (state) => state.mode)
  const size = useStore(log, sizeOf)
  const { word, tone } = useStore(
    log,
    (state) => STATES[state.paused ? 'paused' : state.failure ? 'failed' : state.mode],
  )
  const frame = {
    backgroundColor: topBar,
    borderColor: line,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bottom,
  }
  return (
    <View role="group" aria-label="Log status" style={[styles.band, frame]}>
      {hasStderr && mode === 'polling' && (
        <Row style={[styles.row, styles.notice, { borderColor: line }]}>
          <Text variant="hint" color="supporting" style={styles.words}>
            Showing stdout only.{' '}
            {hasSsh ? 'SSH, which brings stderr, does not answer.' : "Unraid's API leaves out stderr."}
          </Text>
          <NeedsSsh />
        </Row>
      )}
      <Row style={styles.row}>
        <Dot tone={tone} />
        <Text variant="hint" color="supporting" style={styles.words}>
          {joinFacts(word, found !== undefined && counted(found, 'match', 'matches'), size)}
        </Text>
        {hasStderr && (mode === 'streaming' || mode === 'ended') && (
          <Text variant="hint" color="faint" style={[styles.legend, { borderColor: fill.red }]}>
            stderr
          </Text>
        )}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { borderTopWidth: StyleSheet.hairlineWidth },
  row: { paddingHorizontal: SPACE.gutter },
  notice: { borderBottomWidth: StyleSheet.hairlineWidth },
  words: { flex: 1, paddingVertical: SPACE.row },
  legend: { borderLeftWidth: STDERR_MARK_WIDTH, paddingLeft: 5 },
})
