import { parseArgs } from 'node:util'
import type { Program, ProgramCall, ProgramResult } from '../../resource'
import type { Unraid } from '../../unraid'
import { update, VERBS } from './lifecycle'
import { linesOf, logTopic, stampOf } from './logs'
import { findContainer, isDockerOn, isUp, statusText, type FakeContainer, type LogLine } from './model'
import { measure } from './stats'

const UPDATE_SCRIPT = '/usr/local/emhttp/plugins/dynamix.docker.manager/scripts/update_container'
const NO_DAEMON = 'Cannot connect to the Docker daemon at unix:///var/run/docker.sock. Is the docker daemon running?\n'
const SAMPLING_MS = 500

const parse = (args: string[]) =>
  parseArgs({
    args,
    allowPositionals: true,
    options: {
      all: { type: 'boolean', short: 'a' },
      follow: { type: 'boolean', short: 'f' },
      format: { type: 'string' },
      'no-stream': { type: 'boolean' },
      'no-trunc': { type: 'boolean' },
      since: { type: 'string' },
      tail: { type: 'string', short: 'n' },
      timestamps: { type: 'boolean', short: 't' },
    },
  })

/** Go templates, as far as `{{.Field}}`. */
const filled = (format: string, rows: Record<string, string>[]) =>
  rows.map((row) => `${format.replace(/\{\{\.([\w.]+)\}\}/g, (_all, field) => row[field] ?? '<no value>')}\n`).join('')

async function logs(server: Unraid, { args, write, interrupted }: ProgramCall): Promise<ProgramResult> {
  const { values, positionals } = parse(args)
  const container = findContainer(server, String(positionals[1]))
  const textOf = (line: LogLine) => (values.timestamps ? `${stampOf(line)} ${line.text}\n` : `${line.text}\n`)
  const tail = /^\d+$/.test(values.tail ?? '') ? Number(values.tail) : Infinity
  const sinceMs = values.since ? Date.parse(values.since) : 0
  for (const line of linesOf(container, tail, sinceMs)) void write(textOf(line), line.source)
  if (!values.follow || !isUp(container)) return ''
  return new Promise((resolve) => {
    const end = () => {
      stop()
      resolve('')
    }
    const stop = server.on<LogLine[] | undefined>(logTopic(container), (lines) =>
      lines ? write(lines.map(textOf).join(''), lines[0]?.source) : end(),
    )
    void interrupted.then(end)
  })
}

/** Every container has `sh`, and `bash` only if its template says so. Whatever the shell is given, it prompts. */
async function exec(server: Unraid, { args, terminal, interactiveShell }: ProgramCall): Promise<ProgramResult> {
  const words = args.filter((word, at) => !word.startsWith('-') && !['-e', '--env'].includes(args[at - 1] ?? ''))
  const [, wanted = '', shell = ''] = words
  const container = findContainer(server, wanted)
  if (!terminal) return { stderr: 'the input device is not a TTY\n', exitCode: 1 }
  if (container.state === 'paused') throw new Error(`Container ${wanted} is paused, unpause the container before exec`)
  if (container.state !== 'running') throw new Error(`container ${container.id} is not running`)
  if (!['sh', container.shell].includes(shell.replace(/^\/bin\//, ''))) {
    const reason = `exec: "${shell}": executable file not found in $PATH`
    return { stdout: `OCI runtime exec failed: unable to start container process: ${reason}\n`, exitCode: 127 }
  }
  const hostname = container.id.slice(0, 12)
  const prompt = shell.endsWith('bash') ? `root@${hostname}:/# ` : '/ # '
  return { exitCode: await interactiveShell({ hostname, prompt, files: { '/etc/hostname': `${hostname}\n` } }) }
}

async function docker(server: Unraid, call: ProgramCall): Promise<ProgramResult | undefined> {
  const [verb = ''] = call.args
  if (verb === 'logs') return logs(server, call)
  if (verb === 'exec') return exec(server, call)
  const { values, positionals } = parse(call.args)
  const named = positionals.slice(1)
  const shortened = (id: string) => (values['no-trunc'] ? id : id.slice(0, 12))
  const fieldsOf = (container: FakeContainer) => ({
    ID: shortened(container.id),
    Names: container.name,
    Image: container.image,
    Status: statusText(container),
    'State.Status': container.state,
    'State.StartedAt': new Date(container.changedAt).toISOString().replace('Z', '123456Z'),
  })

  if (verb === 'ps') {
    const listed = server.state.docker.containers.filter((container) => values.all || isUp(container))
    return filled(values.format ?? '{{.ID}}  {{.Names}}  {{.Status}}', listed.map(fieldsOf))
  }
  if (verb === 'inspect' && values.format) {
    return filled(values.format, named.map((name) => findContainer(server, name)).map(fieldsOf))
  }
  if (verb === 'stats') {
    await server.wait(SAMPLING_MS)
    const rows = measure(server).map(({ id, name, cpuPercent, memUsage }) => ({
      ID: shortened(id),
      Name: name,
      CPUPerc: `${cpuPercent.toFixed(2)}%`,
      MemUsage: memUsage,
    }))
    return filled(values.format ?? '{{.ID}}  {{.Name}}  {{.CPUPerc}}  {{.MemUsage}}', rows)
  }
  if (!Object.hasOwn(VERBS, verb)) return undefined
  named.forEach((name) => VERBS[verb as keyof typeof VERBS](server, findContainer(server, name)))
  return named.map((name) => `${name}\n`).join('')
}

export const programs = (server: Unraid): Record<string, Program> => ({
  docker: (call) =>
    isDockerOn(server)
      ? docker(server, call).catch(({ message }) => ({
          stderr: `Error response from daemon: ${message}\n`,
          exitCode: 1,
        }))
      : { stderr: NO_DAEMON, exitCode: 1 },
  // As in Unraid 7.2, it exits with 0 whatever happened.
  [UPDATE_SCRIPT]: async ({ args: [names = ''] }) => {
    for (const name of decodeURIComponent(names).split('*')) await update(server, name)
    return ''
  },
  pgrep: ({ args: [flag, pattern = ''] }) => {
    if (flag !== '-f' || !new RegExp(pattern).test(UPDATE_SCRIPT)) return undefined
    return server.state.docker.updatesUnderWay > 0 ? '31337\n' : { exitCode: 1 }
  },
})
