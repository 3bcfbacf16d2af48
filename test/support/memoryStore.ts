/** A key-value store in memory. Set `failing` to make its reads or writes reject. */
export function memoryStore(initial = {}) {
  const items = new Map(Object.entries(initial))
  const store = {
    items,
    failing: { reads: false, writes: false },
    async getItem(key) {
      if (store.failing.reads) throw new Error('I/O error')
      return items.get(key) ?? null
    },
    async getAllKeys() {
      if (store.failing.reads) throw new Error('I/O error')
      return [...items.keys()]
    },
    async setItem(key, value) {
      if (store.failing.writes) throw new Error('database or disk is full')
      items.set(key, value)
    },
    async removeItem(key) {
      items.delete(key)
    },
  }
  return store
}
