import { slotsOf } from '../../dev/server/resources/storage/slots'
import { OS_VERSIONS } from '../../dev/server/state'
import { expect } from './fixtures'
import { test } from './tour'

for (const apiVersion of Object.keys(OS_VERSIONS)) {
  test.describe(`on API ${apiVersion}`, { tag: '@field' }, () => {
    test.use({ serverOptions: { apiVersion } })

    for (const ssh of [true, false]) {
      test(`no screen wakes a disk, ${ssh ? 'with' : 'without'} SSH`, async ({ phone, page, server, tour }) => {
        const sleepers = slotsOf(server, 'Parity', 'Data', 'Unassigned')
        sleepers.forEach((slot) => (slot.asleep = true))
        const refresh = page.getByRole('button', { name: 'Refresh', exact: true })

        async function readAgain() {
          if (await refresh.isVisible()) {
            await refresh.tap()
            await expect(refresh).not.toHaveAttribute('aria-busy', 'true')
          } else if (await page.getByRole('button', { name: 'Back', exact: true }).isVisible()) {
            // A browser has no pull to refresh. A return from the background reads a page's data again too.
            await phone.toBackground()
            await phone.toForeground()
          }
        }

        await phone.open({ ssh })
        await tour({
          ssh,
          async atStop() {
            await readAgain()
            expect(sleepers.filter((slot) => !slot.asleep)).toEqual([])
          },
        })
        expect(server.state.diskWakeUps).toBe(0)
        expect(server.commands.length > 0).toBe(ssh)
      })
    }
  })
}
