import { Platform } from 'react-native'
import type { Cloud, SettingsServices } from '@/types/settingsServices'

// Every library here is loaded on first use. Metro drops the other platform's branch, and its imports with it.
const cloud: Cloud =
  Platform.OS === 'ios'
    ? { name: 'iCloud', open: async () => (await import('./iCloud')).iCloudSync }
    : {
        name: 'Google Drive',
        open: async () => (await import('./googleDrive')).openDrive((await import('./googleAccount')).googleAccount),
      }

const files = async () => (await import('./files')).files
const deviceLock = async () => (await import('./deviceLock')).deviceLock

export const settingsServices: SettingsServices = {
  cloud,
  files: {
    pick: async (maxBytes) => (await files()).pick(maxBytes),
    share: async (name, text) => (await files()).share(name, text),
    clear: async () => (await files()).clear(),
  },
  deviceLock: {
    confirmOwner: async (prompt) => (await deviceLock()).confirmOwner(prompt),
    hideInSwitcher: async (hidden) => (await deviceLock()).hideInSwitcher(hidden),
  },
}
