import { TEST_LOGIN } from '../../dev/testLogin'
import { expect } from './fixtures'
import { test } from './terminal'

const tap = (page, name) => page.getByRole('button', { name, exact: true }).tap()
const heading = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible()

test('without SSH, the terminal leads to Edit', async ({ app, page, terminal }) => {
  await app.open()
  await terminal.visit()
  await heading(page, 'Needs SSH')
  await app.shot('terminal-needs-ssh')
  await tap(page, 'Set up SSH')
  await expect(page.getByRole('dialog', { name: 'Edit server' })).toBeVisible()
})

test('the host key is shown on first use, and pinned', async ({ app, page, server, terminal }) => {
  await app.open({ ssh: { hostKey: undefined } })
  await terminal.visit()
  await tap(page, 'Review key')
  await expect(page.getByRole('dialog')).toContainText(server.hostKeyFingerprint())
  expect(server.sshLogins).toEqual([])
  await app.shot('host-key')
  await tap(page, 'Trust this key')
  await terminal.atPrompt()

  await page.reload()
  await terminal.open()
})

test('a host key that changes stops the next login until it is trusted', async ({ app, page, server, terminal }) => {
  await app.open({ ssh: true })
  await terminal.open()
  server.swapHostKey()
  server.sshLogins.length = 0
  await tap(page, 'Reconnect')
  await expect(page.getByRole('alert')).toContainText('Your login was not sent.')
  await app.shot('terminal-host-key-changed')
  await tap(page, 'SSH host key changed')
  await expect(page.getByRole('dialog')).toContainText(server.hostKeyFingerprint())
  expect(server.sshLogins).toEqual([])
  await app.shot('host-key-changed')
  await tap(page, 'Trust the new key')
  await expect(page.getByRole('button', { name: 'Tab' })).toBeEnabled()
})

test('a refused password is tried again only when the owner says so', async ({ app, page, server, terminal }) => {
  server.state.ssh.password = 'changed on the server'
  await app.open({ ssh: true })
  await app.tab('Storage')
  await terminal.visit()
  await heading(page, 'SSH login refused')
  await tap(page, 'Fix login')
  await app.shot('login-refused')
  expect(server.sshLogins.filter(({ method }) => method !== 'none')).toHaveLength(1)

  server.state.ssh.password = TEST_LOGIN.sshPassword
  await tap(page, 'Retry')
  await terminal.atPrompt()
})

test('with SSH switched off, the terminal says where to switch it on', async ({ app, page, server, terminal }) => {
  await server.switchSsh(false)
  await app.open({ ssh: true })
  await terminal.visit()
  await expect(page.getByText(/Use SSH .* Management Access/).last()).toBeVisible()
  await app.shot('terminal-ssh-off')
  await server.switchSsh(true)
  await tap(page, 'Retry')
  await terminal.atPrompt()
})
