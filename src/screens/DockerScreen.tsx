export default function DockerScreen() {
  return null
}
