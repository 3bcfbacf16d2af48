const UNSHIFTED = "`1234567890-=[]\\;',./"
const SHIFTED = '~!@#$%^&*()_+{}|:"<>?'

const MODIFIERS: Record<number, string> = { 0xffe3: 'Ctrl', 0xffe9: 'Alt', 0xffeb: 'Super', 0xffe1: 'Shift' }
const NAMES: Record<number, string> = {
  0xff08: 'Backspace',
  0xff09: 'Tab',
  0xff0d: 'Enter',
  0xff1b: 'Esc',
  0xffff: 'Del',
  ...Object.fromEntries('Home Left Up Right Down PgUp PgDn End'.split(' ').map((name, at) => [0xff50 + at, name])),
  ...Object.fromEntries(Array.from({ length: 12 }, (_, at) => [0xffbe + at, `F${at + 1}`])),
}
const BUTTONS = ['left', 'middle', 'right', 'wheelUp', 'wheelDown', 'wheelLeft', 'wheelRight']

/** As in QEMU, a keysym only picks a key of a US keyboard. What that key types depends on Shift. */
function characterOf(keysym: number, shift: boolean): string {
  const sent = String.fromCodePoint(keysym)
  const key = Math.max(UNSHIFTED.indexOf(sent), SHIFTED.indexOf(sent))
  return shift ? (SHIFTED[key] ?? sent.toUpperCase()) : (UNSHIFTED[key] ?? sent.toLowerCase())
}

/** What the guest would make of the keyboard and the mouse. */
export class GuestInput {
  /** Each press: "a", "@", "Enter", "Ctrl+Alt+Del". */
  readonly keys: string[] = []
  /** Each change of a button: "left down 640,400". */
  readonly buttons: string[] = []
  /** The keysyms that are down now. */
  readonly held = new Set<number>()
  private mask = 0

  key(keysym: number, down: boolean): void {
    this.held[down ? 'add' : 'delete'](keysym)
    if (!down || MODIFIERS[keysym]) return
    const modifiers = [...this.held].flatMap((held) => MODIFIERS[held] ?? [])
    const name = NAMES[keysym]
    const typed = [...modifiers.filter((held) => held !== 'Shift'), characterOf(keysym, modifiers.includes('Shift'))]
    this.keys.push((name ? [...modifiers, name] : typed).join('+'))
  }

  pointer(mask: number, x: number, y: number): void {
    BUTTONS.forEach((button, bit) => {
      if (((mask ^ this.mask) >> bit) & 1) this.buttons.push(`${button} ${(mask >> bit) & 1 ? 'down' : 'up'} ${x},${y}`)
    })
    this.mask = mask
  }
}
