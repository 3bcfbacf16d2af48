import { useEffect } from 'react'
import { connections, connectionStateOf } from '@/stores/connectionStore'
import { useServersStore } from '@/stores/serversStore'
import type { SavedServer } from '@/types/server'
import { useOnShow } from './useServerQuery'

const BETWEEN_ROUNDS_MS = 10_000

const lastSignOfLife = ({ lastSeenAt, updatedAt }: SavedServer) =>
  Math.max(Date.parse(lastSeenAt ?? updatedAt), Date.parse(updatedAt))

/** While this screen is on show, asks each server in turn whether it is there. */
export function useProbes(): void {
  const onShow = useOnShow()
  const edits = useServersStore(({ servers }) => servers.map(({ updatedAt }) => updatedAt).join())
  useEffect(() => {
    if (!onShow) return
    let stopped = false
    let timer: ReturnType<typeof setTimeout> | undefined
    const round = async () => {
      // One that is switched off takes a whole time-out, so the likeliest to answer go first.
      const servers = [...useServersStore.getState().servers].sort((a, b) => lastSignOfLife(b) - lastSignOfLife(a))
      for (const { id } of servers) {
        if (connectionStateOf(id).status !== 'live') await connections.get(id)?.probe()
        if (stopped) return
      }
      timer = setTimeout(round, BETWEEN_ROUNDS_MS)
    }
    void round()
    return () => {
      stopped = true
      clearTimeout(timer)
    }
  }, [onShow, edits])
}
