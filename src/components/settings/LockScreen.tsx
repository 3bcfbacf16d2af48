import { useEffect, useState } from 'react'
import { BackHandler, Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import { useAndroidBack } from '@/components/useAndroidBack'
import { usePagePadding } from '@/components/usePagePadding'
import { useTheme } from '@/components/useTheme'
import { deleteLocalData } from '@/stores/deleteLocalData'
import { unlock, useLockStore } from '@/stores/lockStore'
import { useSessionStore } from '@/stores/sessionStore'
import type { Result } from '@/types/result'

export default function LockScreen() {
  const { page } = useTheme()
  const padding = usePagePadding()
  const foreground = useSessionStore((state) => state.foreground)
  const asked = useLockStore((state) => state.asked)
  const [isStuck, setStuck] = useState(false)
  const [deletion, setDeletion] = useState<Result<void>>()
  // It must close nothing behind the lock. Listening once the prompt has gone puts it ahead of the navigator at launch.
  useAndroidBack(() => BackHandler.exitApp(), asked)
  useEffect(() => {
    if (foreground && !asked) void unlock()
  }, [foreground, asked])

  return (
    <View role="dialog" aria-modal aria-label="App lock" style={[StyleSheet.absoluteFill, { backgroundColor: page }]}>
      {/* Only taking the focus gets the keyboard away from a terminal's web view. */}
      <TextInput
        aria-hidden
        autoFocus
        tabIndex={-1}
        showSoftInputOnFocus={false}
        onFocus={Keyboard.dismiss}
        style={styles.unseen}
      />
      <ScrollView contentContainerStyle={[padding, styles.content]}>
        {isStuck ? (
          <EmptyState
            icon="trash"
            title="Start afresh?"
            hint="The only other way in is to delete every server, API key and password that Belfry keeps on this device. The cloud copy and your other devices are not touched."
          >
            <Button
              variant="filled"
              tone="red"
              label="Delete all local data"
              onPress={() => deleteLocalData().then(setDeletion)}
            />
          </EmptyState>
        ) : (
          <EmptyState icon="lock" title="Belfry is locked" hint="Unlock it with your face, fingerprint or passcode.">
            <Button variant="filled" label="Unlock" onPress={unlock} />
          </EmptyState>
        )}
        {deletion?.ok === false && <Banner tone="red" message={deletion.failure.message} />}
        <Button variant="bare" label={isStuck ? 'Cancel' : 'Cannot unlock?'} onPress={() => setStuck(!isStuck)} />
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
})
