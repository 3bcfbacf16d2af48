import { TEST_LOGIN } from '../../dev/testLogin'
import { expect, test } from './fixtures'
import { guestNamed, openList, vmCard } from './vmScreens'

test('each VM shows its system, state and figures, from one command', async ({ page, app, server }) => {
  await openList(app)
  const windows = vmCard(page, 'Windows 11')
  await expect(windows).toContainText('4 vCPUs · 8 GiB RAM')
  await expect(windows.getByRole('img', { name: 'Windows' })).toBeVisible()
  await expect(windows.getByRole('button')).toHaveText(['Stop', 'Pause', 'Force Stop', 'VNC'])
  await expect(vmCard(page, 'OPNsense')).toContainText('1 vCPU · 1.5 GiB RAM')
  await expect(vmCard(page, 'macOS Sonoma').getByRole('img', { name: 'macOS' })).toBeVisible()
  await expect(vmCard(page, 'Ubuntu').getByRole('button')).toHaveText(['Start'])
  expect(server.commands.filter((command) => command.includes('virsh'))).toEqual([
    expect.not.stringContaining('security-info'),
  ])
  await app.shot('vms')
})

test('Pause hides VNC, and Resume brings it back', { tag: '@accept-07' }, async ({ page, app, server }) => {
  await openList(app)
  const card = vmCard(page, 'Home Assistant')
  await expect(card.button('VNC')).toBeVisible()
  await card.button('Pause').tap()
  await expect(card).toContainText('Paused')
  await expect(card.getByRole('button')).toHaveText(['Resume', 'Force Stop'])
  expect(guestNamed(server, 'Home Assistant').state).toBe('PAUSED')

  await card.button('Resume').tap()
  await expect(card).toContainText('Running')
  await expect(card.button('VNC')).toBeVisible()
  expect(guestNamed(server, 'Home Assistant').state).toBe('RUNNING')
})

test('a guest that needs 30 s to shut down suffers no power cut', async ({ page, app, server }) => {
  expect(guestNamed(server, 'Windows 11').shutdownMs).toBe(30_000)
  await openList(app)
  const card = vmCard(page, 'Windows 11')
  await card.button('Stop').tap()
  await expect(card.getByRole('button')).toHaveText(['Force Stop', 'VNC'])
  // Past the API's 10 s, and past the 15 s after which any other action counts as refused.
  await server.wait(17_000)
  await expect(card).toContainText('Shutting down…')
  await expect(card.button('Start')).toBeVisible({ timeout: 40_000 })
  await expect(card).toContainText('Stopped')
  expect(server.state.vmPowerCuts).toBe(0)
})

test('a guest that ignores Stop can be left running, or forced after a question', async ({ page, app, server }) => {
  guestNamed(server, 'Home Assistant').shutdownMs = Infinity
  await page.clock.install()
  await openList(app)
  const card = vmCard(page, 'Home Assistant')
  await card.button('Stop').tap()
  await expect(card.getByRole('button')).toHaveText(['Force Stop', 'VNC'])
  await page.clock.fastForward('01:01')
  await expect(card.button('Stop waiting for')).toBeEnabled()
  await app.shot('vms-shutting-down')
  await card.button('Stop waiting for').tap()
  await card.button('Stop').tap()
  await expect(card.getByRole('button')).toHaveText(['Force Stop', 'VNC'])

  const answer = (name) => page.getByRole('alertdialog').getByRole('button', { name }).tap()
  await card.button('Force Stop').tap()
  await answer('Cancel')
  await card.button('Force Stop').tap()
  expect(server.state.vmPowerCuts).toBe(0)
  await answer('Force Stop')
  await expect(card.getByRole('button')).toHaveText(['Start'])
  expect(server.state.vmPowerCuts).toBe(1)
})

