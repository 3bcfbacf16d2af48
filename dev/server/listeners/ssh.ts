import { connect, type Socket } from 'node:net'
import { Server, type ServerChannel, type Session as SshSession, type TcpipRequestInfo } from 'ssh2'
import type { TerminalSize } from '@/types/shell'
import { runSession } from '../shell/runSession'
import { Session } from '../shell/session'
import type { Unraid } from '../unraid'
import { LOOPBACK } from './port'
import { checkLogin, type LoginAttempt } from './sshLogin'

/** OpenSSH's MaxSessions. */
const MOST_CHANNELS = 10

function serveChannel(server: Unraid, requests: SshSession, socket: Socket): void {
  let terminal: TerminalSize | undefined
  let session: Session | undefined

  const resize = (accept: (() => void) | undefined, _reject: unknown, { cols, rows }: TerminalSize) => {
    terminal = { cols, rows }
    if (session) session.terminal = terminal
    accept?.()
  }
  const run = async (channel: ServerChannel, command?: string) => {
    const started = (session = new Session({
      command,
      terminal,
      send: (bytes, source) => new Promise((sent) => channel[source].write(bytes, () => sent())),
    }))
    for (const stream of [channel, channel.stderr]) stream.on('error', close)
    channel.on('data', (bytes: Buffer) => started.receive(bytes)).on('end', () => started.endInput())
    channel.exit(await runSession(server, started))
    channel.end()
  }
  const close = () => {
    session?.close()
    socket.off('close', close)
  }

  socket.on('close', close)
  requests
    .on('pty', resize)
    .on('window-change', resize)
    .on('shell', (accept) => void run(accept()))
    .on('exec', (accept, _reject, { command }) => void run(accept(), command))
    .on('close', close)
}

function forward(accept: () => ServerChannel, reject: () => void, { destPort }: TcpipRequestInfo, client: Socket) {
  const target = connect({ host: LOOPBACK, port: destPort, noDelay: true }).once('error', reject)
  const cut = () => target.destroy()
  client.once('close', cut)
  target.once('connect', () => {
    const channel = accept().on('error', cut).on('close', cut)
    target.off('error', reject).on('error', cut)
    target.on('close', () => channel.end())
    target.pipe(channel).pipe(target)
  })
}

/** Speaks SSH on one connection. */
export function serveSsh(server: Unraid, socket: Socket, hostKey: string, attempts: LoginAttempt[]): void {
  let channels = 0
  const daemon = new Server({ hostKeys: [hostKey] }, (client) => {
    client.on('error', () => socket.destroy())
    client.on('authentication', (context) => checkLogin(server, context, attempts))
    client.on('session', (accept, reject) => {
      if (channels >= MOST_CHANNELS) return reject()
      channels++
      // As in OpenSSH, the slot is free only once the client has closed the channel too.
      const requests = accept().once('close', () => channels--)
      serveChannel(server, requests, socket)
    })
    // With no listener, ssh2 answers "administratively prohibited". As in OpenSSH, the setting is read at login.
    if (!server.state.ssh.allowForwarding) return
    client.on('tcpip', (accept, reject, target) => {
      if ([LOOPBACK, 'localhost'].includes(target.destIP)) forward(accept, reject, target, socket)
      else reject()
    })
  })
  daemon.injectSocket(socket.setMaxListeners(0))
}
