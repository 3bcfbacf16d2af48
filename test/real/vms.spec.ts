import { expect, test as base } from '../e2e/fixtures'
import { openList, viewerIn, vmCard } from '../e2e/vmScreens'
import { startLibvirt } from './libvirt'
import { startSshd } from './sshd'

/** The Unraid API cannot run here, so the fake answers for it, reading and changing the real domain. */
function backedByLibvirt({ virsh }, name) {
  return {
    name,
    id: virsh('domuuid', name),
    get state() {
      return virsh('domstate', name).replace(' ', '').toUpperCase()
    },
    set state(next) {
      virsh(
        { PAUSED: 'suspend', SHUTOFF: 'destroy', RUNNING: this.state === 'PAUSED' ? 'resume' : 'start' }[next],
        name,
      )
    },
  }
}

const test = base.extend({
  keymap: [undefined, { option: true }],
  libvirt: async ({ keymap }, provide) => {
    const libvirt = await startLibvirt({ keymap })
    await provide(libvirt)
    await libvirt.stop()
  },
  sshd: async ({ libvirt }, provide) => {
    const sshd = await startSshd({ env: { LIBVIRT_DEFAULT_URI: libvirt.uri } })
    await provide(sshd)
    await sshd.stop()
  },
  card: async ({ page, app, server, libvirt, sshd: { port, password, hostKey } }, provide) => {
    libvirt.boot()
    server.state.vms.guests = [libvirt.name, 'spare'].map((name) => backedByLibvirt(libvirt, name))
    await openList(app, { ssh: { port, password, hostKey } })
    await provide(vmCard(page, libvirt.name))
    server.state.vms.guests = []
  },
})

async function logIn(page, card, libvirt) {
  await card.button('VNC').tap()
  const viewer = await viewerIn(page)
  await viewer.enterPassword('not-this')
  await expect(page.getByText('Wrong password. Try again.')).toBeVisible()
  await viewer.enterPassword(libvirt.password)
  await viewer.connected()
  await expect.poll(libvirt.typed).toBe('>')
  // The BIOS's text screen: grey on black.
  await expect.poll(viewer.resolution).toEqual([720, 400])
  await expect.poll(viewer.colorCount).toBeGreaterThan(1)
  await viewer.toggle('Keyboard').tap()
  await expect(page.getByLabel('Type into the VM')).toBeFocused()
  return viewer
}

const keysPressed = (trace) => [...trace.matchAll(/key qcode (\w+), down 1/g)].map(([, key]) => key).join(' ')

/** Each button press, at the pixel where QEMU had the pointer then. It scales positions to 0 to 32767. */
function clicks(trace) {
  const at = {}
  return [...trace.matchAll(/axis (\w), value (\w+)|button ([\w-]+), down 1/g)].flatMap(([, axis, value, button]) => {
    if (button) return `${button} ${at.x},${at.y}`
    at[axis] = Math.round((Number(value) * { x: 720, y: 400 }[axis]) / 32767)
    return []
  })
}

test('the figures match the domains, and the actions reach them', async ({ page, card, libvirt, server }) => {
  const state = () => libvirt.virsh('domstate', '--reason', libvirt.name)
  await expect(card).toContainText('2 vCPUs · 96 MiB RAM')
  await expect(card.getByRole('img', { name: 'Windows' })).toBeVisible()
  await expect(vmCard(page, 'spare')).toContainText('1 vCPU · 3 GiB RAM')
  await expect.poll(libvirt.typed).toBe('>')

  await card.button('Pause').tap()
  await expect.poll(state).toBe('paused (user)')
  await card.button('Resume').tap()
  await card.button('Stop').tap()
  await expect(card).toContainText('Stopped')
  expect(state()).toBe('shut off (shutdown)')
  expect(server.state.vmPowerCuts).toBe(0)
})

test('the screen is drawn after the password, and keys and clicks arrive', async ({ page, app, card, libvirt }) => {
  const viewer = await logIn(page, card, libvirt)
  await app.shot('vnc-qemu')
  for (const character of 'Pa@#') await page.keyboard.insertText(character)
  await expect.poll(libvirt.typed).toBe('>Pa@#')

  // More than QEMU's key queue holds.
  const everyCharacter = String.fromCharCode(...Array.from({ length: 95 }, (_, at) => 32 + at)).repeat(2)
  await page.evaluate((text) => navigator.clipboard.writeText(text), everyCharacter)
  await viewer.button('Type the clipboard').tap()
  await expect.poll(libvirt.typed, { timeout: 60_000 }).toBe(`>Pa@#${everyCharacter}`)

  await viewer.toggle('Super').tap()
  for (const key of ['Up', 'F12']) await viewer.button(key).tap()
  await expect.poll(() => keysPressed(libvirt.trace())).toMatch(/meta_l up f12$/)

  await viewer.tap([601, 77])
  await viewer.pinch([200, 200])
  await viewer.stroke([await viewer.drawnAt([211, 187])], undefined, { holdMs: 700 })
  await expect.poll(() => clicks(libvirt.trace())).toEqual(['left 601,77', 'right 211,187'])

  await viewer.button('Ctrl-Alt-Del').tap()
  await expect.poll(() => keysPressed(libvirt.trace())).toMatch(/ctrl alt delete$/)
  libvirt.virsh('destroy', libvirt.name)
  await expect(page.getByRole('heading', { name: 'The VM has stopped' })).toBeVisible()
})

test('a guest that goes to sleep says so, and Resume wakes it', async ({ page, card, libvirt }) => {
  const viewer = await logIn(page, card, libvirt)
  await viewer.toggle('Ctrl').tap()
  await page.keyboard.insertText('z')
  await expect(page.getByRole('heading', { name: 'The VM is asleep' })).toBeVisible()
  await viewer.button('Back to VMs').tap()
  await card.button('Resume').tap()
  await expect.poll(() => libvirt.virsh('domstate', libvirt.name)).toBe('running')
})

test.describe('with a German keymap', () => {
  test.use({ keymap: 'de' })

  test("characters take that keyboard's keys", async ({ page, card, libvirt }) => {
    await logIn(page, card, libvirt)
    await page.keyboard.insertText('@/#zÖ€')
    await expect.poll(() => keysPressed(libvirt.trace())).toBe('alt_r q shift 7 backslash y shift semicolon alt_r e')
  })
})
