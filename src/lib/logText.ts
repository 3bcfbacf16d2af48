import Anser from 'anser'
import type { LogLine } from '@/types/logs'
import type { Ink } from './theme'

/** Android's clipboard fails at about a megabyte, and holds two bytes for each character. */
const COPY_LIMIT_CHARACTERS = 250_000
/** Past this, a line is drawn in one piece. */
const MOST_SPANS = 200

/** Window titles, links and character sets, which anser would leave in the text. */
const OTHER_SEQUENCES = /\x1b(?:\][^\x07\x1b]*(?:\x07|\x1b\\)|[()][0-9A-Z])/g
const CONTROL_CHARACTERS = /[\x00-\x08\x0a-\x1f\x7f]/g

interface LogSpan {
  text: string
  ink: Ink
  /** It is part of what was searched for. */
  found?: boolean
}

/** A terminal's colours are made for a black ground. Each becomes the theme's ink of the nearest hue. */
function inkOf(rgb: string | null): Ink | undefined {
  const [red = 0, green = 0, blue = 0] = rgb?.split(',').map(Number) ?? []
  const [least, most] = [Math.min(red, green, blue), Math.max(red, green, blue)]
  if (most - least < 48) return undefined
  if (blue === most) return 'blue'
  if (red < most) return 'green'
  return green - least > (most - least) * 0.4 ? 'amber' : 'red'
}

function colouredSpans(text: string): LogSpan[] {
  return Anser.ansiToJson(text.replace(OTHER_SEQUENCES, ''), { remove_empty: true }).map((part) => ({
    text: part.content.replace(CONTROL_CHARACTERS, ''),
    ink: inkOf(part.fg) ?? inkOf(part.bg) ?? (part.decorations.includes('dim') ? 'faint' : 'strong'),
  }))
}

const textOf = (spans: LogSpan[]) => spans.map((span) => span.text).join('')

const plainTexts = new WeakMap<LogLine, string>()

export function plainText(line: LogLine): string {
  const text = plainTexts.get(line) ?? textOf(colouredSpans(line.text))
  plainTexts.set(line, text)
  return text
}

/** Finds the text as it was typed, in either case. A phone's keyboard curls quotes and adds spaces by itself. */
export function searchFor(typed: string): RegExp | undefined {
  const source = typed
    .trim()
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]')
    .replace(/\s+/g, '\\s+')
  return source ? new RegExp(source, 'gi') : undefined
}

export const linesWith = (lines: LogLine[], search: RegExp | undefined): LogLine[] =>
  search ? lines.filter((line) => line.source !== 'notice' && plainText(line).search(search) >= 0) : lines

/** A line in pieces of one colour each, split again where a match starts or ends. */
export function spansOf(line: LogLine, search?: RegExp): LogSpan[] {
  const coloured = colouredSpans(line.text)
  const plain = textOf(coloured)
  const spans: LogSpan[] = coloured.length > MOST_SPANS ? [{ text: plain, ink: 'strong' }] : coloured
  if (!search) return spans

  const matches = [...plain.matchAll(search)].slice(0, MOST_SPANS)
  const edges = matches.flatMap(({ index, 0: match }) => [index, index + match.length])
  const pieces: LogSpan[] = []
  let at = 0
  let passed = 0
  for (const { text, ink } of spans) {
    for (const spanEnd = at + text.length; at < spanEnd;) {
      while ((edges[passed] ?? Infinity) <= at) passed++
      const end = Math.min(spanEnd, edges[passed] ?? Infinity)
      pieces.push({ text: plain.slice(at, end), ink, found: passed % 2 === 1 })
      at = end
    }
  }
  return pieces
}

/** As many of the newest lines as a clipboard takes. */
export function textToCopy(lines: LogLine[]): { text: string; count: number; isAll: boolean } {
  const logged = lines.filter((line) => line.source !== 'notice')
  let room = COPY_LIMIT_CHARACTERS
  const first = logged.findLastIndex((line) => (room -= plainText(line).length + 1) < 0) + 1
  return { text: logged.slice(first).map(plainText).join('\n'), count: logged.length - first, isAll: first === 0 }
}
