// One run of the app from a fresh install. Each test goes on from where the one before it ended.
import { device } from './device'
import { fork } from 'node:child_process'
import { once } from 'node:events'
import { Platform } from 'react-native'
import { screen, within } from '@testing-library/react-native/pure'
import { TEST_LOGIN } from '../../dev/testLogin'
import { openSocketCount, WebSocketModule } from './nativeNetwork'
import { heardByPage, launch, loadEveryModule, openWindow, sayAsPage, see, tap, type, until } from './owner'

const serverProcess = fork('test/phone/serve.ts', { execArgv: ['--import', 'tsx'] })
const started = once(serverProcess, 'message')

afterAll(async () => {
  device.setAppState('background')
  serverProcess.kill()
  await until(() => expect(openSocketCount()).toBe(0))
  screen.unmount()
  device.stopTimers()
})

launch()
loadEveryModule()
const { useSessionStore } = jest.requireActual('@/stores/sessionStore')

test('a fresh install shows "No servers yet" in place of the splash screen', async () => {
  await see('No servers yet')
  expect(device.hideSplashScreen).toHaveBeenCalled()
})

test('a server is added with a pinned certificate and a key made on the phone', async () => {
  const [{ host, ports }] = await started
  await tap('Add')
  await type('Host', `https://${host}:${ports.https}`)
  await type('API key', TEST_LOGIN.adminKey)
  await type('SSH user', TEST_LOGIN.sshUser)
  await tap('Create key')
  serverProcess.send((await until(() => screen.getByText(/^ssh-ed25519 /))).props.children)
  await once(serverProcess, 'message')

  await tap('Test')
  await see('Trust this certificate')
  await tap('Trust this certificate')
  await tap('Review host key')
  await see(/^SHA256:/)
  await tap('Trust this key')
  await see('SSH works')
  await tap('Save')
  await see('Online')
  expect([...device.keychain.values()].join()).toContain(TEST_LOGIN.adminKey)
  expect([...device.rows.values()].join()).not.toContain(TEST_LOGIN.adminKey)
})

describe('with that server open', () => {
  beforeAll(() => tap(/^Tower/))
  beforeEach(async () => {
    screen.unmount()
    openWindow()
    await see('Live')
  })

  test('the Dashboard draws its chart, and sensors read by SSH', async () => {
    await see(/RPM/i)
    await see(/^Last \d+ samples/)
    await until(() => within(screen.getByLabelText(/^Load history/)).UNSAFE_getAllByType('RNSVGPath'))
    await see('CPU load')
  })

  test.each([
    [[/^Switch server/], 'All servers', 'Close'],
    [[/^Switch server/, 'Edit server', 'Remote access and sync'], 'Second address', 'Cancel'],
    [['Docker', 'homeassistant'], 'Console', 'Close'],
    [['Docker', 'Stop All'], 'Cancel', 'Cancel'],
    [['Docker', 'homeassistant', 'Logs'], /\d+ lines/, 'Back'],
    [['Storage', /^disk1/], 'Pending sectors', 'Close'],
    [['Storage', 'History'], /[KM]B\/s$|\d h \d+ min/, 'Back'],
    [['More', 'Notifications'], 'Archive all', 'Back'],
    [['More', 'Notifications', / ago/], 'Close', 'Close'],
    [['More', 'Shares'], 'appdata', 'Back'],
    [['More', 'System log'], /\d+ lines/, 'Back'],
    [['More', 'Array and power'], 'Mover', 'Back'],
    [['More', 'Settings'], 'App lock', 'Back'],
    [['More', 'Settings', 'Licences'], /MIT/, 'Back'],
  ])('%p shows %p, until the way back is taken', async (controls, words, wayBack) => {
    for (const control of controls) await tap(control)
    await see(words)
    if (Platform.OS === 'android') device.pressBack()
    else await tap(wayBack)
    await until(() => expect(screen.queryAllByText(words).length).toBe(0))
    expect(device.leaveApp).not.toHaveBeenCalled()
  })

  test('the terminal opens a shell', async () => {
    await tap('More')
    await tap('Terminal')
    await sayAsPage({ type: 'ready' }, { type: 'size', size: { cols: 50, rows: 30 } })
    await see(/50×30/)
  })

  test('VNC opens a tunnel, and asks for the password', async () => {
    await tap('VMs')
    await see('Windows 11')
    await tap('VNC Windows 11')
    await sayAsPage({ type: 'ready' })
    const { line } = await heardByPage('open')
    expect(atob((await heardByPage('bytes')).data)).toMatch(/^RFB /)
    await sayAsPage({ type: 'passwordNeeded', line })
    await see('VNC password')
  })

  test('an exported file can be picked and read again', async () => {
    for (const control of ['More', 'Settings', 'Export']) await tap(control)
    await until(() => expect(device.share).toHaveBeenCalled())
    device.pickFile.mockResolvedValueOnce({ assets: [{ uri: device.share.mock.lastCall[0] }] })
    await tap('Import')
    await see(/already/i)
  })

  test('the feed comes back when Android gives the app a new window, which it does after resuming it', async () => {
    device.setAppState('background')
    screen.unmount()
    device.setAppState('active')
    openWindow()
    expect(useSessionStore.getState().foreground).toBe(true)
    await see('Live')
  })

  test("plain HTTP goes live over Expo's fetch and React Native's WebSocket", async () => {
    const [{ host, ports }] = await started
    for (const control of [/^Switch server/, 'Edit server']) await tap(control)
    await type('Host', `http://${host}:${ports.http}`)
    await see(/^Plain HTTP is not encrypted/)
    await tap('Save')
    await until(() => expect(WebSocketModule.send.mock.calls.join()).toContain('"subscribe"'))
    await see('Live')
  })

  test("the app lock covers a new window, and Android's back then leaves the app", async () => {
    for (const control of ['More', 'Settings', 'App lock']) await tap(control)
    await until(() => screen.getByRole('switch', { name: 'App lock', checked: true }))
    device.authenticate.mockResolvedValueOnce({ success: false, error: 'user_cancel' })
    device.setAppState('background')
    screen.unmount()
    device.setAppState('active')
    openWindow()
    await until(() => expect(device.authenticate).toHaveBeenCalledTimes(2))
    await see('Belfry is locked')
    device.pressBack()
    expect(device.leaveApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0)
    await tap('Unlock')
    await see('Live')
  })
})
