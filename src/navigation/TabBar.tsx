import { StyleSheet, useWindowDimensions, View } from 'react-native'
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import Icon from '@/components/Icon'
import UnreadBadge from '@/components/notifications/UnreadBadge'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useGutters } from '@/components/usePagePadding'
import { useTheme } from '@/components/useTheme'
import type { IconName } from '@/icons'
import ActiveServer from './ActiveServer'
import type { TabParams } from './routes'

/** In a window lower than this, as on a phone on its side, labels go beside the icons. */
const LOW_WINDOW = 480

const ICON_OF: Record<keyof TabParams, IconName> = {
  Dashboard: 'dashboard',
  Docker: 'container',
  VMs: 'monitor',
  Storage: 'disk',
  More: 'more',
}

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { page, line, fill } = useTheme()
  const gutters = useGutters(4)
  const isLow = useWindowDimensions().height < LOW_WINDOW
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        gutters,
        { backgroundColor: page, borderColor: line, paddingBottom: Math.max(insets.bottom, isLow ? 0 : 10) },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const active = index === state.index
        const color = active ? 'blue' : 'faint'
        const open = () => {
          const { defaultPrevented } = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
          if (!active && !defaultPrevented) navigation.navigate(name)
        }
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={active}
            onPress={open}
            style={[styles.tab, isLow && styles.low]}
          >
            <View style={styles.mark}>
              <View style={[styles.dash, active && { backgroundColor: fill.blue }]} />
              <Icon name={ICON_OF[name as keyof TabParams]} size={isLow ? 20 : 27} color={color} />
            </View>
            <Text
              variant={active ? 'label' : 'hint'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </Text>
            {name === 'More' && (
              <View style={!isLow && styles.corner}>
                <ActiveServer>
                  <UnreadBadge />
                </ActiveServer>
              </View>
            )}
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, paddingTop: 8 },
  low: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, paddingTop: 6, paddingBottom: 12 },
  mark: { alignItems: 'center', gap: 4 },
  corner: { position: 'absolute', top: 12, left: '50%', marginLeft: 8 },
  dash: { width: 18, height: 3, borderRadius: 2 },
})
