import { useEffect, useImperativeHandle, useRef } from 'react'
import type { PageHostProps } from '@/types/services'

const LINE_TO_APP = '<script>window.ReactNativeWebView={postMessage:(text)=>parent.postMessage(text,"*")}</script>'
const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 }

/** An iframe in place of the phone's web view. The page and its messages are the same. */
export default function PageHost({ html, label, onMessage, ref }: PageHostProps) {
  const frame = useRef<HTMLIFrameElement>(null)
  useImperativeHandle(
    ref,
    () => ({ post: (text) => frame.current?.contentWindow?.postMessage(text, '*'), raiseKeyboard: () => undefined }),
    [],
  )
  useEffect(() => {
    const receive = (event: MessageEvent) => event.source === frame.current?.contentWindow && onMessage(event.data)
    window.addEventListener('message', receive)
    return () => window.removeEventListener('message', receive)
  }, [onMessage])
  const page = html.replace('<style>', `${LINE_TO_APP}<style>`)
  return <iframe ref={frame} title={label} srcDoc={page} sandbox="allow-scripts" style={FRAME_STYLE} />
}
