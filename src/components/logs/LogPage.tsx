import { useDeferredValue, useMemo, useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { copyText } from '@/components/copyText'
import Greyed from '@/components/Greyed'
import IconButton from '@/components/IconButton'
import Page from '@/components/Page'
import SearchField from '@/components/SearchField'
import { counted } from '@/lib/format'
import { linesWith, searchFor, textToCopy } from '@/lib/logText'
import { SPACE } from '@/lib/theme'
import { useLog } from '@/queries/logs'
import type { LogStore } from '@/stores/logStore'
import { showToast } from '@/stores/toastStore'
import LogBody from './LogBody'

const LONGEST_SEARCH = 500

function Controls({ log, search }: { log: LogStore; search: RegExp | undefined }) {
  const paused = useStore(log, (state) => state.paused)
  const isFollowing = useStore(log, (state) => state.autoscroll === 'on')
  const { setPaused, setAutoscroll } = log.getState()
  const copy = () => {
    const { text, count, isAll } = textToCopy(linesWith(log.getState().lines, search))
    if (count === 0) showToast('There is no line to copy.')
    else void copyText(text, `Copied ${isAll ? '' : 'the newest '}${counted(count, 'line')}`)
  }
  return (
    <>
      <IconButton
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        onPress={() => setPaused(!paused)}
      />
      <IconButton
        icon="toBottom"
        label="Autoscroll"
        on={isFollowing}
        onPress={() => setAutoscroll(isFollowing ? 'off' : 'on')}
      />
      <IconButton icon="copy" label="Copy" onPress={copy} />
    </>
  )
}

interface Props {
  title: string
  subtitle?: string
  /** With none, the system log. */
  containerId?: string
}

export default function LogPage({ title, subtitle, containerId }: Props) {
  const log = useLog(containerId)
  const { left, right, bottom } = useSafeAreaInsets()
  const [typed, setTyped] = useState('')
  const searched = useDeferredValue(typed)
  const search = useMemo(() => searchFor(searched), [searched])
  return (
    <Page title={title} subtitle={subtitle} actions={<Controls log={log} search={search} />}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.body}>
        <View style={[styles.search, { marginLeft: left, marginRight: right }]}>
          <SearchField label="Search the log" maxLength={LONGEST_SEARCH} value={typed} onChangeText={setTyped} />
        </View>
        <Greyed>
          <LogBody log={log} search={search} hasStderr={!!containerId} />
        </Greyed>
      </KeyboardAvoidingView>
    </Page>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  search: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.row },
})
