import { failAsSignedOut, type GoogleAccount } from '@/lib/sync/driveSync'
import { openDrive } from '@/platform/googleDrive'
import { CLOUD_PATH } from '../cloud/path'

const GOOGLE_APIS = 'https://www.googleapis.com'
const SIGNED_IN = 'device:googleAccount'

// The real library runs, and its requests go to the dev server instead of to Google.
const browserFetch = window.fetch.bind(window)
window.fetch = (input: RequestInfo | URL, init?: RequestInit) =>
  browserFetch(typeof input === 'string' ? input.replace(GOOGLE_APIS, CLOUD_PATH) : input, init)

const account: GoogleAccount = {
  signIn: async () => localStorage.setItem(SIGNED_IN, 'yes'),
  signOut: async () => localStorage.removeItem(SIGNED_IN),
  token: async () => (localStorage.getItem(SIGNED_IN) ? 'dev-token' : failAsSignedOut()),
}

export const driveSync = openDrive(account)
