import { secretName } from '@/lib/secrets'
import { KEYCHAIN_PREFIX } from '../../dev/standIns/secureStore'
import { TEST_LOGIN } from '../../dev/testLogin'
import { expect, test } from './fixtures'
import { addressOf } from './savedData'
import { everythingStored, formIn, goLive, keysSentTo, startAdding, startEditing, urlOf } from './serverForm'

const { adminKey, sshUser, sshPassword } = TEST_LOGIN
const WRONG_KEY = 'bad0'.repeat(16)

test(
  'Test shows the OS version, and Save adds an online card',
  { tag: '@accept-02' },
  async ({ app, page, server }) => {
    const form = await startAdding({ app, page }, { Host: server.host, Port: `${server.ports.https}` })
    await expect(form.field('Use HTTPS')).toBeChecked()
    await app.shot('form-add')
    await form.tap('Test')
    await expect(form.result()).toContainText(server.certificateFingerprint())
    await expect(form.result()).toBeInViewport({ ratio: 1 })
    expect(server.requests).toEqual([])
    await app.shot('form-certificate')
    await form.tap('Trust this certificate')
    await expect(form.result()).toContainText('Unraid 7.3.2')
    await form.save()
    await expect(page.getByRole('group', { name: 'Tower' })).toContainText('Online')

    const stored = await everythingStored(page)
    for (const secret of [adminKey, server.certificateFingerprint()]) {
      const holders = stored.filter((entry) => entry.join().includes(secret)).map(([key]) => key)
      expect(holders).toEqual([expect.stringContaining(KEYCHAIN_PREFIX)])
    }
  },
)

test('a wrong key fails Test and Save, and nothing is saved', { tag: '@accept-03' }, async ({ app, page, server }) => {
  const form = await startAdding({ app, page }, { Name: 'Attic', Host: urlOf(server), 'API key': WRONG_KEY })
  const before = await everythingStored(page)
  await form.tap('Test')
  await expect(form.result()).toContainText('Auth failed')
  await form.fill({ 'API key': `${WRONG_KEY}0` })
  await expect(form.result()).toBeHidden()
  await form.tap('Save')
  await expect(form.result()).toContainText('Auth failed')
  await form.tap('Cancel')
  await form.tap('Discard')
  await expect(page.getByText('No servers yet')).toBeVisible()
  expect(await everythingStored(page)).toEqual(before)
})

test('a host with a port, or a whole URL, is split into its fields', { tag: '@field' }, async ({ app, page }) => {
  const form = await startAdding({ app, page })
  const expectAddress = async (host, port, checked) => {
    await expect(form.field('Host')).toHaveValue(host)
    await expect(form.field('Port')).toHaveValue(port)
    await expect(form.field('Use HTTPS')).toBeChecked({ checked })
    await expect(form.sheet.getByText('Plain HTTP is not encrypted')).toBeVisible({ visible: !checked })
  }
  await form.field('Host').pressSequentially('tower.example:8443')
  await form.field('Name').tap()
  await expectAddress('tower.example', '8443', true)
  await form.fill({ Host: ' HTTP://Tower.Example/Main ' })
  await expectAddress('tower.example', '80', false)
  await form.field('Use HTTPS').tap()
  await expectAddress('tower.example', '443', true)
})

test('bad input gets a message under its field, and stays as typed', async ({ app, page, server }) => {
  const typed = { Name: 'n'.repeat(41), Host: '127.0.0', Port: '70000', 'API key': 'k€y', 'SSH port': 'ssh' }
  const form = await startAdding({ app, page }, typed)
  await form.tap('Save')
  await expect(form.sheet.getByRole('alert')).toHaveText([
    /at most 40/,
    /four numbers/,
    /1 to 65535/,
    /letters and digits/,
    /1 to 65535/,
  ])
  for (const [label, value] of Object.entries(typed)) await expect(form.field(label)).toHaveValue(value)
  await app.shot('form-errors')

  const wrappedKey = ` ${adminKey.slice(0, 40)}\n${adminKey.slice(40)}\n`
  await form.fill({ Name: ' Attic ', Host: urlOf(server), 'API key': wrappedKey, 'SSH port': '' })
  await expect(form.sheet.getByRole('alert')).toHaveCount(0)
  await form.save()
  await goLive(page, 'Attic')
})

test('Cancel asks before it discards, and only then', async ({ app, page }) => {
  await app.open()
  const form = await startEditing(page)
  await form.tap('Cancel')
  await startEditing(page)
  await form.fill({ Name: 'Attic' })
  await form.tap('Cancel')
  await form.tap('Keep editing')
  await expect(form.field('Name')).toHaveValue('Attic')
  await form.tap('Cancel')
  await form.tap('Discard')
  await expect(page.getByRole('button', { name: /^Switch server/ })).toContainText('Tower')
})

