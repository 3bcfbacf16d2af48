import { StyleSheet, View } from 'react-native'
import Banner from '@/components/Banner'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import type { IconName } from '@/icons'
import { SPACE, type Tone } from '@/lib/theme'
import { useHasSsh } from '@/queries/server'
import { IDLE_MINUTES } from '@/stores/terminalSession'
import type { TerminalEnd } from '@/types/terminal'

function noticeOf(end: TerminalEnd): { tone: Tone; icon?: IconName; message: string } {
  switch (end.cause) {
    case 'idle':
      return { tone: 'amber', icon: 'clock', message: `Session closed after ${IDLE_MINUTES} minutes without input.` }
    case 'dropped':
      return { tone: 'amber', icon: 'unplug', message: 'The connection was lost.' }
    case 'exited':
      return { tone: 'blue', message: `The session ended${end.exitCode ? ` with exit code ${end.exitCode}` : ''}.` }
    case 'failed':
      return { tone: 'red', message: end.failure.message }
  }
}

interface Props {
  end: TerminalEnd
  reconnecting: boolean
  onReconnect(): void
}

/** Says why a session is over, under what it left on the screen. */
export default function TerminalNotice({ end, reconnecting, onReconnect }: Props) {
  const action = useHasSsh() ? { label: 'Reconnect', busy: reconnecting, onPress: onReconnect } : undefined
  return (
    <View style={styles.notice}>
      <Banner {...noticeOf(end)} action={action}>
        <NeedsSsh />
      </Banner>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.row },
})
