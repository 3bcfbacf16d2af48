import { slotsOf } from '../../dev/server/resources/storage/slots'
import { OS_VERSIONS } from '../../dev/server/state'
import { expect, test } from './fixtures'

for (const apiVersion of Object.keys(OS_VERSIONS)) {
  for (const ssh of [true, false]) {
    const title = `no screen wakes a disk on API ${apiVersion}, ${ssh ? 'with' : 'without'} SSH`
    test(title, { tag: '@field' }, async ({ app, page, startServer }) => {
      test.slow()
      const server = await startServer({ apiVersion })
      const sleepers = slotsOf(server, 'Parity', 'Data', 'Unassigned')
      sleepers.forEach((slot) => (slot.asleep = true))
      const button = (name) => page.getByRole('button', { name })
      const loaded = () => expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0)
      const openRow = (name) => page.getByRole('group', { name, exact: true }).getByRole('button').first().tap()
      const refreshTab = async (name) => {
        await app.tab(name)
        await loaded()
        await button(/^Refresh$/).tap()
        await expect(button(/^Refresh$/)).not.toHaveAttribute('aria-busy', 'true')
      }
      // A browser has no pull to refresh. A return from the background reads a page's stale data again too.
      const visit = async (link, heading) => {
        await button(link).tap()
        await expect(page.getByRole('dialog')).toHaveCount(0)
        await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible()
        await loaded()
        await app.toBackground()
        await app.toForeground()
        await loaded()
        await button(/^(Back|Close)$/).tap()
      }

      await app.open({ server, ssh })
      for (const tab of ['Dashboard', 'VMs', 'Docker']) await refreshTab(tab)
      await openRow('homeassistant')
      await visit(/^Logs$/, 'homeassistant')
      await button(/^Close$/).tap()

      await refreshTab('Storage')
      await openRow('disk1')
      await expect(page.getByRole('dialog')).toContainText(ssh ? 'Pending sectors' : 'Needs SSH')
      await button(/^Close$/).tap()
      await visit(/^History$/, 'Parity history')

      await refreshTab('More')
      for (const name of ['Notifications', 'Shares', 'System log', 'Array and power', 'Settings', 'Terminal']) {
        await visit(new RegExp(`^${name}`), name)
      }
      await refreshTab('Dashboard')

      expect(server.state.diskWakeUps).toBe(0)
      expect(sleepers.filter((slot) => !slot.asleep)).toEqual([])
      expect(server.commands.length > 0).toBe(ssh)
    })
  }
}
