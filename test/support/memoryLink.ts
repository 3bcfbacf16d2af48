import { fail } from '@/lib/failure'
import { answerRequest } from '../../dev/server/graphql/http'
import { serveSocket } from '../../dev/server/graphql/socket'
import { TEST_LOGIN } from '../../dev/testLogin'

/** A ServerLink straight to an in-memory server, for the functions of src/lib/api. `shell` is a `memoryShell`. */
export function memoryLink(server, { key = TEST_LOGIN.adminKey, shell = undefined } = {}) {
  return {
    serverId: 'in-memory',
    shell,
    apiVersion: async () => server.state.apiVersion,
    address: async () => ({ host: '127.0.0.1', port: 443, useHttps: true }),
    report: () => undefined,
    async post(request) {
      if (!server.reachable) fail({ kind: 'unreachable', reason: 'refused' }, 'The port refused the connection.')
      const reply = await answerRequest(server, { headers: { 'x-api-key': key }, body: JSON.stringify(request) })
      if (reply && server.faults.drop !== 'midReply') return reply
      fail({ kind: 'unreachable', reason: 'dropped' }, 'The connection was cut.')
    },
    subscribe({ request, next, dropped }) {
      const socket = serveSocket(server, {
        close: () => dropped?.(),
        send(text) {
          const { type, payload } = JSON.parse(text)
          if (type === 'next') next(payload)
          if (type === 'error') next({ errors: payload })
          if (type === 'connection_ack') void say({ id: '1', type: 'subscribe', payload: request })
        },
      })
      const say = async (message) => socket.receive(JSON.stringify(await message))
      void say({ type: 'connection_init', payload: { 'x-api-key': key } })
      return socket.closed
    },
  }
}
