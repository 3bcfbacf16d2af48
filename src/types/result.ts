import type { Address } from './server'

export type FailureCause =
  /** The API key is wrong or revoked. */
  | { kind: 'auth' }
  /** The key is good but lacks a permission, which the message names. */
  | { kind: 'forbidden' }
  /** The server understood and said no. The message is its own. */
  | { kind: 'refusal' }
  | { kind: 'timeout' }
  | { kind: 'unreachable'; reason: 'nameNotFound' | 'refused' | 'noNetwork' | 'dropped' | 'other' }
  /** `handshake`: TLS itself failed, as on a port that speaks plain HTTP. */
  | { kind: 'certificate'; reason: 'untrusted' | 'changed' | 'handshake' }
  | { kind: 'redirect'; location: string }
  /** Something answered, but not as the Unraid API does: another site, or a proxy's error page. */
  | { kind: 'notUnraid' }
  | { kind: 'apiStopped' }
  /** The API lacks this. The message names the version that has it. */
  | { kind: 'tooOld' }
  /** A reply that is malformed, or past a size limit. */
  | { kind: 'badReply' }
  | { kind: 'credentialsNeeded' }
  /** No secret goes to `address` until the owner agrees: it is new to this device, or plain HTTP on a new network. */
  | { kind: 'consentNeeded'; reason: 'address' | 'network'; address: Address }
  | { kind: 'needsSsh' }
  | { kind: 'sshAuth' }
  | { kind: 'hostKey'; reason: 'unknown' | 'changed'; fingerprint: string; host: string; port: number }
  /** The phone's own storage failed. */
  | { kind: 'storage' }
  | { kind: 'unexpected' }

/** `message` is a finished sentence for the owner, and never holds a secret. */
export type Failure = FailureCause & { message: string }

export type Result<T> = { ok: true; value: T } | { ok: false; failure: Failure }
