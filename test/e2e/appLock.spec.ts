import { expect } from './fixtures'
import { everythingStored, formIn, startEditing } from './serverForm'
import { test } from './settingsScreen'
import { guestNamed, openViewer } from './vmScreens'

/** Answers the stand-in for the biometric prompt. */
function personAt(page, isOwner) {
  const person = { isOwner, prompts: [] }
  page.on('dialog', async (dialog) => {
    await (person.isOwner ? dialog.accept() : dialog.dismiss())
    person.prompts.push(dialog.message())
  })
  return person
}

const lockIn = (page) => page.getByRole('dialog', { name: 'App lock' })

test('only the owner turns the lock on or off, and while it is on Belfry hides in the switcher', async ({
  phone,
  page,
}) => {
  const person = personAt(page, true)
  await phone.open({ servers: [] })
  await phone.openSettings()
  const [lock, html] = [phone.toggle('App lock'), page.locator('html')]
  await lock.tap()
  await expect(html).toHaveAttribute('data-hidden-in-switcher')
  person.isOwner = false
  await lock.tap()
  await expect.poll(() => person.prompts).toEqual(['Turn on the app lock', 'Turn off the app lock'])
  await expect(lock).toBeChecked()
  person.isOwner = true
  await lock.tap()
  await expect(lock).not.toBeChecked()
  await expect(html).not.toHaveAttribute('data-hidden-in-switcher')
})

test('the lock covers an open sheet, and what was typed there is kept', async ({ phone, page }) => {
  const person = personAt(page, true)
  await phone.open({ settings: { appLock: true } })
  const form = await startEditing(page)
  await form.fill({ Name: 'Half typ' })

  person.isOwner = false
  await phone.toBackground()
  await expect(lockIn(page)).toBeVisible()
  await phone.toForeground()
  await expect.poll(() => person.prompts).toEqual(['Unlock Belfry', 'Unlock Belfry'])
  await expect(page.getByRole('button')).toHaveText(['Unlock', 'Cannot unlock?'])
  await page.keyboard.type('stranger')
  await phone.shot('locked')

  person.isOwner = true
  await phone.tap('Unlock')
  await expect(form.field('Name')).toHaveValue('Half typ')
})

test('someone who cannot unlock can only start afresh', async ({ phone, page }) => {
  const person = personAt(page, false)
  await phone.open({ settings: { appLock: true } })
  await expect.poll(() => person.prompts).toHaveLength(1)
  await phone.tap('Cannot unlock?')
  await phone.shot('locked-out')
  await phone.tap('Delete all local data')
  await expect(lockIn(page)).toBeHidden()
  await expect(page.getByRole('heading', { name: 'No servers yet' })).toBeVisible()
  expect(await everythingStored(page)).toEqual([])
})

test('starting afresh does not uncover a key that was being typed', async ({ phone, page }) => {
  const person = personAt(page, true)
  await phone.open({ servers: [], settings: { appLock: true } })
  await phone.tap('Add')
  await formIn(page).fill({ 'API key': 'half-typed-key' })
  person.isOwner = false
  await phone.toBackground()
  await phone.toForeground()
  await phone.tap('Cannot unlock?')
  await phone.tap('Delete all local data')
  await expect(lockIn(page)).toBeHidden()
  await expect(page.getByRole('heading', { name: 'No servers yet' })).toBeVisible()
  await expect(page.locator('input')).toHaveCount(0)
})

test("a VM's screen is not connected behind the lock, and takes no keys there", async ({ phone, page, server }) => {
  const person = personAt(page, true)
  const { screen, name } = guestNamed(server, 'Home Assistant')
  const viewer = await openViewer(page, phone, name, { ssh: true, settings: { appLock: true } })
  await viewer.connected()
  await viewer.toggle('Keyboard').tap()

  person.isOwner = false
  await phone.toBackground()
  await expect.poll(() => screen.connections).toBe(0)
  server.commands.length = 0
  await phone.toForeground()
  await expect.poll(() => person.prompts).toHaveLength(2)
  await expect.poll(() => server.openSockets).toBe(1)
  await page.keyboard.type('stranger')
  expect([screen.connections, server.commands.filter((command) => command.includes('--domain'))]).toEqual([0, []])

  const before = screen.updatesSent
  person.isOwner = true
  await phone.tap('Unlock')
  await expect.poll(() => screen.updatesSent).toBeGreaterThan(before)
  await viewer.button('Tab').tap()
  await expect.poll(() => screen.input.keys).toEqual(['Tab'])
})
