import { fail } from '@/lib/failure'
import type { PushChannel } from '@/types/link'
import type { TextSocket } from '@/types/net'

export interface PushOptions {
  serverId: string
  openSocket(protocol: string): TextSocket
  connectionParams: Record<string, string>
}

export function openPushChannel(options: PushOptions): PushChannel {
  fail({ kind: 'unexpected' }, 'Not built yet.')
}
