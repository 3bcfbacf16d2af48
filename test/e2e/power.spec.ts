import { beginRun } from '../../dev/server/resources/storage/parity'
import { TEST_LOGIN } from '../../dev/testLogin'
import { expect, test } from './fixtures'

const PASSPHRASE = ` correct "horse" & $battery+ `

const button = (scope, name) => scope.getByRole('button', { name, exact: true })
const card = (page, name) => page.getByRole('group', { name, exact: true })
const question = (page) => page.getByRole('alertdialog')

async function openPower({ app, page }, options) {
  await app.open(options)
  await app.tab('More')
  await page.getByRole('button', { name: 'Array and power' }).tap()
}

async function tapAndConfirm(page, name) {
  await button(page, name).tap()
  await button(question(page), name).tap()
}

async function unlockWith(page, passphrase) {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase)
  await button(page.getByRole('dialog'), 'Start').tap()
}

test.describe('array and power', { tag: '@daily-power' }, () => {
  test('stops the array after saying what that interrupts, and starts it again', async ({ app, page, server }) => {
    await openPower({ app, page })
    await expect(button(page, 'Reboot')).toBeDisabled()
    await expect(button(page, 'Needs SSH')).toHaveCount(1)
    await app.shot('power-no-ssh')
    await button(page, 'Stop array').tap()
    await expect(question(page)).toContainText(/containers will stop.*VMs? will stop.*shares will go offline/s)
    await button(question(page), 'Stop array').tap()
    await expect(card(page, 'Array')).toContainText('Stopped')
    expect(server.state.arrayStarted).toBe(false)

    await tapAndConfirm(page, 'Start array')
    await expect(button(page, 'Stop array')).toBeEnabled()
    expect(server.state.arrayStarted).toBe(true)
  })

  test('a stop that outlasts the request is followed to its end, and sent once', async ({ app, page, server }) => {
    server.state.power.changeMs = 600_000
    await page.clock.install()
    await openPower({ app, page })
    await tapAndConfirm(page, 'Stop array')
    await expect.poll(() => server.state.power.change).toBe('Stopping')
    await page.clock.fastForward(16_000)
    await expect(card(page, 'Array')).toContainText('Unmounting disks…')

    await app.toBackground()
    server.state.power.change = undefined
    server.state.arrayStarted = false
    await app.toForeground()
    await expect(button(page, 'Start array')).toBeEnabled()
    await expect(page.getByText('Array:')).toHaveCount(0)
    expect(server.requests.filter(({ query }) => query.includes('setState'))).toHaveLength(1)
  })

  test('a read-only key is told which permission it lacks', async ({ app, page, server }) => {
    await openPower({ app, page }, { key: TEST_LOGIN.viewerKey })
    await tapAndConfirm(page, 'Stop array')
    await expect(page.getByText('Array: The API key lacks the permission ARRAY: UPDATE_ANY.')).toBeVisible()
    expect(server.state.arrayStarted).toBe(true)
  })

  for (const [apiVersion, ssh] of [
    ['4.34.0', true],
    ['4.37.2', false],
  ]) {
    test(`unlocks an encrypted array on API ${apiVersion}, and keeps no passphrase`, async ({
      app,
      page,
      startServer,
    }) => {
      const server = await startServer({ apiVersion })
      server.state.arrayStarted = false
      server.state.power.passphrase = PASSPHRASE
      await openPower({ app, page }, { server, ssh })
      await button(page, 'Start array').tap()
      await unlockWith(page, 'it’s')
      await expect(page.getByText('Unraid takes only plain ASCII here')).toBeVisible()
      await app.shot('power-passphrase')
      await unlockWith(page, PASSPHRASE)
      await expect(button(page, 'Stop array')).toBeEnabled()

      const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))
      for (const trace of ['horse', btoa(PASSPHRASE).slice(0, 16)]) {
        expect(stored + server.commands.join()).not.toContain(trace)
      }
    })
  }

  test('a wrong passphrase is named', async ({ app, page, server }) => {
    server.state.arrayStarted = false
    server.state.power.passphrase = PASSPHRASE
    await openPower({ app, page }, { ssh: true, settings: { pollSeconds: 2 } })
    await button(page, 'Start array').tap()
    await unlockWith(page, 'something else')
    await expect(page.getByText('The last passphrase or key file was wrong.')).toBeVisible()
    await expect(page.getByText('Array: It did not start. Check the passphrase.')).toBeVisible({ timeout: 30_000 })
    await expect(button(page, 'Start array')).toBeEnabled()
  })

  test('runs the mover, which holds off a stop until it ends', async ({ app, page, server }) => {
    await openPower({ app, page }, { ssh: true, settings: { pollSeconds: 2 } })
    await expect(button(page, 'Run mover')).toBeEnabled()
    await app.shot('power')
    await tapAndConfirm(page, 'Run mover')
    await expect(card(page, 'Mover')).toContainText('Running')
    await expect(button(page, 'Stop array')).toBeDisabled()
    server.state.power.moverRunning = false
    await expect(button(page, 'Stop array')).toBeEnabled()
  })

  test('reboots as the GUI does, and follows the server until it is back', async ({ app, page, server }) => {
    beginRun(server, { percent: 30 })
    await openPower({ app, page }, { ssh: true, settings: { pollSeconds: 2 } })
    await expect(card(page, 'Array')).toContainText('A parity check is running.')
    await button(page, 'Reboot').tap()
    await expect(question(page)).toContainText('The parity check will be canceled')
    await app.shot('power-reboot')
    await button(question(page), 'Reboot').tap()
    await expect(card(page, 'Power')).toContainText('Rebooting…')
    await expect(page.getByText('Tower is back')).toBeVisible({ timeout: 40_000 })
    expect(server.commands.filter((command) => command.endsWith('/sbin/reboot -n'))).toHaveLength(1)
  })

  test('shuts down only after a yes', async ({ app, page, server }) => {
    await openPower({ app, page }, { ssh: true })
    await button(page, 'Shut down').tap()
    await button(question(page), 'Cancel').tap()
    await tapAndConfirm(page, 'Shut down')
    await expect.poll(() => server.poweredOn).toBe(false)
    await expect(button(page, 'Shut down')).toBeDisabled()
    expect(server.commands.filter((command) => command.endsWith('/sbin/poweroff -n'))).toHaveLength(1)
  })
})
