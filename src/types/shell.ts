import type { ByteStream } from './net'
import type { Endpoint } from './server'

/** Shell text in which every value has been quoted. Only `sh` (src/lib/shell.ts) makes one. */
export interface ShellCommand {
  readonly shellText: string
}

export interface CommandOutput {
  stdout: string
  stderr: string
  exitCode: number
}

export interface TerminalSize {
  cols: number
  rows: number
}

/** A running command, or a login shell. Output that comes before its listener is set is kept for it. */
export interface ShellChannel {
  write(bytes: Uint8Array): void
  onData(listener: (bytes: Uint8Array, source: 'stdout' | 'stderr') => void): void
  /** Flow control: the server sends more only as the reader reports bytes as dealt with. */
  consumed(byteCount: number): void
  resize(size: TerminalSize): void
  /** `exitCode` is missing when the connection dropped. */
  onClose(listener: (end: { exitCode?: number }) => void): void
  close(): void
}

/** The server's one shared SSH connection. Each call opens it if need be, and rejects with a FailureError. */
export interface HostShell {
  /** A non-zero exit is no rejection. `stdin` is for what must stay off the command line. */
  run(command: ShellCommand, options?: { stdin?: string; timeoutMs?: number }): Promise<CommandOutput>
  /** With no command, a login shell. With `terminal`, in a PTY of that size. */
  open(options: { command?: ShellCommand; terminal?: TerminalSize }): Promise<ShellChannel>
  /** A TCP connection made from the server. Where sshd forbids that, the failure is a refusal. */
  forward(target: Endpoint): Promise<ByteStream>
}

/** A HostShell as its owner holds it. */
export interface OwnedShell extends HostShell {
  /** Hangs up as soon as no channel is open. A later call connects again. */
  closeWhenIdle(): void
  close(): void
}

export interface SshLogin extends Endpoint {
  user: string
  password?: string
  privateKey?: string
  /** The pinned host key. With none, or another, the login fails before any secret is sent. */
  hostKey?: string
}
