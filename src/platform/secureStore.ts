import * as SecureStore from 'expo-secure-store'
import type { KeyValueStore } from '@/types/services'

// The default, WHEN_UNLOCKED, would let an item move to another phone with a backup.
const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const secureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, THIS_DEVICE_ONLY),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, THIS_DEVICE_ONLY),
  removeItem: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE_ONLY),
}
