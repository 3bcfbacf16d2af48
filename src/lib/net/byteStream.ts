import type { ByteStream } from '@/types/net'

/** What a ByteStream drives. `close` is called once, whichever side ended it. */
type Wire = Pick<ByteStream, 'write' | 'close'>

interface FedStream {
  stream: ByteStream
  /** Bytes have arrived. They may be kept, so the caller must not reuse the array. */
  receive(bytes: Uint8Array): void
  /** The other side is gone. */
  end(error?: Error): void
}

/** Makes a ByteStream of any wire. Its reader hears all the data in order, and then one close. */
export function createByteStream(wire: Wire): FedStream {
  const unread: Uint8Array[] = []
  let onData: ((bytes: Uint8Array) => void) | undefined
  let onClose: ((error?: Error) => void) | undefined
  let ended: { error?: Error; told: boolean } | undefined

  function deliver(): void {
    for (let bytes; onData && (bytes = unread.shift());) onData(bytes)
    if (!ended || ended.told || unread.length > 0 || !onClose) return
    ended.told = true
    onClose(ended.error)
  }

  function end(error?: Error): void {
    if (!ended) {
      ended = { error, told: false }
      wire.close()
    }
    deliver()
  }

  return {
    end,
    receive(bytes) {
      if (ended) return
      unread.push(bytes)
      deliver()
    },
    stream: {
      write(bytes) {
        if (!ended) wire.write(bytes)
      },
      onData(listener) {
        onData = listener
        deliver()
      },
      onClose(listener) {
        onClose = listener
        deliver()
      },
      close() {
        unread.length = 0
        end()
      },
    },
  }
}
