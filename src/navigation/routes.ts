import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabParams = {
  Dashboard: undefined
  /** With a name, opens that container's detail. */
  Docker: { containerName?: string } | undefined
  VMs: undefined
  /** With an id, opens that disk's detail. */
  Storage: { diskId?: string } | undefined
  More: undefined
}

export type StackParams = {
  Servers: undefined
  Settings: undefined
  Licences: undefined
  // The rest show the active server.
  Tabs: NavigatorScreenParams<TabParams> | undefined
  ContainerLogs: { containerId: string; name: string }
  /** With no container, the host's shell. */
  Terminal: { container?: { id: string; name: string; shell?: string } } | undefined
  Vnc: { vmId: string; name: string }
  ParityHistory: undefined
  Notifications: undefined
  Shares: undefined
  SystemLog: undefined
  Power: undefined
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface.
    interface RootParamList extends StackParams {}
  }
}
