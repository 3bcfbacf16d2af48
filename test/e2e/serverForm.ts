import { expect } from '@playwright/test'
import { TEST_LOGIN } from '../../dev/testLogin'

export const urlOf = (server, scheme = 'http') => `${scheme}://${server.host}:${server.ports[scheme]}`

export const keysSentTo = (server) => server.requests.filter(({ key }) => key).map(({ key }) => key)

export const everythingStored = (page) => page.evaluate(() => Object.entries(localStorage))

/** The open Add or Edit sheet. */
export function formIn(page) {
  const sheet = page.getByRole('dialog', { name: /^(Add|Edit) server$/ })
  const field = (label) => sheet.getByLabel(label, { exact: true })
  const tap = (name) => page.getByRole('button', { name, exact: true }).tap()
  return {
    sheet,
    field,
    tap,
    result: (place = 'Home') => sheet.getByRole('group', { name: `${place} result` }),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value)
    },
    async save() {
      await tap('Save')
      await expect(page.getByLabel('API key')).toHaveCount(0)
    },
  }
}

/** From a fresh install to the Add sheet, with a good key and these values in it. */
export async function startAdding({ app, page }, values) {
  await app.open({ servers: [] })
  await page.getByRole('button', { name: /^Add/ }).tap()
  const form = formIn(page)
  await form.fill({ 'API key': TEST_LOGIN.adminKey, ...values })
  return form
}

/** From any tab to the active server's Edit sheet. */
export async function startEditing(page) {
  await page.getByRole('button', { name: /^Switch server/ }).tap()
  await page.getByRole('button', { name: 'Edit server' }).tap()
  return formIn(page)
}

/** From the server list to a live Dashboard. */
export async function goLive(page, name = 'Tower') {
  await page.getByRole('group', { name }).getByRole('button').first().tap()
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
}
