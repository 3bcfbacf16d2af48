import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { attempt } from '@/lib/failure'
import { DARK, LIGHT } from '@/lib/theme'
import { useSettingsStore } from '@/stores/settingsStore'
import { ThemeScope } from './useTheme'

interface Props {
  children: ReactNode
}

/** The owner's choice of theme, or else the system's. */
export default function AppTheme({ children }: Props) {
  const chosen = useSettingsStore((settings) => settings.theme)
  const system = useColorScheme()
  const theme = (chosen === 'system' ? system : chosen) === 'dark' ? DARK : LIGHT
  // The window shows behind the app while it rotates.
  useEffect(() => void attempt(() => setBackgroundColorAsync(theme.page)), [theme])
  return (
    <ThemeScope value={theme}>
      <StatusBar style={theme === DARK ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  )
}
