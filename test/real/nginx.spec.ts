import { TEST_LOGIN } from '../../dev/testLogin'
import { expect, test } from '../e2e/fixtures'
import { goLive, startAdding, urlOf } from '../e2e/serverForm'
import { startNginx } from './nginx'

let nginx

test.afterEach(async () => {
  await nginx?.stop()
  nginx = undefined
})

for (const keyType of ['RSA', 'ECDSA']) {
  test(`an ${keyType} certificate is pinned, and its successor receives nothing unasked`, async ({
    app,
    page,
    server,
  }) => {
    nginx = await startNginx(server.ports.http, keyType)
    const form = await startAdding({ app, page }, { Host: urlOf(nginx, 'https') })
    const trustAndSave = async () => {
      await form.tap('Test')
      await expect(form.result()).toContainText(nginx.fingerprint())
      expect(nginx.requests()).toEqual([])
      await form.tap('Trust this certificate')
      await expect(form.result()).toContainText('Unraid 7.3.2')
      await form.save()
    }
    await trustAndSave()
    await goLive(page)
    expect(nginx.requests()).toContain(`https 200 ${TEST_LOGIN.adminKey}`)

    await nginx.changeCertificate()
    await expect(
      page
        .getByText(/no longer shows the one you trusted/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible()
    await form.tap('Edit')
    await trustAndSave()
    await expect(page.getByText('Live', { exact: true })).toBeVisible()
  })
}

test('the redirect to HTTPS is offered, and the key never crosses plain HTTP', async ({ app, page, server }) => {
  nginx = await startNginx(server.ports.http, 'RSA')
  const form = await startAdding({ app, page }, { Host: urlOf(nginx) })
  await form.tap('Test')
  await expect(form.result()).toContainText(urlOf(nginx, 'https'))
  await form.tap('Use this address')
  await expect(form.result()).toContainText(nginx.fingerprint())
  expect(nginx.requests()).toEqual(['http 302 -'])
  await form.tap('Trust this certificate')
  await expect(form.result()).toContainText('Unraid 7.3.2')
  await form.save()
  await goLive(page)
  expect(nginx.requests().filter((line) => line.startsWith('http '))).toEqual(['http 302 -'])
})

test('plain HTTP sent to the HTTPS port points at the switch', async ({ app, page, server }) => {
  nginx = await startNginx(server.ports.http, 'ECDSA')
  const form = await startAdding({ app, page }, { Host: `http://${nginx.host}:${nginx.ports.https}` })
  await form.tap('Test')
  await expect(form.result()).toContainText(/HTTP 400.*Use HTTPS/)
  expect(nginx.requests().join()).not.toContain(TEST_LOGIN.adminKey)
})
