import { provideServices } from '@/lib/services'
import { memoryStore } from '../../test/support/memoryStore'
import { keepInCache } from './cache'

test('a list too large for a row on Android is left out, and the others are kept', async () => {
  const written = new Promise((resolve) =>
    provideServices({ plainStore: { ...memoryStore(), setItem: async (_key, text) => resolve(text) } }),
  )
  jest.useFakeTimers()
  keepInCache('tower', ['containers'], 'x'.repeat(1_000_000))
  keepInCache('tower', ['notifications'], '警'.repeat(700_000))
  keepInCache('tower', ['shares'], ['appdata'])
  await jest.runAllTimersAsync()
  const { queries } = JSON.parse(await written).clientState
  expect(queries.flatMap(({ queryKey }) => queryKey).sort()).toEqual(['containers', 'shares'])
})
