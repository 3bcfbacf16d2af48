import { expect, test } from './fixtures'

const share = (page, name) => page.getByRole('group', { name, exact: true })

async function openShares(app, page, options) {
  await app.open(options)
  await app.tab('More')
  await page.getByRole('button', { name: /^Shares/ }).tap()
}

test('shares show their free space and protection', { tag: '@daily-shares' }, async ({ app, page, server }) => {
  await openShares(app, page)
  await expect(share(page, 'media')).toContainText('11.2 TB free of 28 TB')
  await expect(share(page, 'media')).toContainText('Protected')
  await expect(share(page, 'appdata')).toContainText('Unprotected files')
  await expect(share(page, 'backups')).toContainText('Only on disk2')
  expect(server.state.diskWakeUps).toBe(0)
})

test(
  'a key that may not read shares is told which permission it lacks',
  { tag: '@daily-shares' },
  async ({ app, page, server }) => {
    const key = server.addKey(['INFO: READ_ANY'])
    await openShares(app, page, { key, settings: { pollSeconds: 30 } })
    await expect(page.getByText('The API key lacks the permission SHARE: READ_ANY.')).toBeVisible()
    server.state.keys.get(key).permissions.push('SHARE: READ_ANY')
    await page.getByRole('button', { name: 'Retry' }).tap()
    await expect(share(page, 'media')).toBeVisible()
  },
)

test('a share with a null id, or with no figures, hides no other', { tag: '@field' }, async ({ app, page, server }) => {
  server.state.shares.list.push(
    { id: null, name: 'disk1', free: 1e9, size: 4e9 },
    { id: 'cold', name: 'cold', free: 0, used: 0, size: 0 },
  )
  await openShares(app, page)
  await expect(share(page, 'disk1')).toContainText('1 TB free of 4 TB')
  await expect(share(page, 'cold')).toContainText('Free space unknown')
  await expect(share(page, 'appdata')).toBeVisible()
})
