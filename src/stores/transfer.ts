import { MAX_FILE_BYTES, readExport, writeExport } from '@/lib/exportFile'
import { attempt, fail, unwrap } from '@/lib/failure'
import { planImport, type ImportPlan, type ServerImport } from '@/lib/importPlan'
import { services } from '@/lib/services'
import { orStorageFailure } from '@/lib/storage/record'
import { outliveDeletions } from '@/lib/sync/ledger'
import type { Result } from '@/types/result'
import { changeServers, editTime, findServer, nextSortOrder, useServersStore } from './serversStore'
import { useSettingsStore } from './settingsStore'

export function exportToFile(): Promise<Result<void>> {
  const { name, text } = writeExport(useServersStore.getState().servers, useSettingsStore.getState())
  return attempt(() => orStorageFailure(services().files.share(name, text), 'write the export'))
}

/** Lets the owner choose a file, and changes nothing. Undefined if they chose none. */
export function previewImport(): Promise<Result<ImportPlan | undefined>> {
  return attempt(async () => {
    const file = await services()
      .files.pick(MAX_FILE_BYTES)
      .catch(() => fail({ kind: 'storage' }, 'Belfry could not open the file. Nothing was changed.'))
    if (file === 'cancelled') return undefined
    return planImport(readExport(file), useServersStore.getState().servers, useSettingsStore.getState())
  })
}

/** It touches no secret, so an address that it changes waits for the owner's consent. */
export function applyImport(servers: ServerImport[], settings?: ImportPlan['settings']): Promise<Result<void>> {
  return changeServers(async ({ put }) => {
    for (const { server, own } of servers) {
      const before = findServer((own ?? server).id)
      const { name, host, port, useHttps, away, sshUser, sshPort } = server
      // A new server keeps the file's `updatedAt`, so that an old file cannot undo a later edit through sync.
      if (!before) await put(await outliveDeletions({ ...server, sortOrder: nextSortOrder() }))
      else if (own)
        await put({ ...before, name, host, port, useHttps, away, sshUser, sshPort, updatedAt: editTime(before) })
    }
    if (settings) unwrap(await useSettingsStore.change(settings))
  })
}
