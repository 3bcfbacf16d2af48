import { TEST_LOGIN } from '../../dev/testLogin'
import { expect, test } from './fixtures'
import { formIn, goLive, keysSentTo, startAdding, urlOf } from './serverForm'

const faulty = (faults) => (server) => void Object.assign(server.faults, faults)

/** Each readies the server, and may give what to type instead of its address and a good key. */
const FAILED_STEPS = [
  ['a name that does not resolve', /Name not found.*tower\.invalid/, () => ({ Host: 'tower.invalid' })],
  ['a closed port', /Port refused.*Check the port/, (server) => server.goDown()],
  ['a server that never answers', /Timed out/, faulty({ delayMs: 60_000 })],
  [
    'HTTPS on the plain port',
    /No secure connection.*plain HTTP/,
    (server) => ({ Host: urlOf(server).replace('http', 'https') }),
  ],
  [
    'the SSH port',
    /Not an Unraid API.*not as a web server/,
    ({ host, ports }) => ({ Host: `http://${host}:${ports.ssh}` }),
  ],
  ['another web site', /Not an Unraid API.*HTTP 404/, faulty({ httpStatus: 404 })],
  ['a proxy that wants a login', /Not an Unraid API.*HTTP 401.*extra headers/, faulty({ httpStatus: 401 })],
  ['a sign-in page', /Redirected.*sign-in/, faulty({ redirectTo: 'https://sso.invalid/login?next=%2Fgraphql' })],
  ['a stopped API', /API stopped.*unraid-api restart/, faulty({ apiStopped: true })],
  ['an old API', /Too old.*Unraid 7\.2/, (server) => void (server.state.apiVersion = '4.20.0')],
  [
    'a key that may not read INFO',
    /Missing permission.*INFO: READ_ANY/,
    (server) => ({ 'API key': server.addKey([]) }),
  ],
  [
    'a key that may only read',
    /Unraid 7\.3\.2.*lacks ARRAY: UPDATE_ANY, DOCKER: UPDATE_ANY, VMS: UPDATE_ANY\./,
    () => ({ 'API key': TEST_LOGIN.viewerKey }),
  ],
]

for (const [cause, answer, prepare] of FAILED_STEPS) {
  test(`Test names ${cause}`, { tag: '@field' }, async ({ app, page, server }) => {
    const form = await startAdding({ app, page }, { Host: urlOf(server), ...(await prepare(server)) })
    await form.tap('Test')
    await expect(form.result()).toContainText(answer)
    await expect(form.result()).not.toContainText('Auth failed')
    await expect(form.result().getByRole('button')).toHaveCount(0)
  })
}

test(
  'a redirect is offered, and the key goes there only after a yes',
  { tag: '@field' },
  async ({ app, page, server, startServer }) => {
    const target = await startServer()
    const name = '127-0-0-1.myunraid.localhost'
    server.faults.redirectTo = `https://${name}:${target.ports.https}/graphql`
    const form = await startAdding({ app, page }, { Host: urlOf(server) })
    await form.tap('Save')
    await expect(form.result()).toContainText(`https://${name}:${target.ports.https}`)
    expect(target.bytesMoved()).toBe(0)

    await form.tap('Use this address')
    await expect(form.field('Host')).toHaveValue(name)
    await form.tap('Trust this certificate')
    await expect(form.result()).toContainText('Unraid 7.3.2')
    expect(keysSentTo(server)).toEqual([])
  },
)

test(
  'a certificate trusted in Test serves queries and the socket',
  { tag: '@field' },
  async ({ app, page, server }) => {
    const form = await startAdding({ app, page }, { Host: urlOf(server, 'https') })
    await form.tap('Save')
    await form.tap('Trust this certificate')
    await expect(form.result()).toContainText('Unraid 7.3.2')
    await form.save()
    await goLive(page)
    await app.tab('Docker')
    await expect(page.getByRole('group', { name: 'homeassistant', exact: true })).toBeVisible()
  },
)

test('a changed certificate receives nothing until it is trusted in Test', async ({ app, page, server }) => {
  await app.open()
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
  await server.swapCertificate()
  const received = server.requests.length
  const strip = page.getByRole('alert').filter({ hasText: 'no longer shows the one you trusted' })
  await expect(strip).toHaveText(/^Certificate changed127.0.0.1 no longer .* nothing was sent.*Edit$/)
  await expect(page.getByRole('button', { name: /^Switch server/ })).toContainText('Certificate changed')
  await expect(page.getByText('Trust this certificate')).toBeHidden()

  const form = formIn(page)
  await form.tap('Edit')
  await form.tap('Test')
  await expect(form.result()).toContainText(new RegExp(`Certificate changed.*${server.certificateFingerprint()}`))
  expect(server.requests).toHaveLength(received)
  await form.tap('Trust this certificate')
  await expect(form.result()).toContainText('Unraid 7.3.2')
  await form.save()
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
})
