import { memoryServer } from '../../../test/support/memoryServer'
import { readSystem } from './system'

const HOUR_MS = 3_600_000

test("the uptime is right on a server whose clock is not the phone's", async () => {
  const { server, api } = memoryServer()
  const clock = { time: '2001-01-01T05:00:00.000Z', os: { uptime: '2001-01-01T02:00:00.000Z' } }
  server.faults.rewrite = ({ data }) => Object.assign(data.info, clock)
  const { value } = await readSystem(api)
  expect(Math.round((Date.now() - value.bootedAt) / HOUR_MS)).toBe(3)
})

test('a null or empty fact is unknown, and the others stay', async () => {
  const { server, api } = memoryServer()
  Object.assign(server.state.system.cpu, { brand: ' ', cores: 0 })
  server.faults.rewrite = ({ data }) => (data.info.os.uptime = null)
  expect((await readSystem(api)).value).toEqual({ osVersion: '7.3.2', threads: 16 })
})
