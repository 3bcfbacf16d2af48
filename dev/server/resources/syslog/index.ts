import type { Program, Resource } from '../../resource'
import type { Unraid } from '../../unraid'

const PATH = '/var/log/syslog'
const TOPIC = 'syslog'
const ROUTINE_EVERY_MS = 9000

const ROUTINE = [
  'emhttpd: spinning down /dev/sdd',
  'emhttpd: read SMART /dev/sdc',
  'kernel: docker0: port 3(veth4f1c2a9) entered forwarding state',
  'kernel: eth0: renamed from veth91be07d',
  'webgui: Successful login user root from 192.168.1.24',
  'ntpd[1642]: 162.159.200.1 local addr 192.168.1.5 -> <null>',
  'avahi-daemon[2210]: Registering new address record for 192.168.1.5 on br0.IPv4.',
  'root: /mnt/cache: 612.4 GiB (657562341376 bytes) trimmed on /dev/nvme0n1p1',
]

interface Entry {
  at: number
  message: string
}

export interface SyslogState {
  /** While true, it writes a line of its own now and then. */
  drifting: boolean
  entries: Entry[]
}

function textOf({ state }: Unraid, entries: Entry[]): string {
  const lineOf = ({ at, message }: Entry) => {
    const [, day = '', month, , time] = new Date(at).toUTCString().split(' ')
    return `${month} ${day.replace(/^0/, ' ')} ${time} ${state.name} ${message}\n`
  }
  return entries.map(lineOf).join('')
}

export function appendSyslog(server: Unraid, messages: string[]): void {
  const { syslog } = server.state
  const entries = messages.map((message) => ({ at: Date.now(), message }))
  syslog.entries = syslog.entries.concat(entries)
  void server.publish(TOPIC, textOf(server, entries))
}

export function rotateSyslog(server: Unraid): void {
  server.state.syslog.entries = []
  void server.publish(TOPIC, `tail: '${PATH}' has been replaced;  following new file\n`)
}

function logFile(
  server: Unraid,
  { path, lines = 100, startLine }: { path: string; lines?: number; startLine?: number },
) {
  if (!/(^|\/)syslog$/.test(path)) throw new Error('Failed to read log file: ENOENT: no such file or directory')
  const { entries } = server.state.syslog
  const first = Math.max(1, startLine ?? entries.length - lines + 1)
  return { content: textOf(server, entries.slice(first - 1, first - 1 + lines)), totalLines: entries.length }
}

/** Only `tail -f` on the system log. Any other use is left to just-bash's own. */
const follow =
  (server: Unraid): Program =>
  async ({ args, write, interrupted }) => {
    if (!args.includes(PATH) || !args.some((word) => /^-f$/i.test(word))) return undefined
    const count = args.includes('-n') ? String(args[args.indexOf('-n') + 1]) : '10'
    const { entries } = server.state.syslog
    const skipped = count.startsWith('+') ? Number(count) - 1 : entries.length - Number(count)
    void write(textOf(server, entries.slice(Math.max(0, skipped))))
    const stop = server.on(TOPIC, (text: string) => write(text))
    await interrupted
    stop()
    return { exitCode: 130 }
  }

export const syslog: Resource<SyslogState> = {
  create: ({ random, size }) => {
    const length = 300 * size
    const entryAt = (at: number) => ({ at: Date.now() - (length - at) * 97_000, message: random.pick(ROUTINE) })
    return { drifting: true, entries: Array.from({ length }, (_, at) => entryAt(at)) }
  },

  typeDefs: () => `
    type Query { logFile(path: String!, lines: Int, startLine: Int): LogFileContent! }
    type LogFileContent { content: String!, totalLines: Int! }
  `,
  permissions: { 'Query.logFile': 'LOGS: READ_ANY' },
  resolvers: (server) => ({ Query: { logFile: (_parent, args) => logFile(server, args) } }),
  programs: (server) => ({ tail: follow(server) }),
  files: (server) => ({ [PATH]: () => textOf(server, server.state.syslog.entries) }),

  start(server) {
    server.every(ROUTINE_EVERY_MS, () => {
      if (server.state.syslog.drifting) appendSyslog(server, [server.random.pick(ROUTINE)])
    })
  },
  // Unraid keeps its logs in memory.
  stop: rotateSyslog,
}
