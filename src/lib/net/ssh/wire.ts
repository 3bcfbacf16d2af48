import { BaseStream } from '@microsoft/dev-tunnels-ssh'
import type { ByteStream } from '@/types/net'

/** A ByteStream as the SSH library reads and writes it. */
export class Wire extends BaseStream {
  bytesReceived = 0
  private readonly stream: ByteStream

  constructor(stream: ByteStream) {
    super()
    this.stream = stream
    stream.onData((bytes) => {
      this.bytesReceived += bytes.length
      // The library takes an empty buffer for the end of the stream.
      if (bytes.length > 0) this.onData(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length))
    })
    stream.onClose(() => this.onEnd())
  }

  async write(data: Buffer): Promise<void> {
    // A copy, since the library writes its next packet into the same buffer.
    this.stream.write(new Uint8Array(data))
  }

  async close(): Promise<void> {
    this.stream.close()
    this.dispose()
  }
}
