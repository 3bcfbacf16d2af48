import type { SavedServer } from '@/types/server'
import type { Settings } from '@/types/settings'
import { origin } from './address'
import type { ExportContents } from './exportFile'
import { THEME_NAMES } from './settingsSchema'

export interface ServerImport {
  server: SavedServer
  /** This device's record of the same server. */
  own?: SavedServer
  /** What replacing that record would change, in words. */
  changes: string[]
}

export interface ImportPlan {
  servers: ServerImport[]
  settings: ExportContents['settings']
  settingsChanges: string[]
}

type Facts = Record<string, string>

const serverFacts = (server: SavedServer): Facts => ({
  Name: server.name,
  Address: origin(server),
  'Away address': server.away ? origin(server.away) : 'none',
  'SSH user': server.sshUser || 'none',
  'SSH port': String(server.sshPort),
})

const settingsFacts = (settings: ImportPlan['settings']): Facts => ({
  'Refresh interval': `${settings.pollSeconds} s`,
  Temperature: `°${settings.tempUnit}`,
  Theme: THEME_NAMES[settings.theme],
  'Terminal text size': String(settings.terminalFontSize),
})

const differences = (before: Facts, after: Facts): string[] =>
  Object.entries(after).flatMap(([label, value]) =>
    value === before[label] ? [] : [`${label}: ${before[label]} to ${value}`],
  )

/** A server is known by its id or else by its address, so that an import makes no second copy. */
export function planImport(file: ExportContents, saved: SavedServer[], settings: Settings): ImportPlan {
  const unmatched = new Set(saved.filter(({ id }) => !file.servers.some((server) => server.id === id)))
  const match = (server: SavedServer): ServerImport => {
    const own =
      saved.find(({ id }) => id === server.id) ?? [...unmatched].find((other) => origin(other) === origin(server))
    if (!own) return { server, changes: [] }
    unmatched.delete(own)
    return { server, own, changes: differences(serverFacts(own), serverFacts(server)) }
  }
  return {
    servers: file.servers.map(match),
    settings: file.settings,
    settingsChanges: differences(settingsFacts(settings), settingsFacts(file.settings)),
  }
}
