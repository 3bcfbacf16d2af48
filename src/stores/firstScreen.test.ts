import { agreement } from '@/lib/secrets'
import { loadPhone } from '../../test/support/phone'
import { GOOD_KEY, machines } from '../../test/support/scriptedConnection'

const TOWER = { host: 'tower', port: 443, useHttps: true }

test('until the first screen is drawn, only its figures are read, and the rest follows then', async () => {
  jest.useFakeTimers()
  globalThis.requestAnimationFrame = (draw) => setTimeout(draw, 16)
  const asked = []
  const post = async (_path, request) => asked.push(request.body) && machines.unraid()(request)
  const phone = await loadPhone()
  const onDrawn = (await import('./firstScreen')).expectFirstScreen()
  const stop = await (await import('./startApp')).startApp({ ...phone.services, web: () => ({ post, close() {} }) })
  const { id } = await phone.add(1, TOWER, { apiKey: GOOD_KEY, ...agreement({}, TOWER, 'wifi') })
  await phone.app.selectServer(id)
  const read = jest.fn(async () => ({ ok: true }))
  void (await import('./connectionStore')).callServer(id, read)

  await jest.advanceTimersByTimeAsync(500)
  expect((await import('./liveStore')).useLiveStore.getState()[id].latest.cpuPct).toBe(12)
  expect(asked.filter((body) => !body.includes('percentTotal'))).toEqual([])
  expect(read).not.toHaveBeenCalled()

  onDrawn()
  await jest.advanceTimersByTimeAsync(50)
  expect(asked).toContainEqual(expect.stringContaining('versions'))
  expect(read).toHaveBeenCalledTimes(1)
  stop()
})
