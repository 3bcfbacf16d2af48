import { secretName } from '@/lib/secrets'
import type { Failure } from '@/types/result'
import type { Secrets } from '@/types/server'
import { connections } from './connectionStore'
import { changeSecrets } from './serversStore'
import { toastFailure } from './toastStore'

export type HostKeyFailure = Extract<Failure, { kind: 'hostKey' }>

/** The change that pins the key that the server showed. */
export const hostKeyPin = (shown: HostKeyFailure): Secrets => ({ [secretName.hostKey(shown)]: shown.fingerprint })

/** SSH goes on by itself once the pin is saved. */
export async function trustHostKey(serverId: string, shown: HostKeyFailure): Promise<void> {
  toastFailure(await changeSecrets(serverId, () => hostKeyPin(shown)))
}

/** One more try with the same login, which the server may accept by now. */
export const retrySsh = (serverId: string): void => connections.get(serverId)?.retry()
