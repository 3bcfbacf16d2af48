export default function ParityHistoryScreen() {
  return null
}
