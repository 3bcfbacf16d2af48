import type { Unsubscribe } from './net'
import type { SavedServer, Server } from './server'

/** When a device last saw a server, and whether it leaves that server out of sync, are its own affair. */
export type SyncedServer = Omit<Server, 'lastSeenAt' | 'syncEnabled'>

/** A tombstone. It covers every copy of the server that was created up to `deletedAt`, however lately edited. */
export interface Deletion {
  id: string
  deletedAt: string
  /** The server was a second copy of this one, which takes over its secrets. Always the lower id. */
  mergedInto?: string
}

export type SyncRecord = { server: SyncedServer } | { deletion: Deletion }

/** What a device remembers from one sync to the next. */
export interface SyncLedger {
  deletions: Deletion[]
  /** Servers that were deleted here while left out of sync. Other devices keep them. */
  hidden: Deletion[]
  lastSyncAt?: string
}

/** Two records of one server. The lower id comes first and is the one that stays, so that two phones merge alike. */
export type Twins = [heir: SavedServer, copy: SavedServer]

/** Texts by name. */
export type CloudEntries = Record<string, string>

/** The owner's own cloud store. Each call rejects with a FailureError, of kind `auth` if `signIn` would mend it. */
export interface ServerSync {
  /** May show the platform's sign-in screen. */
  signIn?(): Promise<void>
  signOut?(): Promise<void>
  pull(): Promise<CloudEntries>
  /** Adds entries under new names, and only then removes others. No entry is ever rewritten. */
  push(added: CloudEntries, removed: string[]): Promise<void>
  /** For a store that announces what other devices wrote. */
  onChange?(listener: () => void): Unsubscribe
}
