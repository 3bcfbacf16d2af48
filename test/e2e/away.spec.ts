import { agreement, secretName } from '@/lib/secrets'
import { HOME_NETWORK } from '../../dev/standIns/network'
import { KEYCHAIN_PREFIX } from '../../dev/standIns/secureStore'
import { joinNetwork } from '../support/network'
import { expect, test } from './fixtures'
import { addressOf } from './savedData'
import { everythingStored, goLive, keysSentTo, startAdding, startEditing, urlOf } from './serverForm'

const CAFE = 'wifi 10.20.0.0/16'
const TOKEN = { name: 'X-Proxy-Token', value: 'open sesame' }

const header = (page) => page.getByRole('button', { name: /^Switch server/ })
const live = (page) => page.getByText('Live', { exact: true })

const withAway = (away, secrets) => ({
  record: { away },
  secrets: { ...agreement({}, away, HOME_NETWORK), ...secrets },
})

test.describe('a second address', { tag: '@daily-away' }, () => {
  test('takes over away from home, with its own trust and the extra headers', async ({
    app,
    page,
    server,
    startServer,
  }) => {
    const proxy = await startServer()
    proxy.faults.requiredHeader = TOKEN
    const form = await startAdding({ app, page }, { Host: urlOf(server) })
    await form.tap('Remote access and sync')
    await form.field('Second address').tap()
    await form.tap('Add header')
    await form.fill({ 'Away host': urlOf(proxy, 'https'), 'Header name': TOKEN.name, 'Header value': TOKEN.value })
    await form.tap('Test')
    await expect(form.result('Home')).toContainText('Unraid 7.3.2')
    await form.tap('Trust this certificate')
    await expect(form.result('Away')).toContainText('Unraid 7.3.2')
    await app.shot('form-away')
    await form.save()

    const move = async (network, reachable, outOfReach) => {
      await Promise.all([reachable.comeBack(), outOfReach.goDown()])
      await joinNetwork(page, network)
    }
    await move(HOME_NETWORK, server, proxy)
    await goLive(page)
    await expect(header(page)).toContainText('Home')

    await move('cellular', proxy, server)
    await expect(header(page)).toContainText('Away')
    await expect(live(page)).toBeVisible()
    expect(proxy.openSockets).toBe(1)

    await move(HOME_NETWORK, server, proxy)
    await expect(header(page)).toContainText('Home')
    await expect(live(page)).toBeVisible()
    expect(JSON.stringify(server.requests)).not.toContain(TOKEN.value)
    const holders = (await everythingStored(page)).filter(([, value]) => value.includes(TOKEN.value))
    expect(holders.map(([key]) => key)).toEqual([expect.stringContaining(KEYCHAIN_PREFIX)])
  })

  test('receives nothing once its certificate has changed', async ({ app, page, server, startServer }) => {
    const proxy = await startServer()
    const away = addressOf(proxy)
    const pin = { [secretName.certificate(away)]: proxy.certificateFingerprint() }
    await proxy.swapCertificate()
    await app.open(withAway(away, pin))
    await expect(live(page)).toBeVisible()
    await server.goDown()
    await expect(
      page
        .getByText(/no longer shows the one you trusted/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible()
    expect(proxy.requests).toEqual([])
  })

  test('gets no secret over plain HTTP on a new network', async ({ app, page, server, startServer }) => {
    const proxy = await startServer()
    await proxy.goDown()
    await app.open(withAway(addressOf(proxy, false), { [secretName.header(TOKEN.name)]: TOKEN.value }))
    await expect(live(page)).toBeVisible()
    await joinNetwork(page, CAFE)
    await Promise.all([server.goDown(), proxy.comeBack()])
    await expect(
      page
        .getByText(/You have not used .* on this network/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible()
    expect(keysSentTo(proxy)).toEqual([])
    expect(JSON.stringify(proxy.requests)).not.toContain(TOKEN.value)
  })
})

test.describe('plain HTTP', () => {
  async function arriveAtCafe({ app, page, server }) {
    await app.open({ https: false })
    await expect(live(page)).toBeVisible()
    await server.goDown()
    await joinNetwork(page, CAFE)
    server.requests.length = 0
    await server.comeBack()
    await expect(
      page
        .getByText(/You have not used .* on this network/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible()
  }

  test('on a strange network sends the key only after a yes, which is remembered', async ({ app, page, server }) => {
    await arriveAtCafe({ app, page, server })
    expect(keysSentTo(server)).toEqual([])
    await page.getByRole('button', { name: 'Connect', exact: true }).tap()
    await expect(live(page)).toBeVisible()
    await page.reload()
    await expect(live(page)).toBeVisible()
  })

  test('on a strange network is not agreed to by a rename or a Test', async ({ app, page, server }) => {
    await arriveAtCafe({ app, page, server })
    const form = await startEditing(page)
    await form.fill({ Name: 'Attic' })
    await form.tap('Save')
    await form.tap('Save anyway')
    await expect(header(page)).toContainText('Attic')
    await startEditing(page)
    await form.tap('Test')
    await expect(form.result()).toContainText('New network')
    expect(keysSentTo(server)).toEqual([])

    await form.tap('Use it on this network')
    await expect(form.result()).toContainText('Unraid 7.3.2')
    await form.save()
    await expect(live(page)).toBeVisible()
  })

  test('sends no key to another machine at the home address, even on the home subnet', async ({
    app,
    page,
    server,
  }) => {
    server.faults.httpStatus = 404
    await app.open({ https: false })
    await expect(
      page
        .getByText(/not an Unraid API/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible()
    expect(keysSentTo(server)).toEqual([])
  })
})
