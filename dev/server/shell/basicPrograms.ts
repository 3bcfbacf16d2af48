import { setImmediate } from 'node:timers/promises'
import type { Program } from '../resource'

const INTERRUPTED = 130
const FLOOD_BYTES = 16_384

/** What every machine has beside just-bash's own programs. */
export const basicPrograms = (hostname: string): Record<string, Program> => ({
  hostname: () => `${hostname}\n`,
  whoami: () => 'root\n',
  id: () => 'uid=0(root) gid=0(root) groups=0(root)\n',
  uname: ({ args }) => (args.includes('-a') ? `Linux ${hostname} 6.12.54-Unraid x86_64 GNU/Linux\n` : 'Linux\n'),
  tput: ({ args: [name], terminal = { cols: 80, rows: 24 } }) => {
    if (name === 'cols' || name === 'lines') return `${name === 'cols' ? terminal.cols : terminal.rows}\n`
    return { stderr: `tput: unknown terminfo capability '${name}'\n`, exitCode: 4 }
  },
  stty: ({ args, terminal }) => (terminal && args[0] === 'size' ? `${terminal.rows} ${terminal.cols}\n` : undefined),
  yes: async ({ args, write, signal, interrupted }) => {
    const line = `${args.join(' ') || 'y'}\n`
    const lines = line.repeat(Math.ceil(FLOOD_BYTES / line.length))
    while (!signal.aborted) {
      await Promise.race([write(lines), interrupted])
      await setImmediate()
    }
    return { exitCode: INTERRUPTED }
  },
})
