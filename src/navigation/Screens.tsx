import type { ReactNode } from 'react'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { deferred } from '@/components/deferred'
import ErrorBoundary from '@/components/ErrorBoundary'
import Page from '@/components/Page'
import ActiveServer from './ActiveServer'
import type { StackParams } from './routes'
import Tabs from './Tabs'

const Stack = createNativeStackNavigator<StackParams>()

const Servers = deferred(() => import('@/screens/ServersScreen'))
const Settings = deferred(() => import('@/screens/SettingsScreen'))
const Licences = deferred(() => import('@/screens/LicencesScreen'))
const ContainerLogs = deferred(() => import('@/screens/ContainerLogsScreen'))
const Terminal = deferred(() => import('@/screens/TerminalScreen'))
const Vnc = deferred(() => import('@/screens/VncScreen'))
const ParityHistory = deferred(() => import('@/screens/ParityHistoryScreen'))
const Notifications = deferred(() => import('@/screens/NotificationsScreen'))
const Shares = deferred(() => import('@/screens/SharesScreen'))
const SystemLog = deferred(() => import('@/screens/SystemLogScreen'))
const Power = deferred(() => import('@/screens/PowerScreen'))

/** A drag across a session belongs to the session, and must not end it. */
const SESSION = { gestureEnabled: false }

const guarded = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary frame={(notice) => <Page title="Belfry">{notice}</Page>}>{children}</ErrorBoundary>
)

export default function Screens() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
      <Stack.Screen name="Servers" component={Servers} />
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Settings" component={Settings} />
      <Stack.Screen name="Licences" component={Licences} />
      <Stack.Group screenLayout={(screen) => <ActiveServer>{guarded(screen)}</ActiveServer>}>
        <Stack.Screen name="ContainerLogs" component={ContainerLogs} />
        <Stack.Screen name="Terminal" component={Terminal} options={SESSION} />
        <Stack.Screen name="Vnc" component={Vnc} options={SESSION} />
        <Stack.Screen name="ParityHistory" component={ParityHistory} />
        <Stack.Screen name="Notifications" component={Notifications} />
        <Stack.Screen name="Shares" component={Shares} />
        <Stack.Screen name="SystemLog" component={SystemLog} />
        <Stack.Screen name="Power" component={Power} />
      </Stack.Group>
    </Stack.Navigator>
  )
}
