import { interruptions, type Activity } from '@/lib/powerRules'
import { confirm } from '@/stores/confirmStore'

interface Question {
  title: string
  confirmLabel: string
  /** What comes afterwards. */
  outlook?: string
}

/** Asks before anything that stops the array, and lists what that would cut short. */
export function confirmInterruption({ outlook, ...question }: Question, activity: Activity): Promise<boolean> {
  const message = [...interruptions(activity), outlook].filter(Boolean).join('\n\n')
  return confirm({ ...question, message, destructive: true })
}
