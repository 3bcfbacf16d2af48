import { STATUS_CODES } from 'node:http'
import { execute, GraphQLError } from 'graphql'
import type { GraphqlRequest } from '@/types/link'
import type { HttpReply } from '@/types/net'
import type { Headers, LoggedRequest, Unraid } from '../unraid'
import { prepare, type Rejection } from './execution'

const OFFLINE = { errors: [{ error: { name: 'InternalError', message: 'Graphql is offline.' } }] }

interface HttpRequest {
  method?: string
  path?: string
  /** Names in lower case. */
  headers: Headers
  body?: string
}

const json = (status: number, body: unknown): HttpReply => ({ status, body: JSON.stringify(body) })

const page = (status: number, location?: string): HttpReply => ({
  status,
  location,
  body: `<html><body><center><h1>${status} ${STATUS_CODES[status]}</h1></center><hr><center>nginx</center></body></html>`,
})

const coded = ({ code, errors }: Rejection) =>
  errors.map((error) => ({ ...error.toJSON(), extensions: { code, ...error.extensions } }))

function graphqlIn(body = ''): GraphqlRequest {
  try {
    const { query = '', variables } = JSON.parse(body)
    return { query, variables }
  } catch {
    return { query: '' }
  }
}

function log(server: Unraid, via: LoggedRequest['via'], { path, headers, body }: HttpRequest): LoggedRequest {
  const request = { via, path, headers, key: headers['x-api-key']?.toString(), at: Date.now(), ...graphqlIn(body) }
  server.requests.push(request)
  return request
}

/** What nginx, or a proxy before it, answers by itself. */
function frontDoorReply({ faults }: Unraid, { path = '/graphql', headers }: HttpRequest): HttpReply | undefined {
  const { requiredHeader, redirectTo, httpStatus } = faults
  if (requiredHeader && headers[requiredHeader.name.toLowerCase()] !== requiredHeader.value) return page(403)
  if (redirectTo) return page(302, redirectTo)
  if (httpStatus) return page(httpStatus)
  return path === '/graphql' ? undefined : page(404)
}

async function apiReply(server: Unraid, request: LoggedRequest, method = 'POST'): Promise<HttpReply> {
  if (server.faults.apiStopped) return json(200, OFFLINE)
  if (method !== 'POST') {
    return json(403, {
      errors: coded({ code: 'SANDBOX_DISABLED', errors: [new GraphQLError('Sandbox is disabled.')] }),
    })
  }
  const prepared = prepare(server, request)
  if ('errors' in prepared) return json(400, { errors: coded(prepared) })
  const { data, errors } = await execute(prepared)
  if (errors && data === undefined) return json(400, { errors: coded({ code: 'BAD_USER_INPUT', errors }) })
  const result = { errors: errors && coded({ code: 'INTERNAL_SERVER_ERROR', errors }), data }
  server.faults.rewrite?.(result, request)
  return json(200, result)
}

/** Undefined when the connection is to be cut with no reply. */
export async function answerRequest(server: Unraid, request: HttpRequest): Promise<HttpReply | undefined> {
  const { drop, delayMs } = server.faults
  const logged = log(server, 'http', request)
  if (drop === 'before') return undefined
  const reply = frontDoorReply(server, request) ?? (await apiReply(server, logged, request.method))
  if (delayMs) await server.wait(delayMs)
  return drop === 'after' ? undefined : reply
}

/** The reply that turns a socket away, or undefined if it may open. */
export function refuseUpgrade(server: Unraid, request: HttpRequest): HttpReply | undefined {
  log(server, 'upgrade', request)
  const { apiStopped, refuseSockets } = server.faults
  return frontDoorReply(server, request) ?? (apiStopped ? json(200, OFFLINE) : refuseSockets ? page(502) : undefined)
}
