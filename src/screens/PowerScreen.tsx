import Page from '@/components/Page'
import ArrayCard from '@/components/power/ArrayCard'
import MachineCard from '@/components/power/MachineCard'
import MoverCard from '@/components/power/MoverCard'
import QueryState from '@/components/QueryState'
import ScreenScroll from '@/components/ScreenScroll'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import { containersQuery } from '@/queries/containers'
import { parityQuery } from '@/queries/parity'
import { powerQuery } from '@/queries/power'
import type { ServerQuery } from '@/queries/serverQuery'
import { useServerQuery } from '@/queries/useServerQuery'
import { vmsQuery } from '@/queries/vms'

/** A confirmation must not list what was running before a read began to fail. */
function useCurrent<T>(query: ServerQuery<T>): T | undefined {
  const { data, failure } = useServerQuery(query)
  return failure ? undefined : data
}

export default function PowerScreen() {
  const view = useServerQuery(powerQuery)
  const work = { parity: useCurrent(parityQuery), containers: useCurrent(containersQuery), vms: useCurrent(vmsQuery) }
  const activity = view.data && { ...work, status: view.data }
  return (
    <Page title="Array and power">
      <ScreenScroll>
        <QueryState view={view} what="the array's state" />
        {activity && (
          <>
            <ArrayCard activity={activity} />
            <NeedsSsh what="The mover, reboot and shutdown" />
            <MoverCard activity={activity} />
            <MachineCard activity={activity} />
          </>
        )}
      </ScreenScroll>
    </Page>
  )
}
