/** A PushChannel that emits what the test tells it to. Hand `open` to a Connection. */
export function scriptedPush() {
  const channels = []
  const current = () => channels.findLast((channel) => !channel.closed)
  return {
    channels,
    open(options) {
      const handlers = new Set()
      const channel = {
        options,
        handlers,
        openedAt: Date.now(),
        closed: false,
        subscribe(_serverId, handler) {
          handlers.add(handler)
          return () => handlers.delete(handler)
        },
        close: () => void (channel.closed = true),
      }
      channels.push(channel)
      return channel
    },
    emit(field, payload, channel = current()) {
      for (const handler of [...channel.handlers]) if (handler.request.query.includes(field)) handler.next(payload)
    },
    drop: () => [...(current()?.handlers ?? [])].forEach((handler) => handler.dropped()),
  }
}
