import { test as base, expect } from './fixtures'

export { expect }

export const setCpu = (server, cpuPct) => Object.assign(server.state.metrics, { drifting: false, cpuPct })

export const test = base.extend({
  dashboard: ({ page, server }, provide) => {
    const ring = (name) => page.getByRole('img', { name })
    setCpu(server, 12)
    return provide({
      ring,
      card: (name) => page.getByRole('group', { name, exact: true }),
      reading: (name) => page.getByRole('listitem', { name, exact: true }),
      showsCpu: (percent) => expect(ring(`CPU ${percent}%`)).toBeVisible(),
      showsBadge: (text) => expect(page.getByText(text, { exact: true })).toBeVisible({ timeout: 45_000 }),
      refresh: () => page.getByRole('button', { name: 'Refresh' }).tap(),
    })
  },
})
