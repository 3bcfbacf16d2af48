import { CTRL_C, type Session } from './session'

const CTRL_D = '\x04'
const BACKSPACES = ['\x7f', '\b']
const UP_ARROWS = ['\x1b[A', '\x1bOA']
const PASTE = { on: '\x1b[?2004h', off: '\x1b[?2004l', start: '\x1b[200~', end: '\x1b[201~' }

/** Reads one line with echo, as bash does. Undefined at the end of the input. */
export async function readLine(session: Session, prompt: string, previous: string): Promise<string | undefined> {
  let typed: string[] = []
  let pasting = false
  const echo = (text: string) => void (session.terminal && session.write(text))
  const erase = (count: number) => echo('\b \b'.repeat(typed.splice(-count).length))
  const finish = (mark: string, line?: string) => {
    echo(`${mark}\n${PASTE.off}`)
    return line
  }

  session.foreground = undefined
  echo(PASTE.on + prompt)
  for (let key = await session.nextKey(); key !== undefined; key = await session.nextKey()) {
    const isEnter = key === '\r' || key === '\n'
    if (isEnter && !pasting) return finish('', typed.join(''))
    if (key === CTRL_C) return finish('^C', '')
    if (key === CTRL_D && typed.length === 0) return finish('logout')

    if (key === PASTE.start || key === PASTE.end) pasting = key === PASTE.start
    else if (BACKSPACES.includes(key)) erase(1)
    else if (UP_ARROWS.includes(key)) {
      erase(typed.length)
      typed = [...previous]
      echo(previous)
    } else if (isEnter || key >= ' ') {
      const character = isEnter ? '\n' : key
      typed.push(character)
      echo(character)
    }
  }
  return undefined
}
