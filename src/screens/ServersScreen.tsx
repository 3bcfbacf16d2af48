export default function ServersScreen() {
  return null
}
