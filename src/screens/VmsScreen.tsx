export default function VmsScreen() {
  return null
}
