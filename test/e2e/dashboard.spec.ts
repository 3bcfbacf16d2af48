import { expect, test } from './fixtures'

test('a saved server goes live', async ({ app, page }) => {
  await app.open({ ssh: true })
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
})
