/**
 * What a hidden field holds at first. A soft keyboard reports a Backspace reliably only by deleting something, and
 * starts no word from a line break.
 */
export const FIELD_PADDING = '\n'.repeat(1000)

/**
 * The keys behind one change of a text field. Soft keyboards report text, not keys, and a composing one rewrites the
 * word under way.
 */
export function editBetween(before: string, after: string): { erased: string; typed: string } {
  const [was, is] = [[...before], [...after]]
  const shared = Math.min(was.length, is.length)
  let head = 0
  while (head < shared && was[head] === is[head]) head++
  let tail = 0
  while (head + tail < shared && was.at(-1 - tail) === is.at(-1 - tail)) tail++
  // A change in the last word is typed again to its end. Further back, the owner has moved a caret that they cannot
  // see, and typing everything after it again would run their commands twice.
  if (/^\S* ?$/.test(is.slice(is.length - tail).join(''))) tail = 0
  const changed = (characters: string[]) => characters.slice(head, characters.length - tail).join('')
  return { erased: changed(was), typed: changed(is) }
}
