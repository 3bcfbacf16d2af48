import { ScrollView, StyleSheet } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import LoadingState from '@/components/LoadingState'
import type { IconName } from '@/icons'
import { FIXED } from '@/lib/theme'
import type { VncEnd, VncState } from '@/types/vnc'

interface Words {
  icon: IconName
  title: string
  hint?: string
  retry?: string
}

const ENDINGS: Record<VncEnd, Words> = {
  dropped: {
    icon: 'unplug',
    title: 'Connection lost',
    hint: "The link to the VM's screen was cut.",
    retry: 'Reconnect',
  },
  notRunning: { icon: 'power', title: 'The VM has stopped', hint: 'Start it from the list to see its screen again.' },
  paused: { icon: 'pause', title: 'The VM is paused', hint: 'Its screen comes back when it is resumed.' },
  asleep: { icon: 'moon', title: 'The VM is asleep', hint: 'Resume it from the list to wake it.' },
  crashed: { icon: 'alert', title: 'The VM has crashed', hint: 'Force Stop it from the list, then start it again.' },
  spice: {
    icon: 'monitorOff',
    title: 'This VM uses SPICE',
    hint: 'Belfry shows VNC only. Stop the VM, edit it in Unraid, and set VM Console Protocol to VNC.',
  },
  none: {
    icon: 'monitorOff',
    title: 'This VM has no virtual screen',
    hint: 'Its picture goes to a graphics card, or nowhere. To see it here, stop the VM, edit it in Unraid, and add the Virtual graphics card.',
  },
  noPort: {
    icon: 'monitorOff',
    title: 'This VM has no VNC port',
    hint: 'Stop the VM, edit it in Unraid, and set VM Console AutoPort to Yes.',
  },
}

function wordsFor(state: VncState): Words | undefined {
  if (state.step === 'ended') return ENDINGS[state.cause]
  if (state.step !== 'failed') return undefined
  return { icon: 'error', title: 'Could not connect', hint: state.message, retry: 'Retry' }
}

interface Props {
  state: VncState
  onRetry(): void
  onClose(): void
}

/** Covers the page while there is no live picture. */
export default function VncNotice({ state, onRetry, onClose }: Props) {
  const words = wordsFor(state)
  return (
    <ScrollView
      aria-live="polite"
      style={[StyleSheet.absoluteFill, { backgroundColor: FIXED.black }]}
      contentContainerStyle={styles.content}
    >
      {state.step === 'connecting' && <LoadingState label="Connecting…" />}
      {words && (
        <EmptyState icon={words.icon} title={words.title} hint={words.hint}>
          {words.retry ? (
            <Button variant="filled" label={words.retry} onPress={() => onRetry()} />
          ) : (
            <Button label="Back to VMs" onPress={() => onClose()} />
          )}
        </EmptyState>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
})
