import { useEffect, useMemo, type ReactNode } from 'react'
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useTheme } from '@/components/useTheme'
import { useActiveServerId } from './useActiveServerId'

const AT_LIST = { index: 0, routes: [{ name: 'Servers' }] }
const AT_DASHBOARD = { index: 1, routes: [{ name: 'Servers' }, { name: 'Tabs' }] }

interface Props {
  children: ReactNode
}

/** A returning owner starts on the Dashboard with the list behind it, and falls back to the list if that server goes. */
export default function Navigation({ children }: Props) {
  const navigation = useNavigationContainerRef()
  const hasServer = !!useActiveServerId()
  const { scheme, page } = useTheme()
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background: page } }),
    [scheme, page],
  )
  useEffect(() => {
    if (!hasServer && navigation.isReady() && navigation.canGoBack()) navigation.resetRoot(AT_LIST)
  }, [hasServer, navigation])
  return (
    <NavigationContainer
      ref={navigation}
      onReady={hideSplashScreen}
      theme={theme}
      initialState={hasServer ? AT_DASHBOARD : AT_LIST}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  )
}
