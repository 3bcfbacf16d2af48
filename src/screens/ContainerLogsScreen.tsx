export default function ContainerLogsScreen() {
  return null
}
