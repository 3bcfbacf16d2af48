/** Whatever the case, and with "app-2" before "app-10". Hermes' collator is far too slow for a long list. */
export function byName<T>(items: T[], nameOf: (item: T) => string): T[] {
  const keyOf = (name: string) => name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'))
  return items
    .map((item) => ({ item, key: keyOf(nameOf(item)) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item)
}
