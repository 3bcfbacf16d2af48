import { memo } from 'react'
import Button from '@/components/Button'
import ListHeading from '@/components/ListHeading'
import { batchCommand } from '@/lib/containerList'
import { counted } from '@/lib/format'
import { runOnAll, useCanBeginBatch } from '@/queries/containerBatches'
import { useServerId } from '@/queries/server'
import { confirm } from '@/stores/confirmStore'
import { useBatchStore } from '@/stores/containerBatchStore'
import type { Container } from '@/types/container'
import BatchBanner from './BatchBanner'

const canStart = (container: Container) => batchCommand('start', container)
const canStop = (container: Container) => batchCommand('stop', container)

interface Props {
  containers: Container[]
}

/** What acts on every container at once, whatever the search and the filter show. */
export default memo(function BatchControls({ containers }: Props) {
  const serverId = useServerId()
  const batch = useBatchStore((all) => all[serverId])
  const isFree = useCanBeginBatch()

  const askToStop = async () => {
    const stoppable = containers.filter(canStop)
    const title = `Stop ${counted(stoppable.length, 'container')}?`
    const message = 'Every running container stops, one after another, and so does whatever it serves.'
    if (await confirm({ title, message, confirmLabel: 'Stop All', destructive: true })) {
      await runOnAll(serverId, 'stop', stoppable)
    }
  }

  return (
    <>
      <ListHeading title="Containers" count={containers.length}>
        <Button
          small
          tone="green"
          label="Start All"
          disabled={!isFree || !containers.some(canStart)}
          onPress={() => runOnAll(serverId, 'start', containers.filter(canStart))}
        />
        <Button small tone="red" label="Stop All" disabled={!isFree || !containers.some(canStop)} onPress={askToStop} />
      </ListHeading>
      {batch && <BatchBanner batch={batch} />}
    </>
  )
})
