import LogPage from '@/components/logs/LogPage'

export default function SystemLogScreen() {
  return <LogPage title="System log" />
}
