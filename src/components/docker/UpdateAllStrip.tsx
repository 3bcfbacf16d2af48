import Button from '@/components/Button'
import FactStrip from '@/components/FactStrip'
import { validActions } from '@/lib/actionRules'
import { counted } from '@/lib/format'
import { updateAll, useCanBeginBatch } from '@/queries/containerBatches'
import { useServerId } from '@/queries/server'
import { confirm } from '@/stores/confirmStore'
import type { Container } from '@/types/container'

interface Props {
  outdated: Container[]
}

export default function UpdateAllStrip({ outdated }: Props) {
  const serverId = useServerId()
  const isFree = useCanBeginBatch()
  const targets = outdated.filter(({ state }) => validActions('container', state).includes('update'))
  if (targets.length === 0) return null

  const ask = async () => {
    const title = `Update ${counted(targets.length, 'container')}?`
    const message = 'Each gets its new image in turn, and restarts if it was running. This can take several minutes.'
    if (await confirm({ title, message, confirmLabel: 'Update All' })) await updateAll(serverId, targets)
  }
  const button = <Button small label="Update All" disabled={!isFree} onPress={ask} />
  return <FactStrip icon="update" label={`${counted(targets.length, 'update')} ready`} trailing={button} />
}
