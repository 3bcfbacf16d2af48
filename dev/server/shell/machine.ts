import { InMemoryFs } from 'just-bash'
import type { HostFiles, Program } from '../resource'
import { RESOURCES } from '../resources'
import type { Unraid } from '../unraid'
import { basicPrograms } from './basicPrograms'

interface MachineParts {
  hostname: string
  prompt(cwd: string): string
  programs: [name: string, program: Program][]
  files(): HostFiles
}

/** The host or a container, as a shell sees it. Its files are in memory, and its programs are ours. */
export interface Machine extends Pick<MachineParts, 'prompt' | 'programs'> {
  server: Unraid
  fs: InMemoryFs
  /** Brings the files that stand for the server's state up to date. Files that a command wrote stay. */
  refresh(): Promise<void>
}

export function createMachine(server: Unraid, { hostname, prompt, programs, files }: MachineParts): Machine {
  const fs = new InMemoryFs()
  for (const folder of ['/root', '/tmp', '/var/tmp', '/var/run']) fs.mkdirSync(folder, { recursive: true })
  let generated: string[] = []

  const refresh = async () => {
    const current = files()
    const gone = generated.filter((path) => !(path in current))
    generated = Object.keys(current)
    for (const [path, content] of Object.entries(current)) {
      fs.writeFileLazy(path, typeof content === 'function' ? content : () => content)
    }
    await Promise.all(gone.map((path) => fs.rm(path, { force: true })))
  }
  return { server, fs, prompt, refresh, programs: [...programs, ...Object.entries(basicPrograms(hostname))] }
}

const hosts = new WeakMap<Unraid, { bootedAt: number; machine: Machine }>()

/** Unraid runs from memory, so each boot starts with clean files. */
export function hostOf(server: Unraid): Machine {
  const { bootedAt, name } = server.state
  const known = hosts.get(server)
  if (known?.bootedAt === bootedAt) return known.machine
  const resources = Object.values(RESOURCES)
  const machine = createMachine(server, {
    hostname: name,
    prompt: (cwd) => `root@${name}:${cwd.replace(/^\/root/, '~')}# `,
    programs: resources.flatMap((resource) => Object.entries(resource.programs?.(server) ?? {})),
    files: () => Object.assign({}, ...resources.map((resource) => resource.files?.(server))),
  })
  hosts.set(server, { bootedAt, machine })
  return machine
}
