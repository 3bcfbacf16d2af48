import * as Haptics from 'expo-haptics'
import { attempt } from '@/lib/failure'
import type { Haptic } from '@/types/services'

const EFFECTS: Record<Haptic, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
}

/** A device that cannot vibrate is no fault. */
export const haptic = (kind: Haptic): void => void attempt(EFFECTS[kind])
