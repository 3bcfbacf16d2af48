import { findContainer } from '../../dev/server/resources/docker/model'
import { test as base, expect } from './fixtures'

export { expect }

function dockerIn(page, app) {
  const row = (name) => page.getByRole('group', { name, exact: true })
  const button = (name, within = page) => within.getByRole('button', { name, exact: true })
  return {
    row,
    button,
    search: (text) => page.getByRole('searchbox', { name: 'Search containers' }).fill(text),
    confirm: (name) => button(name, page.getByRole('alertdialog')).tap(),
    expectState: (name, state) => expect(row(name).getByText(state, { exact: true })).toBeVisible(),
    async open(options) {
      const records = await app.open(options)
      await app.tab('Docker')
      await expect(button('Stop All')).toBeEnabled()
      return records
    },
    async detail(name) {
      await row(name).getByText(name, { exact: true }).first().tap()
      return page.getByRole('dialog', { name })
    },
    /** The containers that are drawn, from the top. A recycled row keeps its place in the document. */
    order: () =>
      page
        .getByRole('group')
        .filter({ has: page.getByText(/^(Running|Exited|Paused)$/) })
        .evaluateAll((rows) =>
          rows.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map((row) => row.ariaLabel),
        ),
  }
}

export const test = base.extend({
  // High enough to draw every row of a usual server.
  viewport: { width: 390, height: 1800 },
  docker: ({ page, app, server }, provide) => {
    server.state.docker.drifting = false
    return provide({
      ...dockerIn(page, app),
      fake: (name) => findContainer(server, name),
      /** Such as "start plex", in the order sent. */
      sent: () =>
        server.requests.flatMap(({ query, variables }) => {
          const verb = /changed: (\w+)/.exec(query)?.[1]
          return verb ? `${verb} ${findContainer(server, variables.id).name}` : []
        }),
    })
  },
})
