import type { GraphqlRequest } from '@/types/link'

/** What the server does wrong on demand. Fields are named by type and field, such as "DockerMutations.stop". */
export interface Faults {
  /** These fields fail, with this message. */
  refuse?: Record<string, string>
  /** These fields wait until `server.release()`. */
  hang?: string[]
  /** Every request and socket gets this status and an HTML page, as from a proxy. */
  httpStatus?: number
  /** Every request and socket gets a 302 to this URL. */
  redirectTo?: string
  /** Without this header, a request or socket gets a 403. */
  requiredHeader?: { name: string; value: string }
  /** nginx is up and the API process is not: "Graphql is offline." */
  apiStopped?: boolean
  /** Added to each HTTP reply, after the request has been carried out. */
  delayMs?: number
  /** Cuts the connection of each HTTP request: before it is carried out, after that, or halfway through the reply. */
  drop?: 'before' | 'after' | 'midReply'
  /** New sockets are turned away. `server.dropSockets()` cuts the open ones. */
  refuseSockets?: boolean
  /** Sockets stay open and send nothing. */
  silenceSockets?: boolean
  /** Edits each result in place before it goes out, for what no schema allows: nulls, unknown enum values. */
  rewrite?(result: { data?: unknown; errors?: unknown }, request: GraphqlRequest): void
}
