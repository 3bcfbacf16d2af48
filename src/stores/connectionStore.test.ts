import { agreement } from '@/lib/secrets'
import { loadPhone } from '../../test/support/phone'
import { GOOD_KEY, machines } from '../../test/support/scriptedConnection'

const at = (host) => ({ host, port: 443, useHttps: true })

/** A running app with one server, which the list has probed. */
async function probedServer(apiKey) {
  jest.useFakeTimers()
  const phone = await loadPhone()
  const web = () => ({ post: async (_path, request) => machines.unraid()(request), close() {} })
  await (await import('./startApp')).startApp({ ...phone.services, web })
  const { connections, connectionStateOf } = await import('./connectionStore')
  const { id } = await phone.add(1, at('tower'), { apiKey, ...agreement({}, at('tower'), 'wifi') })
  await jest.advanceTimersByTimeAsync(0)
  await connections.get(id).probe()
  return { phone, id, state: () => connectionStateOf(id) }
}

test('choosing a server whose key the list has found refused opens Edit, once', async () => {
  const { phone, id, state } = await probedServer('revoked')
  const { closeServerForm, useServerFormStore } = await import('./serverFormStore')
  expect([state().failure.kind, useServerFormStore.getState().form]).toEqual(['auth', undefined])
  await phone.app.selectServer(id)
  expect(useServerFormStore.getState().form).toEqual({ serverId: id })
  closeServerForm()
  phone.app.setForeground(false)
  phone.app.setForeground(true)
  expect(useServerFormStore.getState().form).toBeUndefined()
})

test('what was read at one address is read again at the next, which may be another machine', async () => {
  const { phone, id, state } = await probedServer(GOOD_KEY)
  const cache = (await import('@/queries/cache')).cacheOf(id)
  cache.setQueryData(['system'], { processor: 'The old one' })
  expect(state().answering).toBe(true)
  await phone.app.saveServer({ ...phone.app.findServer(id), ...at('attic') }, agreement({}, at('attic'), 'wifi'))
  await jest.advanceTimersByTimeAsync(0)
  expect(cache.getQueryState(['system']).isInvalidated).toBe(true)
})
