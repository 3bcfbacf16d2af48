export default function VncScreen() {
  return null
}
