import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a screen reader say the text when it appears. A browser does that for an alert by itself; a phone does not. */
export function useSpoken(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
