import { useEffect, type ComponentType } from 'react'
import { AppState } from 'react-native'
import { setForeground } from '@/stores/sessionStore'
import { startApp } from '@/stores/startApp'
import type { Services } from '@/types/services'

function App() {
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => setForeground(state !== 'background'))
    return () => listener.remove()
  }, [])
  return null
}

/** Starts reading storage and reaching the server at once, before React has drawn anything. */
export default function createApp(services: Services): ComponentType {
  void startApp(services)
  return App
}
