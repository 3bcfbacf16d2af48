import { memo, useCallback } from 'react'
import { FlashList } from '@shopify/flash-list'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { SPACE } from '@/lib/theme'
import type { LogStore } from '@/stores/logStore'
import type { LogLine } from '@/types/logs'
import LogRow from './LogRow'
import { useAutoscroll } from './useAutoscroll'

interface Props {
  log: LogStore
  lines: LogLine[]
  search: RegExp | undefined
}

const keyOf = (line: LogLine) => String(line.id)

function LogList({ log, lines, search }: Props) {
  const { left, right } = useSafeAreaInsets()
  const autoscroll = useAutoscroll(log)
  const isFollowing = useStore(log, (state) => state.autoscroll === 'on')
  const renderItem = useCallback(({ item }: { item: LogLine }) => <LogRow line={item} search={search} />, [search])
  return (
    <FlashList
      {...autoscroll}
      role="region"
      aria-label="Log lines"
      tabIndex={0}
      data={lines}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialScrollIndex={lines.length - 1}
      drawDistance={isFollowing ? 0 : undefined}
      maintainVisibleContentPosition={{ disabled: isFollowing }}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingVertical: SPACE.row, paddingLeft: left + 4, paddingRight: right + SPACE.gutter }}
    />
  )
}

export default memo(LogList)
