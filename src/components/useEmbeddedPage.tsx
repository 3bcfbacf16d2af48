import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react'
import { attempt, unwrap } from '@/lib/failure'
import { services } from '@/lib/services'
import type { Result } from '@/types/result'
import type { PageHandle } from '@/types/services'

interface Options<ToPage, FromPage> {
  /** A function of the module, not of the render: `() => import('@/generated/terminal.json')`. */
  load(): Promise<{ html: string }>
  label: string
  onMessage(message: FromPage): void
  /** Also of the module: tells the messages that make the page focus a field. */
  wantsKeyboard?(message: ToPage): boolean
}

interface EmbeddedPage<ToPage> {
  /** Fills its parent. */
  view: ReactNode
  send(message: ToPage): void
}

/**
 * The app's end of the line to a page of embed/. The page speaks first: what is sent before that is lost. If the
 * system kills the page, it is loaded anew, empty, and speaks first again.
 */
export function useEmbeddedPage<ToPage, FromPage>({
  load,
  label,
  onMessage,
  wantsKeyboard,
}: Options<ToPage, FromPage>): EmbeddedPage<ToPage> {
  const { PageHost } = services()
  const page = useRef<PageHandle>(null)
  const [loaded, setLoaded] = useState<Result<{ html: string }>>()
  useEffect(() => void attempt(load).then(setLoaded), [load])

  return {
    view: loaded && (
      <PageHost ref={page} html={unwrap(loaded).html} label={label} onMessage={(text) => onMessage(JSON.parse(text))} />
    ),
    send: useCallback(
      (message) => {
        page.current?.post(JSON.stringify(message))
        if (wantsKeyboard?.(message)) page.current?.raiseKeyboard()
      },
      [wantsKeyboard],
    ),
  }
}
