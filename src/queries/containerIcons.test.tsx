import { act, renderHook } from '@testing-library/react-native'
import { readIcons } from '@/lib/api/docker/icons'
import { provideServices } from '@/lib/services'
import { connections, useConnectionStore } from '@/stores/connectionStore'
import { memoryStore } from '../../test/support/memoryStore'
import { useContainerIcon } from './containerIcons'
import { ServerScope } from './server'

jest.mock('@/lib/api/docker/icons', () => ({
  readIcons: jest.fn(async (_link, names) => ({ ok: true, value: names.map((name) => `data:${name}`) })),
}))
jest.useFakeTimers()

const wrapper = ({ children }) => <ServerScope value="tower">{children}</ServerScope>
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

test('a row that flies past is not asked for, and gets its icon when it comes back', async () => {
  provideServices({ plainStore: memoryStore() })
  connections.set('tower', { loadSecrets() {} })
  useConnectionStore.setState({ tower: { answering: true, ssh: 'ready' } })
  const { result, rerender } = renderHook(useContainerIcon, { wrapper, initialProps: 'plex' })
  await pass(50)
  rerender('redis')
  await pass(1000)
  expect(readIcons.mock.calls.map(([, names]) => names)).toEqual([['redis']])
  rerender('plex')
  expect(result.current).toBeUndefined()
  await pass(1000)
  expect(result.current).toBe('data:plex')
})
