import { loadPhone } from '../../test/support/phone'

test('a damaged sync history is reported at launch, and kept', async () => {
  const { services } = await loadPhone()
  await services.plainStore.setItem('belfry.sync', '{"version":1,"da')
  const stop = await (await import('./startApp')).startApp(services)
  await new Promise(setImmediate)
  const { problems } = (await import('./storageStore')).useStorageStore.getState()
  expect(problems).toEqual([expect.stringContaining('could not read the sync history')])
  expect([...services.plainStore.items.values()]).toContain('{"version":1,"da')
  stop()
})
