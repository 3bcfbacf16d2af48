import { StyleSheet, View } from 'react-native'
import Page from '@/components/Page'
import SessionFrame from '@/components/session/SessionFrame'
import TerminalActions from '@/components/terminal/TerminalActions'
import TerminalCover from '@/components/terminal/TerminalCover'
import TerminalKeys from '@/components/terminal/TerminalKeys'
import TerminalNotice from '@/components/terminal/TerminalNotice'
import { useTerminal } from '@/components/terminal/useTerminal'
import { joinFacts } from '@/lib/format'
import type { ScreenProps } from '@/navigation/routes'
import { useServer } from '@/queries/server'

/** The host's terminal, or a container's console. */
export default function TerminalScreen({ route }: ScreenProps<'Terminal'>) {
  const container = route.params?.container
  const server = useServer()
  const { view, send, reconnect, phase, end, used, size, ctrlLatched, focused, hasSelection } = useTerminal(container)
  const open = phase === 'open'
  const facts = joinFacts(container ? 'Console' : server?.name, used && size && `${size.cols}×${size.rows}`)
  const failure = phase === 'ended' && end?.cause === 'failed' ? end.failure : undefined
  return (
    <Page
      dark
      title={container?.name ?? 'Terminal'}
      subtitle={facts}
      actions={used && <TerminalActions focused={focused} hasSelection={hasSelection} takesInput={open} send={send} />}
    >
      <SessionFrame keys={<TerminalKeys ctrlLatched={ctrlLatched} disabled={!open} send={send} />}>
        <View style={styles.screen}>{view}</View>
        {!used && <TerminalCover failure={failure} onRetry={reconnect} />}
        {used && end && <TerminalNotice end={end} reconnecting={phase === 'connecting'} onReconnect={reconnect} />}
      </SessionFrame>
    </Page>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
