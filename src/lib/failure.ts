import type { Failure, FailureCause, Result } from '@/types/result'

/** How a Failure travels through code that throws. */
export class FailureError extends Error {
  readonly failure: Failure

  constructor(failure: Failure) {
    super(failure.message)
    this.failure = failure
  }
}

export function fail(cause: FailureCause, message: string): never {
  throw new FailureError({ ...cause, message })
}

export function toFailure(error: unknown): Failure {
  if (error instanceof FailureError) return error.failure
  return { kind: 'unexpected', message: error instanceof Error ? error.message : 'Something went wrong.' }
}

export async function attempt<T>(work: () => Promise<T> | T): Promise<Result<T>> {
  try {
    return { ok: true, value: await work() }
  } catch (error) {
    return { ok: false, failure: toFailure(error) }
  }
}

export function unwrap<T>(result: Result<T>): T {
  if (!result.ok) throw new FailureError(result.failure)
  return result.value
}
