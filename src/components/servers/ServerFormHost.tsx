export default function ServerFormHost() {
  return null
}
