import type { ConnectionState } from '@/types/link'
import type { Tone } from './theme'

interface ServerStatus {
  label: string
  tone: Tone
  /** It will not mend by itself. */
  needsOwner?: boolean
}

const STATUSES = {
  online: { label: 'Online', tone: 'green' },
  connecting: { label: 'Connecting…', tone: 'grey' },
  offline: { label: 'Offline', tone: 'grey' },
  auth: { label: 'Auth failed', tone: 'red', needsOwner: true },
  credentialsNeeded: { label: 'Credentials needed', tone: 'amber', needsOwner: true },
  consentNeeded: { label: 'Approval needed', tone: 'amber', needsOwner: true },
  changed: { label: 'Certificate changed', tone: 'red', needsOwner: true },
  untrusted: { label: 'Certificate not trusted', tone: 'amber', needsOwner: true },
  redirect: { label: 'Address moved', tone: 'amber', needsOwner: true },
} satisfies Record<string, ServerStatus>

/** A connection in a word or two, the same in the list, the switcher and the header. */
export function serverStatus({ answering, failure }: ConnectionState): ServerStatus {
  switch (failure?.kind) {
    case undefined:
      return answering ? STATUSES.online : STATUSES.connecting
    case 'auth':
    case 'credentialsNeeded':
    case 'consentNeeded':
    case 'redirect':
      return STATUSES[failure.kind]
    case 'certificate':
      return STATUSES[failure.reason === 'handshake' ? 'offline' : failure.reason]
    default:
      return STATUSES.offline
  }
}
