import type { CloudStorage } from 'react-native-cloud-storage'
import * as z from '@/lib/zod'
import { REQUEST_TIMEOUT_MS } from '@/lib/deadline'
import { fail, FailureError } from '@/lib/failure'
import type { CloudEntries, ServerSync } from '@/types/sync'

/** Each call rejects with a FailureError. */
export interface GoogleAccount extends Required<Pick<ServerSync, 'signIn' | 'signOut'>> {
  /** An access token for the app-data folder, other than the one that Drive has just turned down. */
  token(rejected?: string): Promise<string>
}

export const failAsSignedOut = (): never => fail({ kind: 'auth' }, 'Signed out. Sign in to Google to sync.')

// The library throws Drive's reply as it is, or wraps it as the `details` of an error with a code of its own.
const replySchema = z.object({ status: z.number(), json: z.unknown() })
const wrapperSchema = z.object({ code: z.string(), details: z.optional(z.unknown()) })
const STATUS_OF_CODE: Record<string, number> = { ERR_AUTHENTICATION_FAILED: 401, ERR_FILE_NOT_FOUND: 404 }

function replyOf(error: unknown): { status?: number; body: string } {
  const wrapper = wrapperSchema.safeParse(error).data
  const reply = replySchema.safeParse(wrapper ? wrapper.details : error).data
  return { status: reply?.status ?? STATUS_OF_CODE[wrapper?.code ?? ''], body: JSON.stringify(reply?.json ?? '') }
}

function explain(error: unknown): never {
  if (error instanceof FailureError) throw error
  const { status, body } = replyOf(error)
  if (status === undefined) fail({ kind: 'unreachable', reason: 'other' }, 'Google Drive could not be reached.')
  if (status === 401 || body.includes('insufficientPermissions')) failAsSignedOut()
  if (body.includes('accessNotConfigured')) failAsNotConfigured()
  if (body.includes('storageQuotaExceeded')) fail({ kind: 'refusal' }, 'Your Google storage is full.')
  fail({ kind: 'refusal' }, `Google Drive answered with error ${status}.`)
}

export const failAsNotConfigured = (): never =>
  fail({ kind: 'refusal' }, 'Google Drive sync is not configured in this build.')

/** Another device may remove a file at any moment. */
function unlessGone(error: unknown): undefined {
  if (replyOf(error).status !== 404) throw error
}

/** Google Drive's hidden app-data folder, with one file for each entry. */
export function createDriveSync(drive: CloudStorage, account: GoogleAccount): ServerSync {
  // A file never changes, so each is read once and a sync with no news is a single request.
  let known: CloudEntries = {}

  async function signedIn<T>(work: () => Promise<T>, rejected?: string): Promise<T> {
    const accessToken = await account.token(rejected)
    drive.setProviderOptions({ accessToken, timeout: REQUEST_TIMEOUT_MS })
    return work().catch((error) =>
      !rejected && replyOf(error).status === 401 ? signedIn(work, accessToken) : explain(error),
    )
  }

  const read = async (name: string): Promise<[string, string][]> => {
    const text = known[name] ?? (await drive.readFile(name).catch(unlessGone))
    return text === undefined ? [] : [[name, text]]
  }

  return {
    signIn: account.signIn,
    signOut: account.signOut,
    pull: () =>
      signedIn(async () => {
        const names = await drive.readdir('/')
        known = Object.fromEntries((await Promise.all(names.map(read))).flat())
        return known
      }),
    push: (added, removed) =>
      signedIn(async () => {
        await Promise.all(Object.entries(added).map(([name, text]) => drive.writeFile(name, text)))
        known = { ...known, ...added }
        await Promise.all(removed.map((name) => drive.unlink(name).catch(unlessGone)))
      }),
  }
}
