import { startTransition, useEffect, useState, type ComponentType } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { attempt, unwrap } from '@/lib/failure'
import type { Result } from '@/types/result'

/** A screen that lies behind another is loaded once that one has had time to settle. */
const BEHIND_DELAY_MS = 3000

/** A component whose code is loaded on first use. React.lazy would hold it back for 300 ms behind a fallback. */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let known: Result<{ default: ComponentType<Props> }> | undefined
  return function Deferred(props: Props) {
    const [loaded, setLoaded] = useState(known)
    const focused = useIsFocused()
    useEffect(() => {
      if (loaded) return
      const start = async () => {
        const result = await attempt(load)
        if (result.ok) known = result
        if (focused) setLoaded(result)
        else startTransition(() => setLoaded(result))
      }
      if (focused) return void start()
      const timer = setTimeout(start, BEHIND_DELAY_MS)
      return () => clearTimeout(timer)
    }, [loaded, focused])
    if (!loaded) return null
    const { default: Loaded } = unwrap(loaded)
    return <Loaded {...props} />
  }
}
