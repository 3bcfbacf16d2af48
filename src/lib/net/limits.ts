import { fail } from '@/lib/failure'

const MB = 1024 * 1024

/** Far above real use: a list of 10,000 notifications is about 4 MB. */
export const SIZE_LIMITS = { reply: 32 * MB, message: 16 * MB }

type Limited = keyof typeof SIZE_LIMITS

export const tooLarge = (what: Limited): string =>
  `The server sent a ${what} of more than ${SIZE_LIMITS[what] / MB} MB, which Belfry does not accept.`

export function checkReplySize(byteCount: number): void {
  if (byteCount > SIZE_LIMITS.reply) fail({ kind: 'badReply' }, tooLarge('reply'))
}
