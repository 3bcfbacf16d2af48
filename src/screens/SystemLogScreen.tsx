export default function SystemLogScreen() {
  return null
}
