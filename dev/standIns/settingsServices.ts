import type { DeviceLock, Files, SettingsServices } from '@/types/settingsServices'

const files: Files = {
  async pick(maxBytes) {
    const { getDocumentAsync } = await import('expo-document-picker')
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file
    if (!file) return 'cancelled'
    return file.size > maxBytes ? 'tooLarge' : new Uint8Array(await file.arrayBuffer())
  },
  async share(name, text) {
    const href = `data:application/json,${encodeURIComponent(text)}`
    Object.assign(document.createElement('a'), { href, download: name }).click()
  },
  clear: async () => undefined,
}

/** The browser's own question stands for the biometric prompt. */
const deviceLock: DeviceLock = {
  confirmOwner: (prompt) =>
    new Promise((resolve) => setTimeout(() => resolve(window.confirm(prompt) ? 'confirmed' : 'refused'))),
  async hideInSwitcher(hidden) {
    document.documentElement.toggleAttribute('data-hidden-in-switcher', hidden)
  },
}

export const settingsServices: SettingsServices = {
  cloud: { name: 'Google Drive', open: async () => (await import('./cloud')).driveSync },
  files,
  deviceLock,
}
