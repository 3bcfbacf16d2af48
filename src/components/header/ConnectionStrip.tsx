import { useConnection } from '@/queries/server'
import ConnectionNotice from './ConnectionNotice'
import StorageProblems from './StorageProblems'

export default function ConnectionStrip() {
  const failure = useConnection((state) => state.failure)
  return (
    <>
      {failure && <ConnectionNotice failure={failure} />}
      <StorageProblems />
    </>
  )
}
