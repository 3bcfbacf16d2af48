/**
 * iCloud's key-value store, as react-native-cloud-storage's native modules show it. Each device reads and writes a copy
 * of its own. `exchange` moves the changes one key at a time, and the last write to a key wins.
 */
export function memoryICloud() {
  const items = new Map()
  const apply = (map, key, value) => (value === undefined ? map.delete(key) : map.set(key, value))

  function join() {
    const copy = new Map()
    const unsent = new Map()
    const listeners = new Set()
    const write = async (key, value) => void (apply(copy, key, value), unsent.set(key, value))
    const device = {
      signedIn: true,
      entitled: true,
      announce: (reason) => listeners.forEach((listener) => listener({ reason, changedKeys: [] })),
      /** With a `limit`, only that many keys go each way, and the latest first. */
      exchange(limit = Infinity) {
        for (const [key, value] of [...unsent].reverse().slice(0, limit)) {
          apply(items, key, value)
          unsent.delete(key)
        }
        const keys = [...new Set([...copy.keys(), ...[...items.keys()].reverse()])]
        const stale = keys.filter((key) => !unsent.has(key) && copy.get(key) !== items.get(key))
        for (const key of stale.slice(0, limit)) apply(copy, key, items.get(key))
        if (stale.length > 0) device.announce('server_change')
      },
      kvSync: async () => device.entitled,
      kvGetAllItems: async () => [...copy].map(([key, value]) => ({ key, value })),
      kvSetItem: write,
      kvRemoveItem: write,
      isCloudAvailable: async () => device.signedIn,
      onKVStoreChangedExternally(listener) {
        listeners.add(listener)
        return { remove: () => listeners.delete(listener) }
      },
    }
    return device
  }

  return { items, join }
}
