import { fail } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { HostShell, ShellCommand } from '@/types/shell'

export function shellOf(link: ServerLink): HostShell {
  return link.shell ?? fail({ kind: 'needsSsh' }, 'This needs SSH. Set it up by editing the server.')
}

/** Runs a command and gives its output. A non-zero exit is a refusal, in the command's own words. */
export async function runOnHost(link: ServerLink, ...call: Parameters<HostShell['run']>): Promise<string> {
  const { stdout, stderr, exitCode } = await shellOf(link).run(...call)
  if (exitCode === 0) return stdout
  fail({ kind: 'refusal' }, stderr.trim() || stdout.trim() || `The command failed with exit code ${exitCode}.`)
}

export interface Reading {
  stdout: string
  exitCode: number
}

/** Runs several reads in one round trip. Each has its own output and exit code; stderr is dropped. */
export async function readFromHost<Name extends string>(
  link: ServerLink,
  commands: Record<Name, ShellCommand>,
): Promise<Record<Name, Reading>> {
  // Random, so that no file's content can pose as the end of a reading.
  const mark = crypto.randomUUID()
  const names = Object.keys(commands) as Name[]
  const batch = names.map((name) => sh`{ ${commands[name]}; } 2>/dev/null; echo ${mark}$?${mark};`)
  const parts = (await shellOf(link).run(sh`${batch}`)).stdout.split(new RegExp(`${mark}(\\d+)${mark}\n`))
  if (parts.length !== names.length * 2 + 1) fail({ kind: 'badReply' }, 'The server cut its answer short.')
  const readings = names.map((name, at) => [name, { stdout: parts[at * 2], exitCode: Number(parts[at * 2 + 1]) }])
  return Object.fromEntries(readings)
}
