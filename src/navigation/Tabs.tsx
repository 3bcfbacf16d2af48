import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { deferred } from '@/components/deferred'
import ErrorBoundary from '@/components/ErrorBoundary'
import ConnectionStrip from '@/components/header/ConnectionStrip'
import Header from '@/components/header/Header'
import DashboardScreen from '@/screens/DashboardScreen'
import MoreScreen from '@/screens/MoreScreen'
import ActiveServer from './ActiveServer'
import OnceVisited from './OnceVisited'
import type { TabParams } from './routes'
import TabBar from './TabBar'

const Tab = createBottomTabNavigator<TabParams>()

const DockerScreen = deferred(() => import('@/screens/DockerScreen'))
const VmsScreen = deferred(() => import('@/screens/VmsScreen'))
const StorageScreen = deferred(() => import('@/screens/StorageScreen'))

export default function Tabs() {
  return (
    <>
      <ActiveServer>
        <Header />
        <ConnectionStrip />
      </ActiveServer>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <ActiveServer>
            <OnceVisited>
              <ErrorBoundary>{children}</ErrorBoundary>
            </OnceVisited>
          </ActiveServer>
        )}
      >
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
        <Tab.Screen name="Docker" component={DockerScreen} />
        <Tab.Screen name="VMs" component={VmsScreen} />
        <Tab.Screen name="Storage" component={StorageScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
    </>
  )
}
