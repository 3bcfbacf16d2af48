import Banner from '@/components/Banner'
import { useConnection } from '@/queries/server'

export default function ConnectionStrip() {
  const failure = useConnection((state) => state.failure)
  return failure ? <Banner tone="amber" message={failure.message} /> : null
}
