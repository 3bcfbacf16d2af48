import LogPage from '@/components/logs/LogPage'
import { useServer } from '@/queries/server'

export default function SystemLogScreen() {
  return <LogPage title="System log" subtitle={useServer()?.name} />
}
