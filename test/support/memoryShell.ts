import { fail } from '@/lib/failure'
import { runSession } from '../../dev/server/shell/runSession'
import { Session } from '../../dev/server/shell/session'

/** A HostShell straight to an in-memory server's scripted shell, with no SSH in between. */
export function memoryShell(server) {
  const requireSsh = () =>
    (server.reachable && server.state.ssh.enabled) ||
    fail({ kind: 'unreachable', reason: 'refused' }, 'The SSH port refused the connection.')

  return {
    async run({ shellText: command }, { stdin = '' } = {}) {
      requireSsh()
      const output = { stdout: '', stderr: '' }
      const session = new Session({ command, send: (bytes, source) => void (output[source] += bytes) })
      session.receive(Buffer.from(stdin))
      session.endInput()
      const exitCode = await runSession(server, session)
      return { ...output, exitCode }
    },
    async open({ command, terminal }) {
      requireSsh()
      let onData
      const reader = new Promise((resolve) => (onData = resolve))
      const send = async (bytes, source) => (await reader)(bytes, source)
      const session = new Session({ command: command?.shellText, terminal, send })
      const ended = runSession(server, session)
      return {
        onData,
        onClose: (listener) => void ended.then((exitCode) => listener(server.reachable ? { exitCode } : {})),
        write: (bytes) => session.receive(bytes),
        resize: (size) => (session.terminal = size),
        consumed: () => undefined,
        close: () => session.close(),
      }
    },
    forward: async () => fail({ kind: 'refusal' }, 'An in-memory server has no ports.'),
  }
}
