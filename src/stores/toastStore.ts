import { create } from 'zustand'
import type { Result } from '@/types/result'

const NOTICE_MS = 2500
const ERROR_MS = 7000

interface ToastState {
  toast?: { text: string; isError: boolean }
}

export const useToastStore = create<ToastState>(() => ({}))

let timer: ReturnType<typeof setTimeout> | undefined

function hideToast(): void {
  clearTimeout(timer)
  useToastStore.setState({ toast: undefined })
}

export function showToast(text: string, isError = false): void {
  clearTimeout(timer)
  useToastStore.setState({ toast: { text, isError } })
  timer = setTimeout(hideToast, isError ? ERROR_MS : NOTICE_MS)
}

/** Shows the result's failure, if it has one, and passes the result on. */
export function toastFailure<T>(result: Result<T>): Result<T> {
  if (!result.ok) showToast(result.failure.message, true)
  return result
}
