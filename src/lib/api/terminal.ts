import { attempt } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { ShellChannel, TerminalSize } from '@/types/shell'
import type { ConsoleTarget } from '@/types/terminal'
import { shellOf } from './host'

const DEFAULT_SHELL = 'sh'
/** How `docker exec` ends when it cannot run, or cannot find, the program. */
const NOT_RUN = [126, 127]

/** The host's login shell, or a shell in a container. */
export function openTerminal(
  link: ServerLink,
  container: ConsoleTarget | undefined,
  terminal: TerminalSize,
): Promise<Result<ShellChannel>> {
  return attempt(() => {
    const command = container && sh`docker exec -it -- ${container.id} ${container.shell || DEFAULT_SHELL}`
    return shellOf(link).open({ command, terminal })
  })
}

/** The console to try next, if this one ended as it does when a template names a shell that its image lacks. */
export const fallbackConsole = ({ id, shell }: ConsoleTarget, exitCode: number): ConsoleTarget | undefined =>
  shell && shell !== DEFAULT_SHELL && NOT_RUN.includes(exitCode) ? { id } : undefined
