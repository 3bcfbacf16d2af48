import * as z from '@/lib/zod'
import { provideServices } from '@/lib/services'
import { memoryStore } from '../../../test/support/memoryStore'
import { readRecord, updateRecord } from './record'

const FORMAT = { label: 'the note', schema: z.object({ text: z.string() }) }

function storeWith(text) {
  const plainStore = memoryStore(text === undefined ? {} : { 'belfry.note': text })
  provideServices({ plainStore })
  return plainStore
}

test('a record is stored with its format version', async () => {
  const store = storeWith()
  expect(await readRecord('note', FORMAT)).toBeUndefined()
  await updateRecord('note', FORMAT, () => ({ text: 'hello' }))
  expect(JSON.parse(store.items.get('belfry.note'))).toEqual({ version: 1, data: { text: 'hello' } })
})

test('an older record goes through each later migration, in order', async () => {
  storeWith('{"version":2,"data":"a"}')
  const migrations = [() => 'skipped', (old) => `${old}b`, (old) => ({ text: old })]
  expect(await readRecord('note', { ...FORMAT, migrations })).toEqual({ text: 'ab' })
})

test.each([
  ['cut short', '{"version":1,"da'],
  ['of another shape', '{"version":1,"data":{"text":7}}'],
  ['from a later release', '{"version":2,"data":{"text":"hello"}}'],
])('a record that is %s is reported, and kept through a later save', async (_case, text) => {
  const store = storeWith(text)
  await expect(readRecord('note', FORMAT)).rejects.toThrow('could not read the note')
  expect([...store.items.values()]).toEqual([text])
  await updateRecord('note', FORMAT, () => ({ text: 'new' }))
  expect([...store.items.values()]).toContain(text)
})

test('nothing is written when the read before it fails', async () => {
  const store = storeWith('{"version":1,"data":{"text":"kept"}}')
  store.failing.reads = true
  await expect(updateRecord('note', FORMAT, () => ({ text: 'default' }))).rejects.toThrow('could not save the note')
  expect(store.items.get('belfry.note')).toContain('kept')
})
