import { VNC_PASSWORD } from '../../dev/server/resources/vms'
import { turnOff, vncPortOf } from '../../dev/server/resources/vms/guest'
import { joinNetwork } from '../support/network'
import { expect, test } from './fixtures'
import { guestNamed, openViewer, vmCard } from './vmScreens'

const heading = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible()
const keysHolding = (page, value) =>
  page.evaluate((text) => Object.keys(localStorage).filter((key) => localStorage[key].includes(text)), value)

test('a wrong password asks again, and a right one is saved only if asked', async ({ page, app, server }) => {
  const guest = guestNamed(server, 'Windows 11')
  guest.screen.password = 'pä55word and more'
  const viewer = await openViewer(page, app, guest.name)
  await viewer.enterPassword('not-this')
  await expect(page.getByText('Wrong password. Try again.')).toBeVisible()
  await app.shot('vnc-password')
  await viewer.enterPassword(` ${guest.screen.password}`)
  await expect(page.getByText('It starts or ends with a space.')).toBeVisible()
  await viewer.enterPassword(guest.screen.password)
  await viewer.connected()
  await expect.poll(viewer.colorCount).toBeGreaterThan(50)
  await viewer.button('Close').tap()
  await expect.poll(() => guest.screen.connections).toBe(0)
  expect(await keysHolding(page, '55word')).toEqual([])

  await vmCard(page, guest.name).button('VNC').tap()
  await viewer.enterPassword(guest.screen.password, { save: true })
  await expect.poll(() => keysHolding(page, '55word')).toEqual([expect.stringMatching(`secret.*${guest.id}$`)])

  await page.reload()
  await app.tab('VMs')
  await vmCard(page, guest.name).button('VNC').tap()
  await viewer.connected()

  guest.screen.password = 'changed'
  guest.screen.drop()
  await viewer.button('Reconnect').tap()
  await expect(page.getByText('The saved password no longer works.')).toBeVisible()
})

test('in the background the connection rests, and a half-typed password stays', async ({ page, app, server }) => {
  const { screen } = guestNamed(server, 'Windows 11')
  const viewer = await openViewer(page, app, 'Windows 11')
  await page.getByLabel('Password', { exact: true }).fill(VNC_PASSWORD)
  await app.toBackground()
  await app.toForeground()
  await viewer.button('Connect').tap()
  await viewer.connected()

  await app.toBackground()
  await expect.poll(() => screen.connections).toBe(0)
  const before = screen.updatesSent
  await app.toForeground()
  await expect.poll(() => screen.updatesSent).toBeGreaterThan(before)
})

test('a drop and a stop each say so, and a restart is followed to its new port', async ({ page, app, server }) => {
  const guest = guestNamed(server, 'Home Assistant')
  const viewer = await openViewer(page, app, guest.name)
  await viewer.connected()
  guest.screen.drop()
  await heading(page, 'Connection lost')
  await app.shot('vnc-lost')
  await viewer.button('Reconnect').tap()
  await viewer.connected()

  turnOff(server, guest)
  await heading(page, 'The VM has stopped')
  guest.state = 'RUNNING'
  await viewer.connected()

  await server.goDown()
  await heading(page, 'Connection lost')
  await expect(page.getByText(/^Offline/).first()).toBeAttached()
  await server.comeBack()
  await viewer.connected()
})

for (const [name, message] of [
  ['Ubuntu', 'This VM uses SPICE'],
  ['macOS Sonoma', 'This VM has no virtual screen'],
]) {
  test(message, async ({ page, app, server }) => {
    guestNamed(server, name).state = 'RUNNING'
    await page.setViewportSize({ width: 320, height: 640 })
    const viewer = await openViewer(page, app, name)
    await heading(page, message)
    await app.shot(`vnc-${guestNamed(server, name).graphics}`)
    await viewer.button('Back to VMs').tap()
    await expect(vmCard(page, name)).toBeVisible()
  })
}

test('without SSH it asks first, and for the port', async ({ page, app, server }) => {
  const guest = guestNamed(server, 'Home Assistant')
  const viewer = await openViewer(page, app, guest.name, {})
  const tryPort = async (text) => {
    await page.getByLabel('VNC port').fill(text)
    await viewer.button('Connect').tap()
  }
  await tryPort('70000')
  await expect(page.getByText('A port is a number from 1 to 65535.')).toBeVisible()
  await app.shot('vnc-direct')
  await tryPort(String(server.ports.ssh))
  await expect(page.getByText('What that port sends is not VNC')).toBeVisible()
  await viewer.button('Retry').tap()
  await tryPort(` VNC:${await vncPortOf(server, guest)} `)
  await viewer.connected()
})

test('where forwarding is refused it asks first, and again on another network', async ({ page, app, server }) => {
  server.state.ssh.allowForwarding = false
  const guest = guestNamed(server, 'Home Assistant')
  const viewer = await openViewer(page, app, guest.name)
  const question = page.getByRole('dialog', { name: 'Connect directly?' })
  await expect(question).toContainText(`127.0.0.1:${await vncPortOf(server, guest)}`)
  expect(guest.screen.connections).toBe(0)
  await viewer.button('Connect').tap()
  await viewer.connected()

  await app.toBackground()
  await joinNetwork(page, 'cellular')
  await app.toForeground()
  await expect(question).toBeVisible()
  await expect.poll(() => guest.screen.connections).toBe(0)
})
