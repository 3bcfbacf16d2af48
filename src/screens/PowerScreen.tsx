export default function PowerScreen() {
  return null
}
