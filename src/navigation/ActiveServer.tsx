import type { ReactNode } from 'react'
import { ServerScope } from '@/queries/server'
import { useActiveServerId } from './useActiveServerId'

interface Props {
  children: ReactNode
}

/** What is inside is about the active server, and starts afresh at a switch. */
export default function ActiveServer({ children }: Props) {
  const serverId = useActiveServerId()
  if (!serverId) return null
  return (
    <ServerScope key={serverId} value={serverId}>
      {children}
    </ServerScope>
  )
}
