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

interface Props {
  containers: Container[]
}

/** What acts on every container at once, whatever the search and the filter show. */
export default memo(function BatchControls({ containers }: Props) {
  const serverId = useServerId()
  const batch = useBatchStore((all) => all[serverId])
  const isFree = useCanBeginBatch()
  const startable = containers.filter((container) => batchCommand('start', container))
  const stoppable = containers.filter((container) => batchCommand('stop', container))

  const askToStop = async () => {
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
          disabled={!isFree || startable.length === 0}
          onPress={() => runOnAll(serverId, 'start', startable)}
        />
        <Button small tone="red" label="Stop All" disabled={!isFree || stoppable.length === 0} onPress={askToStop} />
      </ListHeading>
      {batch && <BatchBanner batch={batch} />}
    </>
  )
})
