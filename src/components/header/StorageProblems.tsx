import Banner from '@/components/Banner'
import { useStorageStore } from '@/stores/storageStore'

export default function StorageProblems() {
  const problems = useStorageStore((state) => state.problems)
  if (problems.length === 0) return null
  return (
    <Banner
      strip
      tone="red"
      message={problems.join('\n')}
      onDismiss={() => useStorageStore.setState({ problems: [] })}
    />
  )
}
