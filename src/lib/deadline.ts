import { FailureError } from './failure'

export const REQUEST_TIMEOUT_MS = 15_000

/** Fails as a timeout, and aborts `work`, when it takes longer than `ms`. */
export function withDeadline<T>(work: (signal: AbortSignal) => Promise<T>, ms = REQUEST_TIMEOUT_MS): Promise<T> {
  const controller = new AbortController()
  return new Promise<T>((resolve, reject) => {
    const running = work(controller.signal)
    const timer = setTimeout(() => {
      reject(new FailureError({ kind: 'timeout', message: `The server did not answer within ${ms / 1000} s.` }))
      controller.abort()
    }, ms)
    running.finally(() => clearTimeout(timer)).then(resolve, reject)
  })
}

export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms))
}
