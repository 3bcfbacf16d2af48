import tls from 'node:tls'
import { generate } from 'selfsigned'
import { unwrap } from '@/lib/failure'
import { readSecrets } from '@/lib/storage/vault'
import { connectionStateOf, useConnectionStore } from '@/stores/connectionStore'
import { deleteLocalData } from '@/stores/deleteLocalData'
import { ServerDraft } from '@/stores/serverDraft'
import { useServersStore } from '@/stores/serversStore'
import { selectServer } from '@/stores/sessionStore'
import { startApp } from '@/stores/startApp'
import { startFakeServer } from '../dev/server'
import { TEST_LOGIN } from '../dev/testLogin'
import { memoryStore } from './support/memoryStore'
import { nodeNetServices } from './support/nodeNet'

const HOST = 'tower.localhost'

let ca, server, net, input, stopApp

const savedId = () => useServersStore.getState().servers[0]?.id
const pins = async () => Object.keys(await readSecrets(savedId())).filter((name) => name.startsWith('certificate:'))

/** Test, then Trust if that is offered, then Save. Gives the first finding of the Test. */
async function testAndSave() {
  const draft = unwrap(await ServerDraft.open(savedId()))
  const [finding] = (await draft.test(input, draft.targets(input)[0])).findings
  if (finding.offer) draft.trust(finding.offer.secrets)
  unwrap(await draft.save(input))
  await selectServer(savedId())
  return finding
}

/** What the connection comes to once it has dialled again: "live", or the reason of its failure. */
function afterDialling() {
  net.network.set({})
  return new Promise((resolve) => {
    const stop = useConnectionStore.subscribe(() => {
      const { status, failure } = connectionStateOf(savedId())
      if (status !== 'live' && failure?.kind !== 'certificate') return
      stop()
      resolve(failure?.reason ?? status)
    })
  })
}

beforeAll(async () => {
  const { private: key, cert } = await generate([{ shortName: 'CN', value: 'A throwaway CA' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'basicConstraints', cA: true }],
  })
  ca = { key, cert }
  // For this file alone, that CA is the system's whole trust store.
  const { connect } = tls
  jest.spyOn(tls, 'connect').mockImplementation((options) => connect({ ...options, ca: cert }))
})
afterAll(() => jest.restoreAllMocks())

beforeEach(async () => {
  server = await startFakeServer()
  net = nodeNetServices()
  const home = { host: HOST, port: server.ports.https, useHttps: true }
  input = { name: 'Tower', home, apiKey: TEST_LOGIN.adminKey, ssh: {}, headers: [], syncEnabled: false }
  const files = { clear: async () => undefined }
  stopApp = await startApp({ ...net, files, plainStore: memoryStore(), secureStore: memoryStore() })
})
afterEach(async () => {
  await deleteLocalData()
  stopApp()
  await server.powerOff()
})

test('a certificate that the system trusts needs no question and no pin, and neither does its renewal', async () => {
  await server.swapCertificate({ name: HOST, ca })
  expect(await testAndSave()).toMatchObject({ level: 'ok', title: 'Unraid 7.3.2' })
  expect([await afterDialling(), await pins()]).toEqual(['live', []])
  await server.swapCertificate({ name: HOST, ca })
  expect(await afterDialling()).toBe('live')
})

test.each([
  ['is self-signed', () => ({ name: HOST })],
  ['is for another name', () => ({ name: 'other.localhost', ca })],
])('a successor that %s receives nothing', async (_, successor) => {
  await server.swapCertificate({ name: HOST, ca })
  await testAndSave()
  await afterDialling()
  await server.swapCertificate(successor())
  server.requests.length = 0
  expect([await afterDialling(), server.requests]).toEqual(['untrusted', []])
})

test('a pin holds against a certificate that the system trusts, until the owner drops it', async () => {
  expect(await testAndSave()).toMatchObject({ title: 'Unknown certificate' })
  expect(await afterDialling()).toBe('live')
  await server.swapCertificate({ name: HOST, ca })
  expect(await afterDialling()).toBe('changed')
  expect(await testAndSave()).toMatchObject({ level: 'warning', title: 'Certificate changed' })
  expect([await afterDialling(), await pins()]).toEqual(['live', []])
})
