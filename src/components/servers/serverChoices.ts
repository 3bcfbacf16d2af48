import type { IconName } from '@/icons'
import type { Tone } from '@/lib/theme'
import { openServerForm } from '@/stores/serverFormStore'
import type { SavedServer } from '@/types/server'
import { askToDelete } from './askToDelete'

export interface ServerChoice {
  label: string
  icon: IconName
  tone?: Tone
  run(): void
}

/** What a long press offers, and a screen reader too. */
export function serverChoices(
  server: SavedServer,
  servers: SavedServer[],
  move: (from: number, to: number) => void,
): ServerChoice[] {
  const at = servers.findIndex(({ id }) => id === server.id)
  const choices: (ServerChoice | false)[] = [
    { label: 'Edit', icon: 'edit', run: () => openServerForm(server.id) },
    at > 0 && { label: 'Move up', icon: 'arrowUp', run: () => move(at, at - 1) },
    at < servers.length - 1 && { label: 'Move down', icon: 'arrowDown', run: () => move(at, at + 1) },
    { label: 'Delete', icon: 'trash', tone: 'red', run: () => void askToDelete(server) },
  ]
  return choices.filter((choice) => choice !== false)
}
