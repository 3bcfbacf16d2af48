import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { hideInSwitcher, useLockStore } from '@/stores/lockStore'
import { useSettingsStore } from '@/stores/settingsStore'
import LockScreen from './LockScreen'

interface Props {
  children: ReactNode
}

/** While locked, the app stays mounted but out of sight, so that a half-typed form or an open terminal is kept. */
export default function AppLock({ children }: Props) {
  const isOn = useSettingsStore((settings) => settings.appLock)
  const locked = useLockStore((state) => state.locked)
  // Here and not at launch, because Android may give the running app a new window.
  useEffect(() => {
    if (!isOn) return
    void hideInSwitcher(true)
    return () => void hideInSwitcher(false)
  }, [isOn])
  return (
    <>
      <View collapsable={false} aria-hidden={locked} style={[styles.app, locked && styles.hidden]}>
        {children}
      </View>
      {locked && <LockScreen />}
    </>
  )
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
})
