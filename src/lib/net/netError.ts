import { hostAndPort } from '@/lib/address'
import { FailureError } from '@/lib/failure'
import type { Failure } from '@/types/result'
import type { Endpoint } from '@/types/server'

const FAILURES = {
  nameNotFound: ({ host }) => ({
    kind: 'unreachable',
    reason: 'nameNotFound',
    message: `The name ${host} was not found. Check its spelling, or use the server's IP address.`,
  }),
  refused: ({ host, port }) => ({
    kind: 'unreachable',
    reason: 'refused',
    message: `${host} refused the connection on port ${port}. Check the port, and that the server has started.`,
  }),
  timeout: (endpoint) => ({
    kind: 'timeout',
    message: `${hostAndPort(endpoint)} did not answer. Check that the server is on, and that this device is on its network or VPN.`,
  }),
  noRoute: ({ host }) => ({
    kind: 'unreachable',
    reason: 'other',
    message: `${host} cannot be reached from here. Check that the server is on, and that this device is on its network or VPN.`,
  }),
  noNetwork: () => ({ kind: 'unreachable', reason: 'noNetwork', message: 'This device has no network.' }),
  /** iOS gives one error for having no network and for an app that may not use the local one. */
  notAllowed: ({ host }) => ({
    kind: 'unreachable',
    reason: 'other',
    message: `${host} cannot be reached. Allow Belfry in Settings › Privacy & Security › Local Network, then try again.`,
  }),
  dropped: ({ host }) => ({ kind: 'unreachable', reason: 'dropped', message: `The connection to ${host} was lost.` }),
  untrusted: ({ host }) => ({
    kind: 'certificate',
    reason: 'untrusted',
    message: `This device does not trust the certificate of ${host}. Edit the server and tap Test to review it.`,
  }),
  changed: ({ host }) => ({
    kind: 'certificate',
    reason: 'changed',
    message: `Certificate changed. ${host} no longer shows the one you trusted, so nothing was sent. Edit the server and tap Test to review it.`,
  }),
  handshake: (endpoint) => ({
    kind: 'certificate',
    reason: 'handshake',
    message: `No secure connection could be made to ${hostAndPort(endpoint)}. That port may speak plain HTTP.`,
  }),
  notHttp: (endpoint) => ({
    kind: 'notUnraid',
    message: `${hostAndPort(endpoint)} answers, but not as a web server. Use the port of Unraid's web interface.`,
  }),
} satisfies Record<string, (endpoint: Endpoint) => Failure>

export type NetCause = keyof typeof FAILURES

/** One wording for each way that a connection fails, whichever socket met it. */
export const netError = (cause: NetCause, endpoint: Endpoint) => new FailureError(FAILURES[cause](endpoint))
