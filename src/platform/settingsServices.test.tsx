import { Platform } from 'react-native'
import { GoogleSignin } from '@react-native-google-signin/google-signin'
import { authenticateAsync } from 'expo-local-authentication'
import * as ScreenCapture from 'expo-screen-capture'
import { deviceLock } from './deviceLock'
import { googleAccount } from './googleAccount'

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }))
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}))
jest.mock('@react-native-google-signin/google-signin', () => ({
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE' },
  isErrorWithCode: (error) => 'code' in error,
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signIn: jest.fn(async () => ({ type: 'cancelled', data: null })),
    signInSilently: jest.fn(async () => ({ type: 'success', data: {} })),
    signOut: jest.fn(async () => null),
    clearCachedAccessToken: jest.fn(async () => null),
    getTokens: jest.fn(async () => ({ accessToken: 'fresh' })),
  },
}))

const nativeError = (code, message = '') => Object.assign(new Error(message), { code })

describe('the device lock', () => {
  test.each([
    [undefined, 'confirmed'],
    ['user_cancel', 'refused'],
    ['lockout', 'refused'],
    ['not_available', 'refused'],
    ['passcode_not_set', Platform.OS === 'ios' ? 'unprotected' : 'refused'],
    ['not_enrolled', Platform.OS === 'ios' ? 'refused' : 'unprotected'],
  ])('takes the error %s as %s', async (error, outcome) => {
    authenticateAsync.mockResolvedValue({ success: !error, error })
    expect(await deviceLock.confirmOwner('Unlock Belfry')).toBe(outcome)
  })

  test("hides the app in this platform's way", async () => {
    await deviceLock.hideInSwitcher(true)
    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1)
  })
})

describe('the Google account', () => {
  test('asks for the app-data folder only, and drops a token that Drive turned down', async () => {
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ scopes: ['https://www.googleapis.com/auth/drive.appdata'] })
    expect(await googleAccount.token('stale')).toBe('fresh')
    expect(GoogleSignin.clearCachedAccessToken).toHaveBeenCalledWith('stale')
  })

  test.each([
    ['signIn', '10', 'not configured in this build'],
    ['signIn', '7', 'could not be reached'],
    ['hasPlayServices', 'PLAY_SERVICES_NOT_AVAILABLE', 'needs Google Play services'],
  ])('explains a %s that fails with code %s', async (call, code, words) => {
    GoogleSignin[call].mockRejectedValueOnce(nativeError(code))
    await expect(googleAccount.signIn()).rejects.toThrow(words)
  })

  test('is signed out with no saved account, or when Drive was left unticked', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { scopes: ['email'] } })
    await googleAccount.signIn()
    expect(GoogleSignin.signOut).toHaveBeenCalled()
    GoogleSignin.signInSilently.mockResolvedValueOnce({ type: 'noSavedCredentialFound', data: null })
    await expect(googleAccount.token()).rejects.toThrow('Signed out')
  })

  test("does not bring Google's consent screen back after a no, until the owner signs in", async () => {
    const no = nativeError('getTokens', 'Failed authentication recovery attempt, probably user-rejected.')
    GoogleSignin.getTokens.mockRejectedValueOnce(no)
    await expect(googleAccount.token()).rejects.toThrow('Signed out')
    await expect(googleAccount.token()).rejects.toThrow('Signed out')
    await googleAccount.signIn()
    expect(await googleAccount.token()).toBe('fresh')
  })
})
