import { pause } from '@/lib/deadline'
import { fail } from '@/lib/failure'
import { answerRequest, refuseUpgrade } from '../../dev/server/graphql/http'
import { serveSocket } from '../../dev/server/graphql/socket'

const LONGEST_JITTER_MS = 3000

const cut = (reason) => fail({ kind: 'unreachable', reason }, 'The link failed.')
const untilAborted = (signal) => new Promise((resolve) => signal.addEventListener('abort', resolve))

/**
 * The network between the app and in-memory servers, by host name. Its `mode` is `clear`, `jitter` (replies overtake
 * each other) or `stall` (whatever is sent is lost, and nothing is closed).
 */
export function faultyLink(servers, random) {
  const link = { mode: 'clear', sockets: new Set(), web }
  const latency = () => (link.mode === 'jitter' ? random.next() * LONGEST_JITTER_MS : 10)

  async function cross(signal) {
    await (link.mode === 'stall' ? untilAborted(signal) : pause(latency()))
    if (signal.aborted) cut('dropped')
  }

  async function post(server, request) {
    await cross(request.signal)
    if (!server.reachable) cut('refused')
    const { drop } = server.faults
    const reply = await answerRequest(server, request)
    await cross(request.signal)
    if (!reply) cut('dropped')
    // Half of a reply, as a proxy that ends its replies by closing passes it on.
    if (drop === 'midReply') return random.next() < 0.5 ? cut('dropped') : { ...reply, body: reply.body.slice(0, 30) }
    return reply
  }

  function openSocket(server) {
    let far
    const end = () => {
      if (socket.readyState === 3) return
      socket.readyState = 3
      link.sockets.delete(socket)
      far?.closed()
      queueMicrotask(() => socket.onclose?.({ code: 1006, reason: '' }))
    }
    // A stream that has lost anything is half-open for good.
    const carry = (deliver) => {
      socket.halfOpen ||= link.mode === 'stall'
      if (!socket.halfOpen) queueMicrotask(() => socket.readyState !== 3 && deliver())
    }
    const socket = { readyState: 0, halfOpen: false, close: end, send: (text) => carry(() => far.receive(text)) }
    link.sockets.add(socket)
    const accept = () => {
      if (!server.reachable || refuseUpgrade(server, { headers: {} })) return end()
      far = serveSocket(server, { send: (data) => carry(() => socket.onmessage?.({ data })), close: () => carry(end) })
      socket.readyState = 1
      socket.onopen?.()
    }
    setTimeout(() => carry(accept), latency())
    return socket
  }

  function web({ host }) {
    return {
      post: (_path, request) => post(servers[host], request),
      openSocket: () => openSocket(servers[host]),
      close() {},
    }
  }
  return link
}
