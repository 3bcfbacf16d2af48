import { noticesIn, notify } from '../../dev/server/resources/notifications'
import { expect, test } from './fixtures'
import { swipeLeft } from './touch'

const SUBJECT = 'Disk 3 has read errors'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const row = (page, subject = SUBJECT) => page.getByRole('button', { name: subject })

async function openNotifications(app, page) {
  await app.open()
  await app.tab('More')
  await page.getByRole('button', { name: /^Notifications/ }).tap()
  await expect(button(page, 'Archive all')).toBeEnabled()
}

async function swipeTo(page, action) {
  await swipeLeft(row(page))
  await button(page, action).tap()
}

test.beforeEach(({ server }) =>
  notify(server, {
    importance: 'ALERT',
    title: 'Unraid array errors',
    subject: SUBJECT,
    description: 'ST8000VN004 (sde) has 12',
  }),
)

test('a swipe archives a notification, and a deleted one stays gone', { tag: '@accept-11' }, async ({ app, page }) => {
  await openNotifications(app, page)
  await expect(row(page)).toContainText(['Alert', 'ST8000VN004 (sde) has 12'].join(''))
  await swipeTo(page, 'Archive')
  await expect(row(page)).toBeHidden()
  await app.tab('Archived')
  await swipeTo(page, 'Delete')
  await expect(row(page)).toBeHidden()

  await page.reload()
  await app.tab('More')
  await page.getByRole('button', { name: /^Notifications/ }).tap()
  await app.tab('Archived')
  await expect(row(page, 'Backup done').first()).toBeVisible()
  await expect(row(page)).toBeHidden()
})

test('deleting an unread notice takes its archived copy too', { tag: '@field' }, async ({ app, page, server }) => {
  await openNotifications(app, page)
  await swipeTo(page, 'Delete')
  await expect(row(page)).toBeHidden()
  await app.tab('Archived')
  await expect(row(page, 'Backup done').first()).toBeVisible()
  await expect(row(page)).toBeHidden()
  expect(server.state.notifications.notices[0]).toMatchObject({ subject: SUBJECT, UNREAD: false, ARCHIVE: false })
})

test('Archive all empties Unread, and one comes back with no swipe', async ({ app, page, server }) => {
  await openNotifications(app, page)
  await button(page, 'Archive all').tap()
  await expect(page.getByText('Nothing unread')).toBeVisible()
  await app.tab('Archived')
  await row(page).tap()
  await button(page.getByRole('dialog'), 'Unarchive').tap()
  await app.tab('Unread')
  await expect(row(page)).toBeVisible()
  expect(noticesIn(server, 'UNREAD')).toHaveLength(1)
})

test('a new one is pushed to the tab and the list, and its markup is not run', async ({ app, page, server }) => {
  await app.open({ settings: { pollSeconds: 30 } })
  await app.tab('4 unread')
  await expect.poll(() => server.subscriptions).toContain('notificationAdded')
  notify(server)
  await expect(page.getByRole('tab', { name: '5 unread' })).toBeVisible()
  await page.getByRole('button', { name: /^Notifications.*5/ }).tap()
  await expect(row(page)).toBeVisible()
  const description = '<img src="data:," onerror="window.ran = true">'
  notify(server, { subject: 'From a plugin', description })
  await expect(row(page, 'From a plugin')).toContainText(description)
  expect(await page.evaluate(() => window.ran)).toBeUndefined()
})

test('a refusal keeps the row and shows the message', async ({ app, page, server }) => {
  server.faults.refuse = { 'Mutation.archiveNotification': 'EROFS: read-only file system' }
  await openNotifications(app, page)
  await swipeTo(page, 'Archive')
  await expect(page.getByRole('alert')).toHaveText(`${SUBJECT}: EROFS: read-only file system`)
  await expect(row(page)).toContainText('Alert')
})

test('offline, the list stays and nothing can be changed', async ({ app, page, server }) => {
  await openNotifications(app, page)
  await expect(row(page)).toBeVisible()
  await server.goDown()
  await expect(button(page, 'Archive all')).toBeDisabled()
  await row(page).tap()
  await expect(button(page, 'Archive')).toBeDisabled()
  await expect(button(page, 'Delete')).toBeDisabled()
})

test('10,000 are paged to the last one, with few rows mounted', async ({ app, page, server }) => {
  server.state.notifications.notices = []
  for (let serial = 1; serial <= 10_000; serial++) notify(server, { subject: `Notice ${serial}.` })
  await openNotifications(app, page)
  const rows = page.getByRole('button', { name: /^Notice \d/ })
  await rows.first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 100_000)
    expect(await row(page, 'Notice 1.').count()).toBe(1)
  }).toPass({ intervals: [50] })
  expect(await rows.count()).toBeLessThan(50)
  const limits = server.requests.map(({ variables }) => variables?.filter?.limit ?? 0)
  expect(Math.max(...limits)).toBe(200)
})
