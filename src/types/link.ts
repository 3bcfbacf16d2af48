import type { HttpReply, Unsubscribe } from './net'
import type { Failure } from './result'
import type { Address } from './server'
import type { HostShell } from './shell'

export interface GraphqlRequest {
  query: string
  variables?: Record<string, unknown>
}

export interface PushHandler {
  request: GraphqlRequest
  /** One GraphQL result, unchecked. */
  next(payload: unknown): void
  /** The socket is gone, and this subscription with it. */
  dropped?(): void
}

/** One socket to one server. It does not reconnect: its owner opens another. */
export interface PushChannel {
  subscribe(serverId: string, handler: PushHandler): Unsubscribe
  close(): void
}

/** What every function in src/lib/api takes first: the ways to reach one server. */
export interface ServerLink {
  readonly serverId: string
  /** The API's version, such as 4.37.2. */
  apiVersion(): Promise<string>
  /** The address in use, home or away. */
  address(): Promise<Address>
  post(request: GraphqlRequest, signal: AbortSignal): Promise<HttpReply>
  /** A subscription that is renewed on each new socket. */
  subscribe(handler: PushHandler): Unsubscribe
  /** Missing when SSH is not set up, or waits for the owner (a refused login, a host key to confirm). */
  readonly shell: HostShell | undefined
  /** Hears how each request ended. */
  report(failure?: Failure): void
}

export type ConnectionStatus =
  | 'connecting'
  /** Data is arriving over the socket. */
  | 'live'
  /** The API answers, and there is no working socket. */
  | 'polling'
  /** No answer. Belfry keeps trying. */
  | 'offline'
  /** Waiting for the owner: a key, or consent. */
  | 'blocked'

export interface ConnectionState {
  status: ConnectionStatus
  /** The server has answered lately. Until then, what is on screen is from the cache and no action is offered. */
  answering: boolean
  /** Why it is offline or blocked. */
  failure?: Failure
  place?: 'home' | 'away'
  apiVersion?: string
  /** `blocked`: see `sshFailure`. */
  ssh: 'none' | 'ready' | 'blocked'
  sshFailure?: Failure
}
