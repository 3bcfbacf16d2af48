import fc from 'fast-check'
import { memoryICloud } from './memoryICloud'
import { loadPhone, startDrive } from '../support/phone'

const DAY_MS = 86_400_000
const START = Date.parse('2027-01-07T12:00:00Z')

const KINDS = ['add', 'add', 'edit', 'edit', 'delete', 'leaveOutOrRejoin', 'merge', 'restart']
const SYNCS = ['sync', 'sync', 'sync', 'sync', 'syncTogether', 'syncCutShort', 'syncOnFullStorage']
const steps = fc.array(
  fc.record({ kind: fc.constantFrom(...KINDS, ...SYNCS), phone: fc.nat(2), pick: fc.nat(11), waitMs: fc.nat(3) }),
  { minLength: 15, maxLength: 50, size: 'max' },
)
const skews = fc.array(fc.constantFrom(0, 1, -40, DAY_MS, -400 * DAY_MS), { minLength: 3, maxLength: 3 })

const CLOUDS = {
  'Google Drive'() {
    const drive = startDrive()
    const answer = fetch
    return {
      names: () => drive.files.map(({ name }) => name),
      sync: (phone) => phone.sync(),
      /** The request that the outage meets is carried out, and its reply is lost. */
      async syncCutShort(phone, requests) {
        globalThis.fetch = async (...request) => {
          const reply = requests >= 0 && (await answer(...request))
          return requests-- > 0 ? reply : Promise.reject(new TypeError('Network request failed'))
        }
        await phone.app.attempt(() => phone.sync())
        await new Promise(setImmediate)
        globalThis.fetch = answer
      },
    }
  },
  iCloud(phones) {
    const cloud = memoryICloud()
    for (const phone of phones) phone.iCloud = cloud.join()
    const sync = async (phone, keys) => {
      phone.iCloud.exchange(keys)
      await phone.sync()
      phone.iCloud.exchange(keys)
    }
    return { names: () => [...cloud.items.keys()], sync, syncCutShort: (phone, pick) => sync(phone, pick % 3) }
  },
}

beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }))

test.each(Object.keys(CLOUDS))(
  'three phones converge through %s, and lose no server that nobody deleted',
  async (name) => {
    const phones = []
    while (phones.length < 3) phones.push(await loadPhone({ iCloud: name === 'iCloud' && memoryICloud().join() }))
    let lastNumber = 0

    const scenario = async (script, skewOf) => {
      jest.clearAllTimers()
      for (const { app } of phones) await app.deleteLocalData()
      const cloud = CLOUDS[name](phones)
      const addedOn = new Map()
      const deleted = new Set()
      const merged = new Set()
      const rejoined = new Set()
      const deletedEverywhere = new Set()
      let now = START

      for (const { kind, phone: index, pick, waitMs } of script) {
        now += waitMs
        jest.setSystemTime(now + skewOf[index])
        const phone = phones[index]
        const server = phone.servers()[pick % phone.servers().length]
        if (kind === 'add') {
          const added = await phone.add(++lastNumber, { host: `host${pick % 4}.lan` }, { apiKey: 'key' })
          addedOn.set(added, phone)
        } else if (kind === 'edit' && server) await phone.edit(server.id, { name: `Edit ${pick} on ${index}` })
        else if (kind === 'delete' && server) {
          deleted.add(server.id)
          if (server.syncEnabled) deletedEverywhere.add(server.id)
          await phone.remove(server.id)
        } else if (kind === 'leaveOutOrRejoin' && server) {
          if (!server.syncEnabled) rejoined.add(server.id)
          await phone.edit(server.id, { syncEnabled: !server.syncEnabled })
        } else if (kind === 'merge') {
          const ids = (await phone.app.findMergeable(phone.servers()))?.map(({ id }) => id)
          if (ids) await phone.merge(...ids)
          ids?.forEach((id) => merged.add(id))
        } else if (kind === 'restart') await phone.app.loadServers()
        else if (kind === 'sync') await cloud.sync(phone)
        else if (kind === 'syncTogether') await Promise.all(phones.map((each) => cloud.sync(each)))
        else if (kind === 'syncCutShort') await cloud.syncCutShort(phone, pick)
        else if (kind === 'syncOnFullStorage') {
          const { plainStore } = phone.storage
          const { setItem } = plainStore
          let room = pick % 3
          plainStore.setItem = (...item) => (room-- > 0 ? setItem(...item) : Promise.reject(new Error('disk is full')))
          await phone.app.attempt(() => cloud.sync(phone))
          plainStore.setItem = setItem
        }
      }

      const syncAll = async () => {
        for (const phone of phones) await cloud.sync(phone)
      }
      for (let round = 0; round < 3; round++) await syncAll()
      const settled = cloud.names()
      await syncAll()
      expect(cloud.names()).toEqual(settled)

      for (const [{ id, host }, adder] of addedOn) {
        const copies = phones.map((phone) => phone.app.findServer(id))
        const synced = copies.filter((copy) => copy?.syncEnabled)
        for (const copy of synced) expect(copy).toEqual(synced[0])
        if (synced.length > 0 && !deleted.has(id)) expect(copies).not.toContain(undefined)
        if (deletedEverywhere.has(id) && !rejoined.has(id) && !merged.has(id)) expect(synced).toEqual([])
        if (!deleted.has(id) && !merged.has(id)) expect(await adder.app.readSecrets(id)).toEqual({ apiKey: 'key' })
        if (!deleted.has(id) && !merged.has(id)) expect(adder.app.findServer(id)).toBeDefined()

        const twinWasDeleted = [...addedOn.keys()].some((other) => other.host === host && deleted.has(other.id))
        const twins = adder.servers().filter((other) => other.host === host)
        const secrets = await Promise.all(twins.map((twin) => adder.app.readSecrets(twin.id)))
        if (!twinWasDeleted) expect(secrets).toContainEqual({ apiKey: 'key' })
        // At most its newest version and its tombstone.
        expect(settled.filter((entry) => entry.startsWith(id)).length).toBeLessThanOrEqual(2)
      }
    }
    await fc.assert(fc.asyncProperty(steps, skews, scenario), { numRuns: Number(process.env.RUNS ?? 200) })
  },
)
