import * as z from '@/lib/zod'
import { runOnHost } from '@/lib/api/host'
import { defineOperation } from '@/lib/api/operation'
import { send } from '@/lib/api/request'
import { fail } from '@/lib/failure'
import { counted } from '@/lib/format'
import { KEPT_LINES } from '@/lib/logBuffer'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { LogEntry } from '@/types/logs'
import { FIRST_LINES, type LogSource } from './follow'

const PATH = '/var/log/syslog'
const PAGE_LINES = 2000
/** A line starts with its time and its program, so this much tells it from any other in its place. */
const MARK_LENGTH = 200
const NEW_FILE = 'A new log starts here, after a rotation or a restart.'
const TIME_AND_HOST = /^\w{3} [ \d]\d [\d:]{8} \S+/
const DIMMED = '\x1b[2m$&\x1b[22m'
const TAIL_SAYS_NEW_FILE = /following new file|file truncated/

// The API's subscription is no use: it sends the lines so far only to its first subscriber, and numbers none.
const PAGE = defineOperation({
  document: `query ($startLine: Int, $lines: Int) {
    logFile(path: "syslog", startLine: $startLine, lines: $lines) { content totalLines }
  }`,
  permission: 'LOGS: READ_ANY',
  reply: z.object({ logFile: z.object({ content: z.string(), totalLines: z.int() }) }),
})

const notice = (text: string): LogEntry => ({ source: 'notice', text })

async function readPage(link: ServerLink, startLine: number, lines: number) {
  const { content, totalLines } = (await send(link, PAGE, { startLine, lines })).logFile
  return { total: totalLines, lines: content.split('\n').slice(0, -1) }
}

export function systemLog(): LogSource {
  /** The number of the last line read, and how it starts. */
  let last: { number: number; mark: string } | undefined

  /** Where to go on from, given the file's length and the line that now has the last one's number. */
  function resume(total: number, lineThere: string | undefined, mostLines: number) {
    const isNewFile = !!last?.number && lineThere?.slice(0, MARK_LENGTH) !== last.mark
    const readSoFar = isNewFile ? 0 : (last?.number ?? 0)
    const after = Math.max(readSoFar, total - (last ? mostLines : FIRST_LINES))
    const notices = [
      ...(isNewFile ? [notice(NEW_FILE)] : []),
      ...(last && after > readSoFar ? [notice(`Skipped ${counted(after - readSoFar, 'line')} here.`)] : []),
    ]
    const place = { number: after, mark: last?.mark ?? '' }
    const take = (lines: string[]): LogEntry[] => {
      last = place
      const entries = lines.flatMap((text): LogEntry | [] => {
        if (!text.startsWith('tail: ')) {
          place.number++
          place.mark = text.slice(0, MARK_LENGTH)
          return { source: 'stdout', text: text.replace(TIME_AND_HOST, DIMMED) }
        }
        if (!TAIL_SAYS_NEW_FILE.test(text)) return []
        place.number = 0
        return notice(NEW_FILE)
      })
      return [...notices.splice(0), ...entries]
    }
    return { after, take }
  }

  return {
    async stream(link) {
      const found = await runOnHost(link, sh`wc -l < ${PATH} && sed -n ${`${last?.number || 1}p`} ${PATH}`)
      const [total = '', lineThere] = found.split('\n')
      if (!/^\s*\d+$/.test(total)) fail({ kind: 'badReply' }, 'The server did not tell the length of its log.')
      const { after, take } = resume(Number(total), lineThere, KEPT_LINES)
      // In one stream, tail's word of a new file comes exactly between the old lines and the new.
      return { command: sh`LC_ALL=C tail -n ${`+${after + 1}`} -F ${PATH} 2>&1`, read: take }
    },

    async poll(link) {
      const start = last?.number || 1
      const page = await readPage(link, start, last ? PAGE_LINES + 1 : 1)
      const { after, take } = resume(page.total, page.lines[0], PAGE_LINES)
      const lines = last && after === start ? page.lines.slice(1) : (await readPage(link, after + 1, PAGE_LINES)).lines
      return () => take(lines)
    },
  }
}
