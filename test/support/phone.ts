import * as reactQuery from '@tanstack/react-query'
import * as zod from 'zod/mini'
import { MemoryDrive } from '../../dev/cloud/drive'
import { memoryStore } from './memoryStore'

export const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`

/** A new Google Drive, which answers the library's requests from now on. */
export function startDrive() {
  const drive = new MemoryDrive()
  globalThis.fetch = async (url, { method = 'GET', headers, body = '' }) => {
    const reply = drive.answer({ method, url, authorization: headers.Authorization, body })
    const text = async () => reply.body
    return { ok: reply.status < 300, status: reply.status, text, json: async () => JSON.parse(reply.body) }
  }
  return drive
}

/**
 * Loads the app's modules afresh, as one phone has them: the real stores, the real ServerSync and the real cloud library.
 * With `iCloud` it is an iPhone. To restart a phone, load another on its `storage`. It needs fake timers, because the
 * library leaves one behind for each request.
 */
export async function loadPhone({ iCloud, storage = { plainStore: memoryStore(), secureStore: memoryStore() } } = {}) {
  const phone = { iCloud, storage, connected: true, owner: 'confirmed', tokens: 1 }
  const nativeModule = new Proxy({}, { get: (_, name) => phone.iCloud?.[name] })
  jest.resetModules()
  jest.doMock('zod/mini', () => zod)
  jest.doMock('@tanstack/react-query', () => reactQuery)
  jest.doMock('react-native', () => ({
    Platform: { OS: iCloud ? 'ios' : 'android', select: (choices) => choices.default },
    TurboModuleRegistry: { get: () => nativeModule },
  }))

  const account = {
    signIn: jest.fn(async () => undefined),
    signOut: jest.fn(async () => undefined),
    token: async (rejected) => `token${rejected ? ++phone.tokens : phone.tokens}`,
  }
  const serverSync = iCloud
    ? (await import('@/platform/iCloud')).iCloudSync
    : (await import('@/platform/googleDrive')).openDrive(account)
  const services = {
    ...storage,
    cloud: { open: async () => serverSync },
    network: { current: async () => ({ connected: phone.connected, id: 'wifi' }), onChange: () => () => undefined },
    deviceLock: { confirmOwner: jest.fn(async () => phone.owner) },
    files: { clear: jest.fn(async () => undefined), share: jest.fn(async () => undefined), pick: jest.fn() },
  }
  const app = {
    ...(await import('@/lib/failure')),
    ...(await import('@/lib/services')),
    ...(await import('@/lib/storage/install')),
    ...(await import('@/lib/storage/vault')),
    ...(await import('@/stores/deleteLocalData')),
    ...(await import('@/stores/favouritesStore')),
    ...(await import('@/stores/loadSavedStores')),
    ...(await import('@/stores/lockStore')),
    ...(await import('@/stores/mergeServers')),
    ...(await import('@/stores/serversStore')),
    ...(await import('@/stores/sessionStore')),
    ...(await import('@/stores/settingsStore')),
    ...(await import('@/stores/storageStore')),
    ...(await import('@/stores/syncOnce')),
    ...(await import('@/stores/syncStore')),
    ...(await import('@/stores/transfer')),
  }
  app.provideServices(services)
  await Promise.all([app.loadServers(), app.loadSavedStores()])

  const done = async (result) => app.unwrap(await result)
  const servers = () => app.useServersStore.getState().servers
  return Object.assign(phone, {
    app,
    account,
    services,
    serverSync,
    servers,
    names: () => servers().map(({ name }) => name),
    add(number, details, secrets = { apiKey: `key-${number}` }) {
      const address = { host: `server${number}.lan`, port: 443, useHttps: true, sshPort: 22 }
      return done(
        app.saveServer(
          { id: idOf(number), name: `Server ${number}`, ...address, syncEnabled: true, ...details },
          secrets,
        ),
      )
    },
    edit: (id, changes) => done(app.saveServer({ ...app.findServer(id), ...changes }, {})),
    remove: (id) => done(app.removeServer(id)),
    merge: (heirId, copyId) => done(app.mergeServers(heirId, copyId)),
    sync(through = serverSync) {
      app.useSettingsStore.setState({ syncEnabled: true })
      return app.syncOnce(through)
    },
  })
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync()
}
