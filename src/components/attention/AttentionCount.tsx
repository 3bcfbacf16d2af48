export default function AttentionCount() {
  return null
}