test('a server that is down can be renamed knowingly, and keeps its secrets', async ({ app, page, server }) => {
  await app.open({ ssh: true })
  const secrets = async () => (await everythingStored(page)).filter(([key]) => key.includes('secret.')).sort()
  const before = await secrets()
  await server.goDown()
  const form = await startEditing(page)
  await form.fill({ Name: 'Attic' })
  await form.tap('Save')
  await expect(page.getByRole('alertdialog')).toContainText('Port refused')
  await app.shot('form-save-anyway')
  await form.tap('Save anyway')
  await expect(page.getByRole('button', { name: /^Switch server/ })).toContainText('Attic')
  expect(await secrets()).toEqual(before)
})

test('a changed address receives nothing until Save', async ({ app, page, startServer }) => {
  const other = await startServer()
  await app.open()
  const form = await startEditing(page)
  await form.fill({ Host: urlOf(other), Name: 'Attic' })
  await expect(form.field('Port')).toHaveValue(`${other.ports.http}`)
  expect(other.requests).toEqual([])
  await form.save()
  await expect.poll(() => other.openSockets).toBe(1)
  expect(other.requests[0].key).toBeUndefined()
})

test('a Save that is discarded while it waits saves nothing', async ({ app, page, server }) => {
  server.faults.hang = ['Query.info']
  const form = await startAdding({ app, page }, { Host: urlOf(server) })
  await form.tap('Save')
  await expect.poll(() => keysSentTo(server)).toContain(adminKey)
  await form.tap('Cancel')
  await form.tap('Discard')
  server.release()
  await expect.poll(() => server.openConnections('http')).toBe(0)
  await page.reload()
  await expect(page.getByText('No servers yet')).toBeVisible()
})

test('a revoked key opens Edit, and Save tries again once the server accepts it', async ({ app, page, server }) => {
  const granted = server.state.keys.get(adminKey)
  server.state.keys.delete(adminKey)
  await app.open()
  const form = formIn(page)
  await expect(form.sheet).toContainText('no longer accepts the saved API key')
  await app.shot('form-revoked')
  server.state.keys.set(adminKey, granted)
  await form.save()
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
})

test('Delete asks, then removes the server and its secrets', async ({ app, page }) => {
  const [{ id }] = await app.open({ ssh: true })
  const form = await startEditing(page)
  await form.tap('Delete')
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap()
  await expect(page.getByText('No servers yet')).toBeVisible()
  await expect(form.sheet).toBeHidden()
  await expect.poll(async () => (await everythingStored(page)).filter(([key]) => key.includes(id))).toEqual([])
})

test('Test fills in the SSH port, and sends the password only to a trusted host key', async ({ app, page, server }) => {
  const form = await startAdding({ app, page }, { Host: urlOf(server), 'SSH user': sshUser, 'SSH password': 'wrong' })
  await server.switchSsh(false)
  await form.tap('Test')
  await expect(form.result()).toContainText(/SSH is switched off on the server.*Management Access/)
  await expect(form.field('SSH port')).toHaveValue(`${server.ports.ssh}`)

  await server.switchSsh(true)
  await form.tap('Test')
  await expect(form.result()).toContainText(server.hostKeyFingerprint())
  expect(server.sshLogins).toEqual([])
  await form.tap('Review host key')
  await form.tap('Trust this key')
  await expect(form.result()).toContainText('SSH login refused')

  await form.fill({ 'SSH password': sshPassword })
  await form.tap('Test')
  await expect(form.result()).toContainText('SSH works')
  await form.save()
  await goLive(page)
  await app.tab('VMs')
  await expect.poll(() => server.commands.length).toBeGreaterThan(0)
})

test('a key made on the device logs in once its public half is on the server', async ({ app, page, server }) => {
  await app.open({ ssh: true })
  const form = await startEditing(page)
  await form.fill({ 'SSH password': '' })
  await form.tap('Create key')
  await form.tap('Copy public key')
  await expect.poll(app.clipboard).toMatch(/^ssh-ed25519 /)
  server.state.ssh.authorizedKeys.push(await app.clipboard())
  await form.tap('Test')
  await expect(form.result()).toContainText('SSH works')
  await form.save()
  expect((await everythingStored(page)).join()).not.toContain(sshPassword)
})

test('an address that was changed on another device is not agreed to by Test alone', async ({ app, page, server }) => {
  await app.open({ secrets: { [secretName.address(addressOf(server))]: undefined } })
  const form = await startEditing(page)
  await form.tap('Test')
  await expect(form.result()).toContainText('Address changed')
  expect(server.requests).toEqual([])
  await form.tap(`Use ${server.host}:${server.ports.https}`)
  await expect(form.result()).toContainText('Unraid 7.3.2')
})

test('a server can be left out of sync, and the form remembers that', async ({ app, page }) => {
  await app.open()
  const form = await startEditing(page)
  await form.tap('Remote access and sync')
  await form.field('Include in sync').tap()
  await form.save()
  await page.reload()
  await startEditing(page)
  await expect(form.field('Include in sync')).not.toBeChecked()
})
