import type { Failure, Result } from './result'
import type { Address, Secrets } from './server'

export type Place = 'home' | 'away'

/** What a server tells of itself in a Test. A part that the key may not read is missing. */
export interface TestedServer {
  apiVersion: string
  osVersion?: string
  name?: string
  ssh: { enabled?: boolean; port?: number }
  /** Undefined when the key may not read its own permissions. */
  missingPermissions?: string[]
}

/** A certificate that waits for the owner's trust. */
export interface ShownCertificate {
  fingerprint: string
  /** It has replaced a pinned one, and the system vouches for it: trusting it needs no new pin. */
  valid: boolean
}

export interface AddressTest {
  place: Place
  address: Address
  outcome: Result<TestedServer>
  certificate?: ShownCertificate
}

/** What the owner can do about a finding with one tap. */
export type Offer =
  | { kind: 'trust'; secrets: Secrets }
  | { kind: 'move'; place: Place; address: Address }
  | { kind: 'hostKey'; failure: Extract<Failure, { kind: 'hostKey' }> }

/** One line of a Test's answer. */
export interface TestFinding {
  level: 'ok' | 'warning' | 'failed'
  title: string
  message: string
  fingerprint?: string
  offer?: Offer & { label: string }
}
