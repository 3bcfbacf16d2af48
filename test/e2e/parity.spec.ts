import { beginRun } from '../../dev/server/resources/storage/parity'
import { expect, test } from './fixtures'

const button = (scope, name) => scope.getByRole('button', { name })

async function openCard({ app, page }, options = {}, name = 'Parity check') {
  await app.open(options)
  await app.tab('Storage')
  return page.getByRole('group', { name, exact: true })
}

test(
  'pauses a check, and a confirmed cancel shows in the history',
  { tag: '@accept-10' },
  async ({ app, page, server }) => {
    const { parity } = server.state.storage
    beginRun(server, { percent: 40, errors: 2 })
    const card = await openCard({ app, page })
    await expect(card).toContainText(/Running40(\.\d)?% · 184 MB\/s · 10 h \d+ min left\s2 errors · no corrections/)
    await app.shot('parity-running')
    await button(card, 'Pause').tap()
    await expect(card).toContainText('Paused')

    await button(card, 'Cancel').tap()
    await button(page, 'Keep it').tap()
    await button(card, 'Cancel').tap()
    await button(page, 'Confirm').tap()
    await expect(card).toContainText('Idle')
    expect(parity.commands).toEqual(['cmdCheckPause', 'cmdCheckCancel'])

    await button(card, 'History').tap()
    const runs = page.getByRole('article')
    await expect(runs).toHaveCount(parity.log.length + 1)
    await expect(runs.first()).toContainText('canceled')
    await expect(runs.filter({ hasText: '3 errors' })).toContainText(/errors18 h \d+ min · 183 MB\/s/)
    await app.shot('parity-history')
  },
)

test('starts with no history file, and corrects only when chosen', async ({ app, page, server }) => {
  const parity = Object.assign(server.state.storage.parity, { log: undefined, last: undefined })
  const card = await openCard({ app, page })
  await button(card, 'History').tap()
  await expect(page.getByText('No checks yet')).toBeVisible()
  await button(page, 'Back').tap()

  await card.getByRole('switch', { name: 'Write corrections' }).tap()
  for (const correct of [true, false]) {
    await button(card, 'Start').tap()
    await button(card, 'Cancel').tap()
    expect(parity.run.correct).toBe(correct)
    await expect(page.getByText('not found')).toHaveCount(0)
    await button(page, 'Confirm').tap()
  }
})

test('Start on a stale screen sends nothing over a paused check', { tag: '@field' }, async ({ app, page, server }) => {
  const card = await openCard({ app, page }, { settings: { pollSeconds: 30 } })
  await expect(button(card, 'Start')).toBeEnabled()
  beginRun(server, { percent: 61, paused: true })
  await button(card, 'Start').tap()
  await expect(card).toContainText('Paused')
  expect(server.requests.filter(({ query }) => query.startsWith('mutation'))).toEqual([])
})

test('a rebuild is named as such, and its Cancel says what is at stake', async ({ app, page, server }) => {
  beginRun(server, { action: 'recon D2', percent: 12 })
  const card = await openCard({ app, page }, { ssh: true }, 'Disk rebuild')
  await button(card, 'Cancel disk rebuild').tap()
  await expect(page.getByRole('alertdialog', { name: 'Cancel the disk rebuild?' })).toContainText('data may be lost')
  await app.shot('parity-rebuild')
  await button(page, 'Keep it').tap()
  await expect(card).not.toContainText(/check/i)
  await button(card, 'History').tap()
  await expect(page.getByRole('article').last()).toContainText('Parity sync')
})

test("a refused start shows the server's message", async ({ app, page, server }) => {
  server.faults.refuse = { 'ParityCheckMutations.start': 'emhttpd socket unavailable.' }
  const card = await openCard({ app, page })
  await button(card, 'Start').tap()
  await expect(page.getByText('Parity check: emhttpd socket unavailable.')).toBeVisible()
  await expect(button(card, 'Start')).toBeEnabled()
})

test.describe('on API 4.34', () => {
  test.use({ serverOptions: { apiVersion: '4.34.0' } })
  test.beforeEach(({ server }) => beginRun(server, { percent: 61, paused: true }))

  test('Resume goes on from 61%', { tag: '@field' }, async ({ app, page }) => {
    const card = await openCard({ app, page }, { ssh: true })
    await button(card, 'Resume').tap()
    await expect(card).toContainText(/Running61(\.\d)?%/)
  })

  test('without SSH the controls are off, with the reason', async ({ app, page }) => {
    const card = await openCard({ app, page })
    await expect(card).toContainText('Before API 4.35.0, Pause, Resume and Cancel are safe only over SSH.')
    await expect(button(card, 'Resume')).toBeDisabled()
    await expect(button(card, 'Cancel')).toBeDisabled()
    await app.shot('parity-old-api')
  })
})
