import { DEFAULT_SSH_PORT, origin } from '@/lib/address'
import type { SavedServer, Secrets } from '@/types/server'
import type { Twins } from '@/types/sync'

export function findTwins(servers: SavedServer[]): Twins[] {
  const synced = servers.filter((server) => server.syncEnabled)
  return synced.flatMap((heir) =>
    synced.filter((copy) => heir.id < copy.id && origin(heir) === origin(copy)).map((copy): Twins => [heir, copy]),
  )
}

/** The heir, with what only this device knew of the copy. */
export const inheritDetails = ([heir, copy]: Twins): SavedServer => ({
  ...heir,
  sshPort: heir.sshPort === DEFAULT_SSH_PORT ? copy.sshPort : heir.sshPort,
  away: heir.away ?? copy.away,
  lastSeenAt: heir.lastSeenAt ?? copy.lastSeenAt,
})

/** If the heir has moved meanwhile, the owner is asked again before the copy's secrets follow it. */
export function inheritSecrets([heir, copy]: Twins, ofHeir: Secrets, ofCopy: Secrets): Secrets {
  const mustAsk = origin(heir) !== origin(copy) && Object.keys(ofCopy).length > 0
  const kept = Object.entries(ofHeir).filter(([name]) => !(mustAsk && name.startsWith('address:')))
  return { ...ofCopy, ...Object.fromEntries(kept) }
}
