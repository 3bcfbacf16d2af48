import * as z from '@/lib/zod'
import { create } from 'zustand'
import { createSavedStore } from './savedStore'

interface SessionState {
  /** All that was stored has been read. */
  ready: boolean
  foreground: boolean
}

export const useSessionStore = create<SessionState>(() => ({ ready: false, foreground: true }))

export const setForeground = (foreground: boolean): void => useSessionStore.setState({ foreground })

/** The id may be that of a server that has since been deleted. */
export const useActiveServerStore = createSavedStore<{ serverId?: string }>(
  'activeServer',
  { label: 'which server was open', schema: z.object({ serverId: z.optional(z.string()) }) },
  {},
)

/** The switch holds for this run even if it cannot be saved. */
export async function selectServer(serverId: string): Promise<void> {
  const saved = await useActiveServerStore.change({ serverId })
  if (!saved.ok) useActiveServerStore.setState({ serverId })
}
