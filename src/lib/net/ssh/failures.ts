import { hostAndPort } from '@/lib/address'
import { fail, toFailure } from '@/lib/failure'
import type { Endpoint } from '@/types/server'

/** RFC 4254, 5.1. */
const OPEN_CONNECT_FAILED = 2

export function failDropped(): never {
  fail({ kind: 'unreachable', reason: 'dropped' }, 'The SSH connection was lost.')
}

export function failDial(endpoint: Endpoint, error: unknown): never {
  const failure = toFailure(error)
  if (failure.kind !== 'unreachable' || failure.reason !== 'refused') throw error
  fail(
    failure,
    `${hostAndPort(endpoint)} refused the SSH connection. In Unraid, check Use SSH and its port under Settings › Management Access.`,
  )
}

/** `greeted`: the other side has named itself as an SSH server. */
export function failHandshake(endpoint: Endpoint, error: unknown, greeted: boolean): never {
  const { message } = toFailure(error)
  if (!greeted) {
    fail({ kind: 'unreachable', reason: 'other' }, `${hostAndPort(endpoint)} did not answer as an SSH server does.`)
  }
  if (/^Failed \w+ negotiation/.test(message)) {
    fail(
      { kind: 'refusal' },
      "The server's SSH settings rule out the algorithms that Belfry has. It needs ecdh-sha2-nistp256 or nistp384, and aes256-gcm@openssh.com.",
    )
  }
  if (/verification failed/.test(message)) {
    fail({ kind: 'badReply' }, 'The server could not prove that it holds its SSH host key.')
  }
  if (/closed|disconnected|disposed/.test(message)) failDropped()
  fail({ kind: 'unexpected' }, `The SSH handshake failed: ${message}`)
}

export function failTunnel(target: Endpoint, reason: number | undefined): never {
  if (reason === OPEN_CONNECT_FAILED) {
    fail({ kind: 'unreachable', reason: 'refused' }, `The server could not connect to ${hostAndPort(target)}.`)
  }
  fail({ kind: 'refusal' }, "The server's SSH settings do not allow port forwarding.")
}
