import { startTransition, useEffect, useState, type ComponentType } from 'react'
import { AppState } from 'react-native'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import AppTheme from '@/components/AppTheme'
import ConfirmHost from '@/components/layers/ConfirmHost'
import LayerHost from '@/components/layers/LayerHost'
import ToastHost from '@/components/layers/ToastHost'
import ServerFormHost from '@/components/servers/ServerFormHost'
import AppLock from '@/components/settings/AppLock'
import Navigation from '@/navigation/Navigation'
import Screens from '@/navigation/Screens'
import { expectFirstScreen } from '@/stores/firstScreen'
import { setForeground, useSessionStore } from '@/stores/sessionStore'
import { startApp } from '@/stores/startApp'
import type { Services } from '@/types/services'

function App({ onDrawn }: { onDrawn(): void }) {
  const ready = useSessionStore((state) => state.ready)
  const [shown, setShown] = useState(false)
  // A transition gives way to the server's replies, so the first screen can open with fresh figures.
  useEffect(() => startTransition(() => setShown(ready)), [ready])
  useEffect(() => void (shown && onDrawn()), [shown, onDrawn])
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {shown && (
        <AppTheme>
          <Navigation>
            <AppLock>
              <LayerHost>
                <Screens />
                <ServerFormHost />
                <ConfirmHost />
              </LayerHost>
              <ToastHost />
            </AppLock>
          </Navigation>
        </AppTheme>
      )}
    </SafeAreaProvider>
  )
}

/** Starts reading storage and reaching the server at once, before React has drawn anything. */
export default function createApp(services: Services): ComponentType {
  // Not in an effect: when Android gives the running app a new window, it resumes before React has mounted there.
  AppState.addEventListener('change', (state) => setForeground(state !== 'background'))
  const onDrawn = expectFirstScreen()
  void startApp(services)
  void preventAutoHideAsync()
  return function Belfry() {
    return <App onDrawn={onDrawn} />
  }
}
