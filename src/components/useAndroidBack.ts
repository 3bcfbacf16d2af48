import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Takes Android's back button from whatever had it before. */
export function useAndroidBack(onBack: () => void, enabled = true): void {
  const goBack = useEffectEvent(onBack)
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack()
      return true
    })
    return () => listener.remove()
  }, [enabled])
}
