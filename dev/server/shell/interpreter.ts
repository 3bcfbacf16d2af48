import { once } from 'node:events'
import { posix } from 'node:path'
import { Bash, decodeBytesToUtf8, defineCommand, type BashExecResult, type Command } from 'just-bash'
import { sh } from '@/lib/shell'
import type { ProgramCall } from '../resource'
import { BACKGROUND_PROGRAM, backgroundJobs } from './background'
import type { Machine } from './machine'
import { Session } from './session'

export const LOGIN_ENV: Record<string, string> = { HOME: '/root', PWD: '/root', USER: 'root', TERM: 'xterm-256color' }

export interface Job extends Pick<ProgramCall, 'signal' | 'interactiveShell'> {
  machine: Machine
  session: Session
  env: Record<string, string>
  stdin?: string
}

function ourProgram(name: string, { machine, session, signal, interactiveShell }: Job): Command {
  return defineCommand(name, async (args, context) => {
    const call: ProgramCall = {
      args,
      signal,
      interactiveShell,
      terminal: session.terminal,
      interrupted: signal.aborted ? Promise.resolve() : once(AbortSignal.any([signal]), 'abort').then(() => undefined),
      stdin: async () => decodeBytesToUtf8(context.stdin) || (session.terminal ? '' : session.allInput()),
      write: (output, source) => session.write(output, source),
    }
    for (const [path, program] of machine.programs) {
      const result = posix.basename(path) === name ? await program(call) : undefined
      if (result === undefined) continue
      await machine.refresh()
      return { stdout: '', stderr: '', exitCode: 0, ...(typeof result === 'string' ? { stdout: result } : result) }
    }
    const unknown = `${name}: the fake server does not know these arguments: ${args.join(' ')}\n`
    return context.origCommand?.(args) ?? { stdout: '', stderr: unknown, exitCode: 2 }
  })
}

/** Runs the command that follows its own options. */
const wrapper = (name: string) =>
  defineCommand(name, (args, { exec, cwd, stdin }) => {
    const command = args.slice(args.findIndex((word) => !word.startsWith('-')))
    return exec!(sh`${command}`.shellText, { cwd, stdin: decodeBytesToUtf8(stdin) })
  })

/** The job outlives the channel that started it, and what it streams goes to its output file as it comes. */
const backgroundRunner = (job: Job) =>
  defineCommand(BACKGROUND_PROGRAM, async ([script = '', file = '/dev/null'], { cwd, env }) => {
    const { fs } = job.machine
    const path = file === '/dev/null' ? undefined : fs.resolvePath(cwd, file)
    if (path) await fs.writeFile(path, '')
    const session = new Session({ send: (bytes) => (path ? fs.appendFile(path, bytes) : undefined) })
    session.endInput()
    void interpret(script, { ...job, session, signal: session.signal, env: Object.fromEntries(env), stdin: undefined })
    return { stdout: '', stderr: '', exitCode: 0 }
  })

/** Runs shell text in just-bash, which reaches neither the real shell, nor the real files, nor the network. */
export async function interpret(script: string, job: Job): Promise<Pick<BashExecResult, 'exitCode' | 'env'>> {
  const { machine, session, env, stdin, signal } = job
  const paths = machine.programs.map(([path]) => path)
  const programs = [...new Set(paths.map((path) => posix.basename(path)))].map((name) => ourProgram(name, job))
  const bash = new Bash({
    fs: machine.fs,
    cwd: env.PWD,
    env,
    customCommands: [wrapper('nohup'), wrapper('setsid'), backgroundRunner(job), ...programs],
    sleep: (ms) => machine.server.wait(ms).then(machine.refresh),
    // A followed log runs for as long as its screen is open.
    executionLimits: { maxExecutionTimeMs: Infinity },
    // It would replace the timers of the whole process while a script runs, and our programs need them.
    defenseInDepth: false,
  })
  bash.registerTransformPlugin(backgroundJobs)
  for (const path of paths.filter((path) => /^\/(?!(usr\/)?bin\/)/.test(path))) {
    machine.fs.writeFileSync(path, `#!/bin/bash\n/bin/${posix.basename(path)} "$@"\n`, undefined, { mode: 0o755 })
  }

  await machine.refresh()
  const result = await bash
    .exec(script, { stdin, signal, rawScript: true })
    .catch((error: Error) => ({ stdout: '', stderr: `bash: ${error.message}\n`, exitCode: 1, env }))
  if (!signal.aborted) await Promise.all([session.write(result.stdout), session.write(result.stderr, 'stderr')])
  return result
}
