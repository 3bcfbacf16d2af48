import { spawnSync } from 'node:child_process'
import { requireProgram, startProgram } from './programs'

// Its own mounts, so that the machine's files stay untouched, and its own process ids, so that its children end with it.
const NAMESPACES = ['--mount', '--pid', '--fork', '--kill-child', '--mount-proc']

export const ISOLATION_NEEDS = 'root, with the right to make namespaces'

export const canIsolate = () =>
  process.getuid() === 0 && spawnSync(requireProgram('unshare'), [...NAMESPACES, 'true']).status === 0

/** Runs a shell script, which is given `args`, in namespaces of its own, with an empty /run and /var/log. */
export async function startIsolated(script, args, { ready, namespaces = [] }) {
  const whole = `mount -t tmpfs tmpfs /run; mount -t tmpfs tmpfs /var/log\n${script}`
  const command = [...NAMESPACES, ...namespaces, 'sh', '-ec', whole, 'sh', ...args]
  const { child, stop, output } = await startProgram('unshare', command, { ready })
  return {
    output,
    stop() {
      // unshare heeds no gentler signal.
      child.kill('SIGKILL')
      return stop()
    },
  }
}
