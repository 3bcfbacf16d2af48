import { useEffect, useEffectEvent } from 'react'
import { Keyboard, Platform } from 'react-native'

/** Android's back button hides the keyboard, and leaves its field focused as if it were still up. */
export function useKeyboardPutAway(listener: () => void): void {
  const tell = useEffectEvent(listener)
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const hiding = Keyboard.addListener('keyboardDidHide', () => tell())
    return () => hiding.remove()
  }, [])
}
