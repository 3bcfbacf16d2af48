import { idOf, loadPhone, syncInTurn, startDrive } from '../support/phone'

const NOON = Date.parse('2027-01-07T12:00:00Z')
const HOUR_MS = 3_600_000
const ID = idOf(1)

let drive, a, b

beforeEach(async () => {
  jest.useFakeTimers({ now: NOON })
  drive = startDrive()
  a = await loadPhone()
  b = await loadPhone()
  await a.add(1, {
    name: 'Tower',
    sshUser: 'root',
    sshPort: 2222,
    away: { host: 'vpn.example', port: 443, useHttps: true },
  })
  await syncInTurn(a, b)
  await b.app.changeSecrets(ID, () => ({ apiKey: 'key of b' }))
  drive.requests.length = 0
})

const cloudRecord = () => JSON.parse(drive.files[0].text)

describe('what travels', () => {
  test("is the spec's Server fields and nothing else", () => {
    const time = new Date(NOON).toISOString()
    const address = { host: 'server1.lan', port: 443, useHttps: true }
    expect(drive.files.map(({ text }) => JSON.parse(text))).toEqual([
      {
        format: 1,
        server: { id: ID, name: 'Tower', ...address, sshUser: 'root', sortOrder: 0, createdAt: time, updatedAt: time },
      },
    ])
  })

  test('comes in through the same allow-list, and a record with more in it stays whole', async () => {
    const extras = { apiKey: 'planted', sshPort: 1, away: { host: 'elsewhere.example', port: 80, useHttps: false } }
    const server = { ...cloudRecord().server, ...extras, name: 'Renamed', updatedAt: '2027-01-07T13:00:00Z' }
    const richer = { ...drive.add(`${ID}.richer`, JSON.stringify({ format: 1, server })) }
    await a.sync()
    expect(a.servers()).toMatchObject([{ name: 'Renamed', sshPort: 2222, away: { host: 'vpn.example' } }])
    expect(JSON.stringify([...a.storage.plainStore.items, ...a.storage.secureStore.items])).not.toContain('planted')
    await a.edit(ID, { name: 'Again' })
    await syncInTurn(a, b)
    expect(b.names()).toEqual(['Again'])
    expect(drive.files).toContainEqual(richer)
  })

  test('is not lastSeenAt, and a sync with no news is one request', async () => {
    await a.app.putServer(ID, (server) => ({ ...server, lastSeenAt: '2027-01-07T12:30:00.000Z' }))
    await a.sync()
    expect(drive.requests.map(({ method }) => method)).toEqual(['GET'])
  })
})

describe('edits', () => {
  test('the newest wins, whichever phone syncs last', async () => {
    await a.edit(ID, { name: 'Older' })
    jest.setSystemTime(NOON + HOUR_MS)
    await b.edit(ID, { name: 'Türmchen 塔' })
    await syncInTurn(b, a, b)
    expect([a.names(), b.names()]).toEqual([['Türmchen 塔'], ['Türmchen 塔']])
    expect(drive.files).toHaveLength(1)
  })

  test('one made on a slow clock outranks the version that it edited', async () => {
    jest.setSystemTime(NOON - 1000 * HOUR_MS)
    await b.edit(ID, { name: 'Slow' })
    await syncInTurn(b, a)
    expect(a.names()).toEqual(['Slow'])
  })

  test('two phones that write at once lose neither version', async () => {
    await a.edit(ID, { name: 'Older' })
    jest.setSystemTime(NOON + HOUR_MS)
    await b.edit(ID, { name: 'Newer' })
    await a.sync({ ...a.serverSync, push: (...changes) => b.sync().then(() => a.serverSync.push(...changes)) })
    const third = await loadPhone()
    await third.sync()
    expect(third.names()).toEqual(['Newer'])
  })

  test('one made while a sync is reading the cloud is kept', async () => {
    await a.sync({ ...a.serverSync, pull: () => a.serverSync.pull().finally(() => a.edit(ID, { name: 'Meanwhile' })) })
    await b.sync()
    expect([a.names(), b.names()]).toEqual([['Meanwhile'], ['Meanwhile']])
  })

  test('a file that Drive holds twice under one name cannot undo one', async () => {
    drive.add(drive.files[0].name, drive.files[0].text)
    await a.edit(ID, { name: 'Renamed' })
    await syncInTurn(a, b)
    expect(b.names()).toEqual(['Renamed'])
    expect(drive.files).toHaveLength(1)
  })
})

