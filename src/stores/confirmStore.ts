import { create } from 'zustand'

interface Question {
  title: string
  /** What is at stake. */
  message?: string
  confirmLabel?: string
  cancelLabel?: string
  /** Red, for what interrupts or cannot be undone. */
  destructive?: boolean
}

interface ConfirmState {
  asked?: Question & { answer(confirmed: boolean): void }
}

export const useConfirmStore = create<ConfirmState>(() => ({}))

/** Asks the owner, over whatever is open. A question that another replaces counts as declined. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmStore.getState().asked?.answer(false)
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useConfirmStore.setState(({ asked }) => (asked?.answer === answer ? { asked: undefined } : {}))
      resolve(confirmed)
    }
    useConfirmStore.setState({ asked: { ...question, answer } })
  })
}
