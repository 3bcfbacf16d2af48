import type { PushChannel, PushHandler } from '@/types/link'
import type { Unsubscribe } from '@/types/net'

const FIRST_RETRY_MS = 1000
const LONGEST_RETRY_MS = 30_000
/** The server pushes CPU once a second, so a socket that is quiet for this long is dead. */
const SILENCE_MS = 5000
const FIRST_DATA_MS = 10_000

interface Options {
  serverId: string
  open(): Promise<PushChannel>
  onChange(): void
}

/** Keeps one push socket open while it is started, and every subscription on it. */
export class LiveSocket {
  /** `opening` is the first try after a start. */
  state: 'stopped' | 'opening' | 'live' | 'down' = 'stopped'
  private readonly subscriptions = new Map<PushHandler, Unsubscribe | undefined>()
  private channel: PushChannel | undefined
  /** Either the wait for data or the wait before the next try. */
  private timer: ReturnType<typeof setTimeout> | undefined
  private failedTries = 0
  /** Changes whenever a socket is given up, so that whatever it does late is ignored. */
  private turn = 0

  constructor(private readonly options: Options) {}

  /** Opens a new socket at once, whatever wait was under way. */
  start(): void {
    this.release()
    this.failedTries = 0
    this.enter(this.state === 'stopped' || this.state === 'opening' ? 'opening' : 'down')
    this.connect()
  }

  stop(): void {
    this.release()
    this.enter('stopped')
  }

  /** The server acknowledges any key, so only data shows that a socket works. */
  heard(): void {
    if (!this.channel) return
    this.failedTries = 0
    this.wait(SILENCE_MS, () => this.drop())
    this.enter('live')
  }

  /** Gives the socket up, and tries again after 1, 2, 4, 8, 16, then 30 s. */
  drop(): void {
    this.release()
    this.wait(Math.min(FIRST_RETRY_MS * 2 ** this.failedTries++, LONGEST_RETRY_MS), () => this.connect())
    this.enter('down')
  }

  subscribe(handler: PushHandler): Unsubscribe {
    this.attach(handler)
    return () => {
      this.subscriptions.get(handler)?.()
      this.subscriptions.delete(handler)
    }
  }

  private connect(): void {
    const { turn } = this
    this.options.open().then(
      (channel) => {
        if (turn !== this.turn) return channel.close()
        this.channel = channel
        this.wait(FIRST_DATA_MS, () => this.drop())
        for (const handler of this.subscriptions.keys()) this.attach(handler)
      },
      () => turn === this.turn && this.drop(),
    )
  }

  private attach(handler: PushHandler): void {
    const { turn } = this
    const stop = this.channel?.subscribe(this.options.serverId, {
      request: handler.request,
      next: (payload) => turn === this.turn && handler.next(payload),
      dropped: () => turn === this.turn && this.drop(),
    })
    this.subscriptions.set(handler, stop)
  }

  private release(): void {
    const { channel } = this
    this.turn++
    this.channel = undefined
    clearTimeout(this.timer)
    if (!channel) return
    channel.close()
    for (const handler of this.subscriptions.keys()) this.subscriptions.set(handler, undefined)
    for (const handler of [...this.subscriptions.keys()]) handler.dropped?.()
  }

  private wait(ms: number, then: () => void): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(then, ms)
  }

  private enter(state: LiveSocket['state']): void {
    if (state === this.state) return
    this.state = state
    this.options.onChange()
  }
}
