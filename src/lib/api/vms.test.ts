import { fail, unwrap } from '@/lib/failure'
import { memoryServer } from '../../../test/support/memoryServer'
import { askVmToShutDown, readVmDetails } from './libvirt'
import { changeVm, readVms } from './vms'
import { openVncTunnel } from './vncTunnel'

let server, link, windows
beforeEach(() => {
  ;({ server, ssh: link } = memoryServer())
  windows = server.state.vms.guests[0]
})
afterEach(() => jest.useRealTimers())

test('a null or an unknown value spoils only its own part of the list', async () => {
  server.faults.rewrite = ({ data }) => {
    const id = (raw) => `${'a'.repeat(64)}:${raw}`
    data.vms.domains = [
      { id: id('b'), name: 'vm10', state: 'MIGRATING' },
      null,
      { id: id('a'), name: null, state: 'RUNNING' },
      { id: id('c'), name: 'VM9', state: null },
    ]
  }
  expect(unwrap(await readVms(link))).toEqual([
    { id: 'a', name: 'a', state: 'running' },
    { id: 'c', name: 'VM9', state: 'unknown' },
    { id: 'b', name: 'vm10', state: 'unknown' },
  ])
})

test('only "not available" means that the service is off', async () => {
  server.state.vms.enabled = false
  expect(await readVms(link)).toEqual({ ok: true, value: null })
  server.faults.refuse = { 'Vms.domains': 'Failed to get domains: out of memory' }
  expect((await readVms(link)).failure.message).toBe('Failed to get domains: out of memory')
})

test('a server with no VMs has no details, and no failure', async () => {
  server.state.vms.guests = []
  expect(await readVmDetails(link)).toEqual({ ok: true, value: {} })
})

test("the API's stop cuts a slow guest's power", async () => {
  jest.useFakeTimers()
  const stopped = changeVm(link, windows.id, 'stopThenCutPower')
  await jest.advanceTimersByTimeAsync(10_000)
  expect([(await stopped).ok, server.state.vmPowerCuts]).toEqual([true, 1])
})

test("virsh's refusal is one line, and an id is only ever one argument", async () => {
  const odd = `x; destroy ${windows.id}`
  expect((await askVmToShutDown(link, odd)).failure.message).toBe(`failed to get domain '${odd}'`)
  expect(windows.state).toBe('RUNNING')
  windows.state = 'SHUTOFF'
  expect((await askVmToShutDown(link, windows.id)).failure.message).toMatch(/^Failed to shutdown .*: .*not running$/)
})

test('an SSH link that stalls leads to no offer of an unencrypted connection', async () => {
  link.shell.run = async () => fail({ kind: 'timeout' }, 'Too slow.')
  expect((await openVncTunnel(link, windows.id)).failure.message).toBe('Too slow.')
})
