import { use, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { DARK } from '@/lib/theme'
import { ServerScope } from '@/queries/server'
import { findServer, useServersStore } from '@/stores/serversStore'
import ConnectionStrip from './header/ConnectionStrip'
import IconButton from './IconButton'
import Text from './Text'
import TopBar from './TopBar'
import { ThemeScope, useTheme } from './useTheme'

interface Props {
  title: string
  /** By default the name of the server that the page is about. */
  subtitle?: string
  /** Buttons at the end of the title bar. */
  actions?: ReactNode
  /** A session with a connection of its own, such as a terminal: dark in both themes, and left by Close. */
  dark?: boolean
  children: ReactNode
}

/** A full-screen view under a slim title bar. */
export default function Page({ title, subtitle, actions, dark, children }: Props) {
  const navigation = useNavigation()
  const appTheme = useTheme()
  const theme = dark ? DARK : appTheme
  const serverId = use(ServerScope)
  const secondLine = useServersStore((state) => subtitle ?? (serverId && findServer(serverId, state)?.name))
  return (
    <ThemeScope value={theme}>
      {dark && <StatusBar style="light" />}
      <View style={[styles.fill, { backgroundColor: theme.page }]}>
        <TopBar>
          <IconButton
            icon={dark ? 'close' : 'arrowLeft'}
            label={dark ? 'Close' : 'Back'}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.fill}>
            <Text role="heading" variant="title" numberOfLines={1}>
              {title}
            </Text>
            {!!secondLine && (
              <Text variant="caption" color="faint" numberOfLines={1}>
                {secondLine}
              </Text>
            )}
          </View>
          {actions}
        </TopBar>
        {!!serverId && !dark && <ConnectionStrip />}
        {children}
      </View>
    </ThemeScope>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
