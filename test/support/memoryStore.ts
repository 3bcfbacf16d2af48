/** A key-value store in memory. Set `failing` to make its reads or writes reject. */
export function memoryStore(initial: Record<string, string> = {}) {
  const items = new Map(Object.entries(initial))
  const store = {
    items,
    failing: { reads: false, writes: false },
    async getItem(key: string) {
      if (store.failing.reads) throw new Error('I/O error')
      return items.get(key) ?? null
    },
    async getAllKeys() {
      if (store.failing.reads) throw new Error('I/O error')
      return [...items.keys()]
    },
    async setItem(key: string, value: string) {
      if (store.failing.writes) throw new Error('database or disk is full')
      items.set(key, value)
    },
    async removeItem(key: string) {
      items.delete(key)
    },
  }
  return store
}
