import { useEffect, useReducer, useState } from 'react'
import { addOrientationChangeListener } from 'expo-screen-orientation'
import { useStore } from 'zustand'
import { copyText } from '@/components/copyText'
import { useEmbeddedPage } from '@/components/useEmbeddedPage'
import { useHasSsh, useServerId } from '@/queries/server'
import { useLockStore } from '@/stores/lockStore'
import { useSettingsStore } from '@/stores/settingsStore'
import { TerminalSession } from '@/stores/terminalSession'
import type { ConsoleTarget, FromTerminal, ToTerminal } from '@/types/terminal'

const load = () => import('@/generated/terminal.json')
const wantsKeyboard = (message: ToTerminal) =>
  message.type === 'opened' || (message.type === 'keyboard' && message.shown)

/** A terminal's page and its session, for as long as the screen is there. */
export function useTerminal(container: ConsoleTarget | undefined) {
  const serverId = useServerId()
  const hasSsh = useHasSsh()
  const fontSize = useSettingsStore((settings) => settings.terminalFontSize)
  const [session] = useState(() => new TerminalSession(serverId, container))
  const state = useStore(session.store)
  const locked = useLockStore((lock) => lock.locked)
  const [pagesLoaded, countPage] = useReducer((count: number) => count + 1, 0)

  const { view, send } = useEmbeddedPage<ToTerminal, FromTerminal>({
    load,
    wantsKeyboard,
    label: 'Terminal',
    onMessage(message) {
      if (message.type === 'ready') {
        // Before the session answers, so that what it restores wraps at the right width.
        send({ type: 'fit', fontSize })
        countPage()
      }
      if (message.type === 'copied') void copyText(message.text)
      else if (message.type === 'pinched') void useSettingsStore.change({ terminalFontSize: message.fontSize })
      else session.receive(message)
    },
  })

  useEffect(() => session.attach(send), [session, send])

  useEffect(() => {
    if (pagesLoaded === 0) return
    const fit = () => send({ type: 'fit', fontSize })
    const rotation = addOrientationChangeListener(fit)
    fit()
    return () => rotation.remove()
  }, [pagesLoaded, fontSize, send])

  // Once the owner has set SSH up or trusted its key, no further tap is needed.
  useEffect(() => {
    if (hasSsh && session.store.getState().end?.cause === 'failed') session.reconnect()
  }, [hasSsh, session])

  // The lock only covers the page, which would go on taking keys.
  useEffect(() => {
    if (locked && state.focused) send({ type: 'keyboard', shown: false })
  }, [locked, state.focused, send])

  return { ...state, view, send, reconnect: () => session.reconnect() }
}
