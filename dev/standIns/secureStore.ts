import type { KeyValueStore } from '@/types/services'

/** A browser has no keychain. These entries stand for it, and tests tell them from ordinary storage by this prefix. */
export const KEYCHAIN_PREFIX = 'keychain:'

function entryFor(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.')
  return KEYCHAIN_PREFIX + key
}

export const secureStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(entryFor(key)),
  setItem: async (key, value) => localStorage.setItem(entryFor(key), value),
  removeItem: async (key) => localStorage.removeItem(entryFor(key)),
}
