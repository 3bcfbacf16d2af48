// The messages of RFC 4254 that the library lacks.
import { ChannelOpenMessage, ChannelRequestMessage, type SshDataWriter } from '@microsoft/dev-tunnels-ssh'
import type { Endpoint } from '@/types/server'
import type { ShellCommand, TerminalSize } from '@/types/shell'

/** IUTF8 (RFC 8160) on, then the end of the list: Backspace erases a whole character, not one of its bytes. */
const TERMINAL_MODES = '\x2a\0\0\0\x01\0'

type Field = string | number

function writeFields(writer: SshDataWriter, fields: Field[]): void {
  for (const field of fields) {
    if (typeof field === 'string') writer.writeString(field, 'utf8')
    else writer.writeUInt32(field)
  }
}

class Opening extends ChannelOpenMessage {
  private readonly fields: Field[]

  constructor(channelType: string, windowBytes: number, ...fields: Field[]) {
    super()
    this.channelType = channelType
    this.maxWindowSize = windowBytes
    this.fields = fields
  }

  protected onWrite(writer: SshDataWriter): void {
    super.onWrite(writer)
    writeFields(writer, this.fields)
  }
}

class Request extends ChannelRequestMessage {
  private readonly fields: Field[]

  constructor(requestType: string, wantReply: boolean, ...fields: Field[]) {
    super(requestType, wantReply)
    this.fields = fields
  }

  protected onWrite(writer: SshDataWriter): void {
    super.onWrite(writer)
    writeFields(writer, this.fields)
  }
}

export const opening = {
  session: (windowBytes: number) => new Opening('session', windowBytes),
  tunnel: (windowBytes: number, { host, port }: Endpoint) =>
    new Opening('direct-tcpip', windowBytes, host, port, '127.0.0.1', 0),
}

export const request = {
  terminal: ({ cols, rows }: TerminalSize) =>
    new Request('pty-req', true, 'xterm-256color', cols, rows, 0, 0, TERMINAL_MODES),
  start: (command?: ShellCommand) =>
    command ? new Request('exec', true, command.shellText) : new Request('shell', true),
  resize: ({ cols, rows }: TerminalSize) => new Request('window-change', false, cols, rows, 0, 0),
  terminate: () => new Request('signal', false, 'TERM'),
}
