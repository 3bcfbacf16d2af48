import { decode } from 'html-entities'

const LINE_BREAK = /<br\s*\/?>/gi
/** What Unraid and its plugins dress a notice in. Anything else in angle brackets is part of the message. */
const DRESSING = /<\/?(?:a|b|i|u|em|strong|span|font)(?:\s[^<>]*)?>/gi

/** Notices are written for a web page. The result is only ever shown as text. */
export function plainText(markup = ''): string {
  return decode(markup.replace(LINE_BREAK, '\n').replace(DRESSING, ''), { scope: 'strict' }).trim()
}
