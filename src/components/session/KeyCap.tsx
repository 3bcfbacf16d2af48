import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useTheme } from '@/components/useTheme'
import type { IconName } from '@/icons'
import { services } from '@/lib/services'
import { RADIUS } from '@/lib/theme'
import { keepFocus } from './keepFocus'

const REPEAT_DELAY_MS = 350
const REPEAT_EVERY_MS = 60

interface Props {
  /** Drawn on the key, unless it has an icon. */
  label: string
  icon?: IconName
  /** Its name for a screen reader, where the label would not do. */
  name?: string
  /** Makes it a switch, filled while it is on. */
  latched?: boolean
  /** Presses again and again while it is held. */
  repeats?: boolean
  disabled?: boolean
  onPress(): void
  style?: StyleProp<ViewStyle>
}

/** A key that the phone's keyboard lacks. */
export default function KeyCap({ label, icon, name = label, latched, repeats, disabled, onPress, style }: Props) {
  const { ink, fieldLine } = useTheme()
  const [held, setHeld] = useState(false)
  const repeat = useEffectEvent(onPress)
  useEffect(() => {
    if (!held || disabled) return
    const timer = setInterval(() => repeat(), REPEAT_EVERY_MS)
    return () => clearInterval(timer)
  }, [held, disabled])

  const color = latched ? 'onFill' : 'strong'
  return (
    <Touchable
      role={latched === undefined ? 'button' : 'switch'}
      aria-label={name}
      aria-checked={latched}
      disabled={disabled}
      onPointerDown={keepFocus}
      onPress={() => {
        services().haptic('tap')
        onPress()
      }}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={repeats ? () => setHeld(true) : undefined}
      onPressOut={() => setHeld(false)}
      style={[styles.key, style]}
    >
      <View
        style={[
          styles.face,
          latched ? { backgroundColor: ink.blue, borderColor: ink.blue } : { borderColor: fieldLine },
        ]}
      >
        {icon ? (
          <Icon name={icon} color={color} />
        ) : (
          <Text variant="name" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, paddingHorizontal: 3, paddingVertical: 4 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADIUS.rowButton,
  },
})
