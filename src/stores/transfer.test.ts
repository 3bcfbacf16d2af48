import { idOf, loadPhone, startDrive, syncInTurn } from '../../test/support/phone'

const ID = idOf(1)

let a, b, file

async function preview(phone) {
  phone.services.files.pick.mockResolvedValue(file)
  return phone.app.unwrap(await phone.app.previewImport())
}

const importAll = async (phone) => phone.app.unwrap(await phone.app.applyImport((await preview(phone)).servers))

beforeEach(async () => {
  jest.useFakeTimers()
  startDrive()
  a = await loadPhone()
  b = await loadPhone()
  await a.add(1, { name: 'Tower' })
  await a.app.exportToFile()
  file = new TextEncoder().encode(a.services.files.share.mock.calls[0][1])
  await a.sync()
  jest.advanceTimersByTime(1000)
})

test('the same address under another id is the same server, and replacing it keeps its id and secrets', async () => {
  await b.add(2, { name: 'NAS', host: 'server1.lan', sshUser: 'root' })
  expect((await preview(b)).servers).toMatchObject([{ changes: ['Name: NAS to Tower', 'SSH user: root to none'] }])
  expect(b.names()).toEqual(['NAS'])
  await importAll(b)
  expect(b.servers()).toMatchObject([{ id: idOf(2), name: 'Tower' }])
  expect(await b.app.readSecrets(idOf(2))).toEqual({ apiKey: 'key-2' })
})

test('a deleted server that is imported again is not deleted by the next sync', async () => {
  await a.remove(ID)
  await syncInTurn(a, b)
  await importAll(b)
  await syncInTurn(b, a)
  expect([a.names(), b.names()]).toEqual([['Tower'], ['Tower']])
})

test('an old file does not undo a later edit on the other phones', async () => {
  await a.edit(ID, { name: 'Renamed' })
  jest.advanceTimersByTime(1000)
  await importAll(b)
  await syncInTurn(b, a, b)
  expect([a.names(), b.names()]).toEqual([['Renamed'], ['Renamed']])
})

test('a server that sync brings while the preview is open is not overwritten', async () => {
  const { servers } = await preview(b)
  await a.edit(ID, { name: 'Renamed' })
  await syncInTurn(a, b)
  await b.app.applyImport(servers)
  expect(b.names()).toEqual(['Renamed'])
})
