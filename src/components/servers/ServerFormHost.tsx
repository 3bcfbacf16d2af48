import { deferred } from '@/components/deferred'
import { useServerFormStore } from '@/stores/serverFormStore'

const DraftLoader = deferred(() => import('./form/DraftLoader'))

export default function ServerFormHost() {
  const form = useServerFormStore((state) => state.form)
  return form ? <DraftLoader key={form.serverId} {...form} /> : null
}
