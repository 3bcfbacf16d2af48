export default function TerminalScreen() {
  return null
}
