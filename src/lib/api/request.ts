import { withDeadline } from '@/lib/deadline'
import { fail, toFailure } from '@/lib/failure'
import { API_SINCE, featuresOf, type Features } from '@/lib/features'
import type { GraphqlRequest, ServerLink } from '@/types/link'
import type { Unsubscribe } from '@/types/net'
import type { Failure } from '@/types/result'
import { documentFor, type Operation } from './operation'
import { resultIn, valueIn } from './reply'

type Variables = GraphqlRequest['variables']

export async function features(link: ServerLink): Promise<Features> {
  return featuresOf(await link.apiVersion())
}

async function requestFor(link: ServerLink, operation: Operation<unknown>, variables?: Variables) {
  const { document, needs } = operation
  // An operation that is the same on every release does not wait for the version.
  const has = typeof document === 'string' && !needs ? featuresOf(API_SINCE.belfry) : await features(link)
  if (needs && !has[needs]) fail({ kind: 'tooOld' }, `This needs Unraid API ${API_SINCE[needs]} or later.`)
  return { query: documentFor(operation, has), variables }
}

/** Sends a query or a mutation, once. Throws a FailureError: callers wrap their whole job in `attempt`. */
export async function send<T>(
  link: ServerLink,
  operation: Operation<T>,
  variables?: Variables,
  timeoutMs?: number,
): Promise<T> {
  let sent = false
  try {
    const reply = await withDeadline(async (signal) => {
      const request = await requestFor(link, operation, variables)
      sent = true
      return link.post(request, signal)
    }, timeoutMs)
    const value = valueIn(resultIn(reply), operation)
    link.report()
    return value
  } catch (error) {
    if (sent) link.report(toFailure(error))
    throw error
  }
}

interface Watcher<T> {
  next(value: T): void
  failed?(failure: Failure): void
  /** The socket is gone. The subscription starts again by itself on the next one. */
  dropped?(): void
}

/** Follows a subscription, across reconnections, until the returned function is called. */
export function watch<T>(link: ServerLink, operation: Operation<T>, watcher: Watcher<T>): Unsubscribe {
  let stop: Unsubscribe | undefined
  let stopped = false
  const next = (payload: unknown) => {
    try {
      watcher.next(valueIn(payload, operation))
    } catch (error) {
      const failure = toFailure(error)
      if (failure.kind === 'auth') link.report(failure)
      watcher.failed?.(failure)
    }
  }
  requestFor(link, operation).then(
    (request) => {
      if (!stopped) stop = link.subscribe({ request, next, dropped: watcher.dropped })
    },
    (error) => {
      if (!stopped) watcher.failed?.(toFailure(error))
    },
  )
  return () => {
    stopped = true
    stop?.()
  }
}
