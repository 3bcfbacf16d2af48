import LogPage from '@/components/logs/LogPage'
import type { ScreenProps } from '@/navigation/routes'

export default function ContainerLogsScreen({ route: { params } }: ScreenProps<'ContainerLogs'>) {
  return <LogPage title={params.name} subtitle="Logs" containerId={params.containerId} />
}
