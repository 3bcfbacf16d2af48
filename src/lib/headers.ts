import { fail } from './failure'

export const HEADER_NAME = /^[\w!#$%&'*+.^`|~-]+$/
/** Printable ASCII: no line break can end the header early, and Android accepts nothing else. */
export const HEADER_VALUE = /^[\t -~]*$/

/** Fails unless each header stays one header on the wire. A value may be a secret, so the message holds none. */
export function checkHeaders(headers: Record<string, string>): void {
  for (const [name, value] of Object.entries(headers)) {
    if (!HEADER_NAME.test(name) || !HEADER_VALUE.test(value)) {
      fail({ kind: 'credentialsNeeded' }, 'The API key or a header holds a character that cannot be sent.')
    }
  }
}
