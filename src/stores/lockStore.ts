import { create } from 'zustand'
import { attempt } from '@/lib/failure'
import { services } from '@/lib/services'
import type { Unsubscribe } from '@/types/net'
import { useSessionStore } from './sessionStore'
import { useSettingsStore } from './settingsStore'
import { showToast } from './toastStore'

/** On older Androids the passcode screen is another app, whose answer comes just before Belfry is in front again. */
const PROMPT_CLOSES_MS = 2000

interface LockState {
  locked: boolean
  /** The system's prompt is up. */
  asking: boolean
  /** It has been answered since Belfry was locked, and does not come up again by itself. */
  asked: boolean
}

export const useLockStore = create<LockState>(() => ({ locked: false, asking: false, asked: false }))

let answeredAt = 0

/** A prompt that fails is a refusal. */
async function ask(prompt: string) {
  useLockStore.setState({ asking: true })
  const answer = await attempt(() => services().deviceLock.confirmOwner(prompt))
  answeredAt = Date.now()
  const outcome = answer.ok ? answer.value : 'refused'
  useLockStore.setState(({ locked }) => ({ asking: false, locked: locked && outcome === 'refused', asked: true }))
  return outcome
}

export async function unlock(): Promise<void> {
  if (useLockStore.getState().asking || (await ask('Unlock Belfry')) !== 'unprotected') return
  // Only someone who knew the passcode could remove it, and there is nothing left to ask for.
  await useSettingsStore.change({ appLock: false })
  showToast('The app lock is off, because this device no longer has a passcode.', true)
}

/** Both ways ask first: on, to prove that the owner can get back in; off, to prove that it is the owner. */
export async function switchAppLock(appLock: boolean): Promise<void> {
  if (useLockStore.getState().asking) return
  const outcome = await ask(appLock ? 'Turn on the app lock' : 'Turn off the app lock')
  if (outcome === 'unprotected' && appLock) showToast('Set a passcode for this device first.', true)
  else if (outcome !== 'refused') await useSettingsStore.change({ appLock })
}

export async function hideInSwitcher(hidden: boolean): Promise<void> {
  const result = await attempt(() => services().deviceLock.hideInSwitcher(hidden))
  if (hidden && !result.ok) showToast('Belfry could not hide itself in the task switcher.', true)
}

/** With the app lock on, locks Belfry now and whenever it leaves the foreground. */
export function keepLocked(): Unsubscribe {
  const lock = () => useLockStore.setState({ locked: useSettingsStore.getState().appLock, asked: false })
  lock()
  const stops = [
    useSettingsStore.subscribe(({ appLock }) => appLock || useLockStore.setState({ locked: false })),
    useSessionStore.subscribe(({ foreground }, before) => {
      const isBackFromPrompt = foreground && Math.abs(Date.now() - answeredAt) < PROMPT_CLOSES_MS
      if (foreground !== before.foreground && !isBackFromPrompt) lock()
    }),
  ]
  return () => stops.forEach((stop) => stop())
}
