import { Platform } from 'react-native'
import { authenticateAsync } from 'expo-local-authentication'
import * as ScreenCapture from 'expo-screen-capture'
import type { DeviceLock } from '@/types/settingsServices'

const FULL_BLUR = 1
/** How each system says that it has no passcode. On iOS, `not_enrolled` is about biometrics alone. */
const NO_PASSCODE = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled'

export const deviceLock: DeviceLock = {
  async confirmOwner(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false })
    if (result.success) return 'confirmed'
    return result.error === NO_PASSCODE ? 'unprotected' : 'refused'
  },

  hideInSwitcher(hidden) {
    if (Platform.OS === 'ios') {
      return hidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
        : ScreenCapture.disableAppSwitcherProtectionAsync()
    }
    // FLAG_SECURE, which also stops screenshots.
    return hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync()
  },
}
