import { TEST_LOGIN } from '../../dev/testLogin'
import { joinNetwork } from '../support/network'
import { expect, test } from './fixtures'
import { holdUntil, touch } from './touch'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const card = (page, name) => page.getByRole('group', { name, exact: true })
const header = (page) => page.getByRole('button', { name: /^Switch server/ })
const order = (page) => page.getByRole('group').evaluateAll((cards) => cards.map(({ ariaLabel }) => ariaLabel))
const stored = (page) => page.evaluate(() => ({ ...localStorage }))

async function choose(page, name, choice) {
  const menu = page.getByRole('dialog', { name })
  await holdUntil(card(page, name), menu)
  await button(menu, choice).tap()
}

test('a fresh install has no servers, and offers to add one', { tag: '@accept-01' }, async ({ page }) => {
  await page.goto('/')
  await expect(page.getByText('No servers yet')).toBeVisible()
  await expect(button(page, 'Settings')).toBeVisible()
  await button(page, 'Add').tap()
  await expect(page.getByRole('textbox', { name: 'Host', exact: true })).toBeVisible()
})

test('each card says how its server is', async ({ app, page, startServer }) => {
  const attic = await startServer({ name: 'Attic' })
  await attic.goDown()
  const lastSeenAt = new Date(Date.now() - 3.5 * 3_600_000).toISOString()
  const servers = [
    {},
    { server: attic, record: { lastSeenAt } },
    { record: { name: 'Revoked' }, key: 'f'.repeat(64) },
    { record: { name: 'Synced' }, secrets: { apiKey: undefined } },
  ]
  await app.open({ servers, active: false })
  await expect(card(page, 'Tower')).toContainText(/Online.*last seen just now/)
  await expect(card(page, 'Attic')).toContainText(/Offline.*last seen 3 h ago/)
  await expect(card(page, 'Revoked')).toContainText('Auth failed')
  await expect(card(page, 'Synced')).toContainText('Credentials needed')
})

test.describe('with three servers', () => {
  let attic, servers
  test.beforeEach(async ({ startServer }) => {
    attic = await startServer({ name: 'Attic', size: 2 })
    servers = [{}, { server: attic }, { server: await startServer({ name: 'Office' }) }]
  })

  test('the others are left alone until the switcher opens, and a switch keeps the tab', async ({ app, page }) => {
    await app.open({ servers })
    await app.tab('3 unread')
    await expect(page.getByText('Live', { exact: true })).toBeVisible()
    expect(attic.requests).toEqual([])
    await header(page).tap()
    await page.getByRole('button', { name: /^Attic.*Online/ }).tap()
    await expect(header(page)).toContainText('Attic')
    await expect(page.getByRole('tab', { name: '6 unread', selected: true })).toBeVisible()
  })

  test('Delete asks first, then leaves no record, secret or cache', async ({ app, page }) => {
    const [{ id }] = await app.open({ servers })
    const traces = async () => Object.keys(await stored(page)).filter((key) => key.includes(id))
    await expect.poll(traces).toContainEqual(expect.stringContaining('cache'))
    await header(page).tap()
    await button(page, 'All servers').tap()
    await choose(page, 'Tower', 'Delete')
    await button(page.getByRole('alertdialog'), 'Cancel').tap()
    await choose(page, 'Tower', 'Delete')
    await button(page.getByRole('alertdialog'), 'Delete').tap()
    await expect.poll(() => order(page)).toEqual(['Attic', 'Office'])
    await expect.poll(traces).toEqual([])
  })

  test('deleting the open server returns to the list', async ({ app, page }) => {
    await app.open({ servers })
    await header(page).tap()
    await button(page, 'Edit server').tap()
    await page.getByRole('button', { name: /^Delete/ }).tap()
    await button(page.getByRole('alertdialog'), 'Delete').tap()
    await expect.poll(() => order(page)).toEqual(['Attic', 'Office'])
  })

  test('a drag by the handle and Move up both reorder, and the order is kept', async ({ app, page }) => {
    await app.open({ servers, active: false })
    await expect(page.getByText('Online')).toHaveCount(3)
    const top = async (name) => (await card(page, name).boundingBox()).y
    const [first, last] = [await top('Tower'), await top('Office')]
    const finger = await touch(button(card(page, 'Tower'), 'Reorder'))
    await expect.poll(() => top('Tower')).toBeLessThan(first)
    await finger.moveBy(0, last - first + 20)
    await finger.lift()
    await expect.poll(() => order(page)).toEqual(['Attic', 'Office', 'Tower'])
    await choose(page, 'Office', 'Move up')
    await expect.poll(() => order(page)).toEqual(['Office', 'Attic', 'Tower'])
    await page.reload()
    await expect.poll(() => order(page)).toEqual(['Office', 'Attic', 'Tower'])
  })

  test('a damaged record is reported and kept, and the others open', async ({ app, page }) => {
    const [, { id }] = await app.open({ servers })
    const key = Object.keys(await stored(page)).find((each) => each.endsWith(`server.${id}`))
    await page.evaluate((damaged) => localStorage.setItem(damaged, '{"version":1,'), key)
    await page.reload()
    await expect(page.getByRole('alert')).toContainText('saved server')
    await expect(header(page)).toContainText('Online')
    expect((await stored(page))[key]).toBe('{"version":1,')
  })
})

test('the offline strip dates the data and names the cause, also after a restart', async ({ app, page, server }) => {
  const strip = page.getByRole('status').filter({ hasText: /Offline — last updated \d\d:\d\d/ })
  await app.open()
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
  await server.goDown()
  await expect(strip).toBeVisible()
  await page.reload()
  await expect(strip).toContainText('refused')
  await server.comeBack()
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
  await expect(strip).toBeHidden()
})

test('a revoked key opens Edit, and the strip leads back to it', async ({ app, page, server }) => {
  server.state.keys.delete(TEST_LOGIN.adminKey)
  await app.open()
  await button(page.getByRole('dialog'), 'Cancel').tap()
  await button(page.getByRole('alert').filter({ hasText: 'Auth failed' }), 'Edit').tap()
  await expect(page.getByRole('dialog')).toBeVisible()
})

test('plain HTTP on a new network waits for Connect', async ({ app, page }) => {
  await app.open({ https: false })
  await expect(header(page)).toContainText('Online')
  await joinNetwork(page, 'wifi 10.20.0.0/16')
  await expect(header(page)).toContainText('Approval needed')
  await button(page, 'Connect').tap()
  await expect(header(page)).toContainText('Online')
})
