import type { SshChannel } from '@microsoft/dev-tunnels-ssh'
import { attempt } from '@/lib/failure'
import type { ShellChannel, TerminalSize } from '@/types/shell'
import { request } from './messages'

/** What ssh(1) reports for a command that a signal ended. */
const NO_EXIT_STATUS = 255

type DataListener = Parameters<ShellChannel['onData']>[0]

/** One open channel. A write that fails is not reported: the connection has dropped, and `ended` says so. */
export class Channel implements ShellChannel {
  readonly ended: Promise<{ exitCode?: number }>
  private readonly early: Parameters<DataListener>[] = []
  private listener: DataListener = (...output) => this.early.push(output)

  constructor(
    private readonly channel: SshChannel,
    private readonly terminateOnClose: boolean,
  ) {
    // Copies, since the library reads its next packet into the same buffer.
    channel.onDataReceived((data) => this.listener(new Uint8Array(data), 'stdout'))
    channel.onExtendedDataReceived(({ data }) => this.listener(new Uint8Array(data), 'stderr'))
    this.ended = new Promise((resolve) =>
      channel.onClosed(({ exitStatus }) =>
        resolve(channel.session.isClosed ? {} : { exitCode: exitStatus ?? NO_EXIT_STATUS }),
      ),
    )
  }

  write(bytes: Uint8Array): void {
    if (bytes.length > 0) this.send(Buffer.from(bytes))
  }

  /** To the library, an empty buffer means the end of input. */
  endInput(): void {
    this.send(Buffer.alloc(0))
  }

  onData(listener: DataListener): void {
    this.listener = listener
    for (const output of this.early.splice(0)) listener(...output)
  }

  consumed(byteCount: number): void {
    this.channel.adjustWindow(byteCount)
  }

  resize(size: TerminalSize): void {
    void attempt(() => this.channel.request(request.resize(size)))
  }

  onClose(listener: (end: { exitCode?: number }) => void): void {
    void this.ended.then(listener)
  }

  close(): void {
    // A quiet `docker logs -f` would never notice the close. It would run on, and keep one of sshd's ten sessions.
    if (this.terminateOnClose) void attempt(() => this.channel.request(request.terminate()))
    this.channel.dispose()
  }

  private send(data: Buffer): void {
    void attempt(() => this.channel.send(data))
  }
}
