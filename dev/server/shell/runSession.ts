import type { Unraid } from '../unraid'
import { interpret, LOGIN_ENV, type Job } from './interpreter'
import { createMachine, hostOf, type Machine } from './machine'
import { readLine } from './prompt'
import type { Session } from './session'

/** just-bash takes its whole input before it starts, so a command that may read any waits for the end of it. */
const MAY_READ_INPUT = /\b(cat|read|tee|base64)\b|\/dev\/stdin/
const LONGEST_INPUT_WAIT_MS = 3000

async function runInForeground(script: string, job: Pick<Job, 'machine' | 'session' | 'env' | 'stdin'>) {
  const { machine, session } = job
  const ctrlC = (session.foreground = new AbortController())
  machine.server.commands.push(script)
  const result = await interpret(script, {
    ...job,
    signal: AbortSignal.any([ctrlC.signal, session.signal]),
    interactiveShell: ({ hostname, prompt, files = {} }) =>
      converse(
        createMachine(machine.server, { hostname, prompt: () => prompt, programs: [], files: () => files }),
        session,
      ),
  })
  if (ctrlC.signal.aborted) await session.write('^C\n')
  return result
}

async function converse(machine: Machine, session: Session): Promise<number> {
  let env = LOGIN_ENV
  let previous = ''
  for (;;) {
    const line = await readLine(session, machine.prompt(env.PWD ?? '/'), previous)
    const exit = /^\s*(?:exit|logout)\s*(\d*)\s*$/.exec(line ?? 'exit')
    if (exit) return Number(exit[1])
    if (!line?.trim()) continue
    previous = line
    env = { ...env, ...(await runInForeground(line, { machine, session, env })).env }
  }
}

/** Runs the session's command, or a login shell, on the host, and gives its exit code. */
export async function runSession(server: Unraid, session: Session): Promise<number> {
  const { command, terminal } = session
  const machine = hostOf(server)
  server.sessions.push(session)
  try {
    if (command === undefined) return await converse(machine, session)
    const waitsForInput = !terminal && MAY_READ_INPUT.test(command)
    const giveUp = server.after(LONGEST_INPUT_WAIT_MS, () => session.endInput())
    const stdin = waitsForInput ? await session.allInput() : undefined
    giveUp()
    return (await runInForeground(command, { machine, session, env: LOGIN_ENV, stdin })).exitCode
  } finally {
    session.close()
  }
}