describe('a deletion', () => {
  test('reaches a phone that was offline and edited the server later, and does not come back', async () => {
    await a.remove(ID)
    await a.sync()
    jest.setSystemTime(NOON + HOUR_MS)
    await b.edit(ID, { name: 'Edited offline' })
    await syncInTurn(b, a, b)
    expect([a.names(), b.names()]).toEqual([[], []])
    expect([...b.storage.secureStore.items]).toEqual([])
    expect(JSON.stringify(drive.files)).not.toContain('server1.lan')
  })

  test('outlasts a failed write to the cloud and a restart', async () => {
    await a.remove(ID)
    drive.fault = 'storageQuotaExceeded'
    await expect(a.sync()).rejects.toThrow('Your Google storage is full.')
    drive.fault = undefined
    const restarted = await loadPhone({ storage: a.storage })
    await syncInTurn(restarted, b)
    expect([restarted.names(), b.names()]).toEqual([[], []])
  })

  test('is refused whole if its tombstone cannot be saved', async () => {
    a.storage.plainStore.failing.writes = true
    await expect(a.remove(ID)).rejects.toThrow('storage may be full')
    expect(a.names()).toEqual(['Tower'])
    expect(await a.app.readSecrets(ID)).toEqual({ apiKey: 'key-1' })
  })

  test('that could not be carried out at once is not undone by an edit', async () => {
    await a.remove(ID)
    await a.sync()
    const { removeItem } = b.storage.plainStore
    b.storage.plainStore.removeItem = () => Promise.reject(new Error('I/O error'))
    await expect(b.sync()).rejects.toThrow('could not delete')
    b.storage.plainStore.removeItem = removeItem
    await b.edit(ID, { name: 'Edited' })
    await syncInTurn(b, a)
    expect([a.names(), b.names()]).toEqual([[], []])
  })

  test('is told again to a cloud that has lost it', async () => {
    await a.remove(ID)
    await a.sync()
    drive.files = []
    await syncInTurn(b, a, b)
    expect([a.names(), b.names()]).toEqual([[], []])
  })

  test('still works when the sync history is damaged', async () => {
    a.storage.plainStore.items.set('belfry.sync', '{"version":1,"da')
    await a.remove(ID)
    await syncInTurn(a, b)
    expect(b.names()).toEqual([])
  })
})

describe('a bad cloud deletes nothing', () => {
  test('when it is empty, and it is filled again', async () => {
    drive.files = []
    await a.sync()
    expect(a.names()).toEqual(['Tower'])
    expect(cloudRecord().server.name).toBe('Tower')
  })

  test.each([
    '',
    '{"format":1,"ser',
    'null',
    '{"format":1,"server":{"id":7}}',
    `{"format":1,"deletion":{"id":"${ID}"}}`,
  ])('when it holds %j, which stays as it is', async (text) => {
    drive.files = []
    const damaged = [drive.add(`${ID}.x`, text), drive.add(`${idOf(2)}.x`, text)].map((file) => ({ ...file }))
    expect(await a.sync()).toEqual({ damaged: 1, newer: 0 })
    expect(a.names()).toEqual(['Tower'])
    expect(drive.files).toEqual([...damaged, expect.objectContaining({ text: expect.stringContaining('Tower') })])
  })

  test('when a newer Belfry has written to it', async () => {
    drive.add(`${ID}.x`, JSON.stringify({ format: 2, deletion: { id: ID, deletedAt: '2028-01-01T00:00:00Z' } }))
    await a.edit(ID, { name: 'Renamed' })
    expect(await a.sync()).toEqual({ damaged: 0, newer: 1 })
    expect(a.names()).toEqual(['Renamed'])
    expect(drive.writes).toEqual([])
  })

  test('and a record that cannot be read here is neither overwritten nor deleted elsewhere', async () => {
    a.storage.plainStore.items.set(`belfry.server.${ID}`, '{"version":2}')
    await syncInTurn(await loadPhone({ storage: a.storage }), b)
    expect(a.storage.plainStore.items.get(`belfry.server.${ID}`)).toBe('{"version":2}')
    expect(b.names()).toEqual(['Tower'])
  })
})

describe('a server that is left out', () => {
  beforeEach(() => b.edit(ID, { syncEnabled: false }))

  test('is never sent', async () => {
    await b.add(2, { syncEnabled: false })
    await b.sync()
    expect(drive.writes).toEqual([])
  })

  test('stays on both phones, and follows neither', async () => {
    await b.edit(ID, { name: 'Mine' })
    await a.edit(ID, { name: 'Ours' })
    await syncInTurn(b, a, b)
    expect([a.names(), b.names()]).toEqual([['Ours'], ['Mine']])
  })

  test('is deleted on that phone alone, and does not come back to it', async () => {
    await b.remove(ID)
    await syncInTurn(b, a, b)
    expect([a.names(), b.names()]).toEqual([['Tower'], []])
  })

  test('outlives a deletion elsewhere, even once it is put back on a slow clock', async () => {
    await a.remove(ID)
    await syncInTurn(a, b)
    jest.setSystemTime(NOON - HOUR_MS)
    await b.edit(ID, { syncEnabled: true })
    await syncInTurn(b, a)
    expect([a.names(), b.names()]).toEqual([['Tower'], ['Tower']])
    expect(await b.app.readSecrets(ID)).toEqual({ apiKey: 'key of b' })
  })
})
