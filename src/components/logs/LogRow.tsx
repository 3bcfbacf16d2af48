import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/Text'
import { useTheme } from '@/components/useTheme'
import { LINE_LIMIT_BYTES } from '@/lib/logBuffer'
import { plainText, spansOf } from '@/lib/logText'
import { SPACE, tint, TYPE } from '@/lib/theme'
import type { LogLine } from '@/types/logs'

export const STDERR_MARK_WIDTH = 3

interface Props {
  line: LogLine
  search: RegExp | undefined
}

function LogRow({ line, search }: Props) {
  const theme = useTheme()
  if (line.source === 'notice') {
    return (
      <Text variant="label" color="amber" style={styles.notice}>
        {line.text}
      </Text>
    )
  }
  const found = [styles.found, { backgroundColor: tint(theme, 'amber') }]
  const text = (
    <Text selectable variant="mono" style={styles.line}>
      {spansOf(line, search).map((span, at) =>
        span.ink === 'strong' && !span.found ? (
          span.text
        ) : (
          <Text key={at} variant="mono" color={span.found ? 'amber' : span.ink} style={span.found && found}>
            {span.text}
          </Text>
        ),
      )}
      {line.cut && <Text variant="label" color="amber">{` … Line cut at ${LINE_LIMIT_BYTES / 1024} KB`}</Text>}
    </Text>
  )
  if (line.source === 'stdout') return text
  // Many programs write all of their log to stderr, so it gets a mark and keeps its own colours.
  return (
    <View accessible role="group" aria-label={`stderr: ${plainText(line)}`}>
      <View style={[styles.mark, { backgroundColor: theme.fill.red }]} />
      {text}
    </View>
  )
}

export default memo(LogRow)

const styles = StyleSheet.create({
  line: { minHeight: TYPE.mono.lineHeight, marginVertical: 3, paddingLeft: SPACE.row },
  mark: { position: 'absolute', top: 2, bottom: 2, width: STDERR_MARK_WIDTH },
  found: { textDecorationLine: 'underline' },
  notice: { padding: SPACE.row, textAlign: 'center' },
})
