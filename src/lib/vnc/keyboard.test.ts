import fc from 'fast-check'
import { GuestInput } from '../../../dev/server/resources/vms/guestInput'
import { GuestKeyboard, MAX_PASTE_LENGTH } from './keyboard'
import { chordsFor, KEY } from './keys'
import { FIELD_PADDING } from '@/lib/textEdit'

function setUp() {
  const guest = new GuestInput()
  const refusals = []
  const keyboard = new GuestKeyboard({
    post: ({ keysyms }) => [true, false].forEach((down) => keysyms.forEach((keysym) => guest.key(keysym, down))),
    keymap: () => undefined,
    onState: () => undefined,
    refuse: (message) => refusals.push(message),
  })
  /** Takes the hidden field through these contents. */
  const edit = (...contents) =>
    contents.reduce(
      (before, after) => (keyboard.fieldChanged(FIELD_PADDING + before, FIELD_PADDING + after), after),
      '',
    )
  const keys = async () => (await jest.runAllTimersAsync(), guest.keys)
  return { keyboard, guest, refusals, edit, keys }
}

beforeEach(() => jest.useFakeTimers())

test('any printable ASCII arrives as it was typed, Pa@# included', async () => {
  const arrives = async (text) => {
    const { keyboard, keys } = setUp()
    keyboard.paste(text)
    expect((await keys()).join('')).toBe(text)
  }
  await fc.assert(fc.asyncProperty(fc.string({ minLength: 1 }), arrives), { examples: [['Pa@#']] })
})

test("the VM's keymap decides the modifiers", () => {
  expect(chordsFor('@/#ö', 'de').chords).toEqual([[KEY.altGr, 0x40], [KEY.shift, 0x2f], [0x23], [0xf6]])
  expect(chordsFor('1&', 'fr').chords).toEqual([[KEY.shift, 0x31], [0x26]])
})

test('a composing keyboard sends each key once', async () => {
  const { edit, keys } = setUp()
  edit('l', 'ls', 'ls', 'ls ', 'ls')
  expect(await keys()).toEqual(['l', 's', ' ', 'Backspace'])
})

test('however the last word is rewritten, the guest ends up with it', async () => {
  const word = fc.stringMatching(/^[a-c]{0,5} ?$/)
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1 }), async (words) => {
      const { edit, keys } = setUp()
      edit(...words.map((last) => `echo ${last}`))
      const line = (await keys()).reduce((text, key) => (key === 'Backspace' ? text.slice(0, -1) : text + key), '')
      expect(line).toBe(`echo ${words.at(-1)}`)
    }),
  )
})

test('typing after the hidden caret has strayed repeats no command', async () => {
  const { edit, keys } = setUp()
  edit('rm\n', 'xrm\n')
  expect(await keys()).toEqual(['r', 'm', 'Enter', 'x'])
})

test('erasing a character that was refused erases nothing in the guest', async () => {
  const { edit, keys, refusals } = setUp()
  edit('a', 'a😀', 'a')
  expect(await keys()).toEqual(['a'])
  expect(refusals).toEqual(["The VM's keyboard has no key for “😀”."])
})

test('a latched modifier joins one key, and Super twice is Super alone', async () => {
  const { keyboard, guest, edit, keys } = setUp()
  const pressed = jest.spyOn(guest, 'key')
  for (const modifier of [KEY.super, KEY.super, KEY.alt, KEY.alt, KEY.ctrl]) keyboard.toggle(modifier)
  edit('c', 'cd')
  expect(await keys()).toEqual(['Ctrl+c', 'd'])
  expect(pressed.mock.calls.slice(0, 2).flat()).toEqual([KEY.super, true, KEY.super, false])
})

test('text from a document is typed as from plain keys', async () => {
  const { keyboard, keys } = setUp()
  keyboard.paste('\ufeff“a’\u00a0\r\n')
  expect(await keys()).toEqual(['"', 'a', "'", ' ', 'Enter'])
})

test.each([
  ['rm café', 'no key for “é”'],
  ['x'.repeat(MAX_PASTE_LENGTH + 1), 'more than 2,000 characters'],
])('a clipboard that cannot be typed whole is refused (%#)', async (text, cause) => {
  const { keyboard, keys, refusals } = setUp()
  keyboard.paste(text)
  expect(await keys()).toEqual([])
  expect(refusals).toEqual([expect.stringContaining(cause)])
})

test("a long paste stays under QEMU's 100 key events a second, and can be stopped", async () => {
  const { keyboard, guest, keys } = setUp()
  keyboard.paste('x'.repeat(500))
  await jest.advanceTimersByTimeAsync(1000)
  const sent = guest.keys.length
  keyboard.reset()
  expect(sent).toBeGreaterThan(25)
  expect(sent).toBeLessThan(50)
  expect(await keys()).toHaveLength(sent)
})
