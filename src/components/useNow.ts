import { useEffect, useState } from 'react'
import { useOnShow } from '@/queries/useServerQuery'

/** The time, renewed while the screen is on show. */
export function useNow(everyMs = 30_000): number {
  const [now, setNow] = useState(Date.now)
  const onShow = useOnShow()
  useEffect(() => {
    if (!onShow) return
    const timer = setTimeout(() => setNow(Date.now()), Math.min(everyMs, now + everyMs - Date.now()))
    return () => clearTimeout(timer)
  }, [onShow, everyMs, now])
  return now
}
