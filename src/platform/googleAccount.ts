import { GoogleSignin, isErrorWithCode, statusCodes } from '@react-native-google-signin/google-signin'
import { fail } from '@/lib/failure'
import { failAsNotConfigured, failAsSignedOut, type GoogleAccount } from '@/lib/sync/driveSync'

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata'
/** CommonStatusCodes.DEVELOPER_ERROR: Google knows no OAuth client with this package name and signature. */
const DEVELOPER_ERROR = '10'

GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] })

// When access has been revoked, getTokens opens Google's consent screen by itself. After a no, only the owner asks again.
let declined = false

function explain(error: unknown): never {
  if (isErrorWithCode(error)) {
    if (error.code === DEVELOPER_ERROR) failAsNotConfigured()
    if (error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE) {
      fail({ kind: 'refusal' }, 'Sync needs Google Play services, which this device lacks.')
    }
    declined = error.message.includes('user-rejected')
    if (declined) failAsSignedOut()
  }
  fail({ kind: 'unreachable', reason: 'other' }, 'Google sign-in could not be reached.')
}

export const googleAccount: GoogleAccount = {
  async signIn() {
    declined = false
    await GoogleSignin.hasPlayServices().catch(explain)
    const { data: user } = await GoogleSignin.signIn().catch(explain)
    // The consent screen lets the owner sign in and yet leave Drive unticked.
    if (user && !user.scopes.includes(APP_DATA_SCOPE)) await GoogleSignin.signOut().catch(explain)
  },

  async signOut() {
    await GoogleSignin.signOut().catch(explain)
  },

  async token(rejected) {
    if (declined) failAsSignedOut()
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(explain)
    const { data: user } = await GoogleSignin.signInSilently().catch(explain)
    if (!user) failAsSignedOut()
    if (rejected) await GoogleSignin.clearCachedAccessToken(rejected).catch(explain)
    return (await GoogleSignin.getTokens().catch(explain)).accessToken
  },
}
