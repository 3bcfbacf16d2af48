import { keystrokesBetween } from './keys'

/** The code of every key of a composing keyboard. */
const COMPOSING_KEY_CODE = 229
/** In an empty field, a soft keyboard finds nothing to delete and reports no Backspace. */
const FILLER = ' '.repeat(64)

/**
 * xterm.js holds back what a keyboard is composing, and may then send it twice. So it is shown real keys only, and
 * all else is read from the way its field changes: each letter goes out once, as it is typed.
 */
export function readSoftKeyboard(field: HTMLTextAreaElement, type: (text: string) => void): void {
  field.autocomplete = 'off'
  // Some keyboards correct words whatever a field asks, but none does so in an address.
  field.inputMode = 'email'

  let before = ''
  let composing = false
  const tidy = () => {
    if (composing) return
    if (field.value.length < FILLER.length / 2) field.value = before = FILLER
    if (field.selectionStart !== field.value.length) field.setSelectionRange(field.value.length, field.value.length)
  }
  const take = <Name extends keyof DocumentEventMap>(
    name: Name,
    listener?: (event: DocumentEventMap[Name]) => void,
  ) => {
    const intercept = (event: DocumentEventMap[Name]) => {
      event.stopPropagation()
      listener?.(event)
    }
    document.addEventListener(name, intercept, true)
  }

  document.addEventListener('keydown', (event) => event.keyCode === COMPOSING_KEY_CODE && event.stopPropagation(), true)
  // Capitals and spaces come this way. Kept out of the field, two spaces cannot be turned into a full stop.
  take('keypress', (event) => {
    if (event.key.length !== 1 || event.metaKey) return
    event.preventDefault()
    type(event.key)
  })
  take('compositionstart', () => (composing = true))
  take('compositionupdate')
  take('compositionend', () => (composing = false))
  take('beforeinput', (event) => {
    before = field.value
    if (/^(insertReplacementText|history)/.test(event.inputType)) event.preventDefault()
  })
  take('input', () => {
    const text = keystrokesBetween(before, field.value)
    before = field.value
    if (text) type(text)
    tidy()
  })
  // xterm.js empties the field on Enter and when it loses the focus.
  field.addEventListener('focus', tidy)
  field.addEventListener('keyup', (event) => {
    composing = event.isComposing
    tidy()
  })
  document.addEventListener('selectionchange', () => document.activeElement === field && tidy())
}
