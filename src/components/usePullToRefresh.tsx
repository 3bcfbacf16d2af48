import { RefreshControl } from 'react-native'
import { useRefresh } from '@/queries/useServerQuery'
import { useTheme } from './useTheme'

export function usePullToRefresh() {
  const { refreshing, refresh } = useRefresh()
  const { ink, surface } = useTheme()
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={ink.faint}
      colors={[ink.blue]}
      progressBackgroundColor={surface}
    />
  )
}