test('without SSH, Stop sends nothing and offers both ways', async ({ page, app, server }) => {
  await openList(app, {})
  const card = vmCard(page, 'Home Assistant')
  await expect(page.getByRole('button', { name: 'Needs SSH' })).toHaveCount(1)
  await expect(card).not.toContainText('vCPU')
  await card.button('Stop').tap()
  const sheet = page.getByRole('dialog', { name: 'Stop Home Assistant' })
  await expect(sheet.getByRole('button', { name: 'Set up SSH' })).toBeVisible()
  await app.shot('vms-stop-without-ssh')
  expect(server.requests.filter(({ query }) => query.startsWith('mutation'))).toEqual([])
  await sheet.getByRole('button', { name: 'Stop, then cut power after 10 s' }).tap()
  await expect(card).toContainText('Stopped')
})

test('the rarer states offer only what works from them', async ({ page, app, server }) => {
  const cases = [
    ['IDLE', 'Running', ['Stop', 'Pause', 'Force Stop', 'VNC']],
    ['SHUTDOWN', 'Shutting down…', ['Force Stop', 'VNC']],
    ['CRASHED', 'Crashed', ['Force Stop']],
    ['NOSTATE', 'Unknown', []],
    ['PMSUSPENDED', 'Asleep', ['Resume', 'Force Stop']],
  ]
  const { guests } = server.state.vms
  cases.forEach(([state], at) => (guests[at].state = state))
  guests[1].name = 'A <b>very</b> long name & then some more for a home automation machine'
  await page.setViewportSize({ width: 320, height: 844 })
  await page.emulateMedia({ colorScheme: 'dark' })
  await openList(app)
  for (const [at, [, label, buttons]] of cases.entries()) {
    await expect(vmCard(page, guests[at].name)).toContainText(new RegExp(`${label}.*RAM`))
    await expect(vmCard(page, guests[at].name).getByRole('button')).toHaveText(buttons)
  }
  await app.shot('vms-states')
  await vmCard(page, guests[4].name).button('Resume').tap()
  await expect.poll(() => guests[4].state).toBe('RUNNING')
})

test('a VM service that is off is calm, and the other tabs work', { tag: '@field' }, async ({ page, app, server }) => {
  server.state.vms.enabled = false
  await openList(app)
  await expect(page.getByRole('heading', { name: 'VM service is off' })).toBeVisible()
  await expect(page.getByRole('alert')).toHaveCount(0)
  await app.shot('vms-off')
  await app.tab('Docker')
  await expect(page.getByRole('group', { name: 'homeassistant', exact: true })).toBeVisible()

  Object.assign(server.state.vms, { enabled: true, guests: [] })
  await app.tab('VMs')
  await expect(page.getByRole('heading', { name: 'No VMs' })).toBeVisible()
})

test('the list works while SSH does not, and Stop never falls back on the API', async ({ page, app, server }) => {
  await server.switchSsh(false)
  await openList(app)
  await expect(page.getByText('Could not read vCPUs and RAM')).toBeVisible()
  await vmCard(page, 'Ubuntu').button('Start').tap()
  await vmCard(page, 'Ubuntu').button('Stop').tap()
  await expect(page.getByText(/^Ubuntu: /)).toBeVisible()
  await app.shot('vms-ssh-down')
  await expect(vmCard(page, 'Ubuntu').button('Stop')).toBeEnabled()
  expect(server.requests.filter(({ query }) => query.includes('stop('))).toEqual([])
})

test('a refusal reverts the row, and offline every action is off', async ({ page, app, server }) => {
  await openList(app, { ssh: true, key: TEST_LOGIN.viewerKey })
  const card = vmCard(page, 'Home Assistant')
  await expect(card).toContainText('2 vCPUs')
  await card.button('Pause').tap()
  await expect(page.getByText('Home Assistant: The API key lacks the permission VMS: UPDATE_ANY.')).toBeVisible()
  await expect(card).toContainText('Running')

  await server.goDown()
  await expect(card.getByRole('button', { disabled: true })).toHaveCount(4)
  await expect(card).toContainText('2 vCPUs')
  await app.shot('vms-offline')
})
