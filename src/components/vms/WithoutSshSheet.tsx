import Button from '@/components/Button'
import Divider from '@/components/Divider'
import Sheet from '@/components/Sheet'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import Text from '@/components/Text'
import { useAnswering, useConnection, useServerId } from '@/queries/server'
import { runVmAction } from '@/queries/vmActions'
import { openServerForm } from '@/stores/serverFormStore'
import type { Vm } from '@/types/vm'

interface Props {
  vm: Vm
  onClose(): void
}

/** What Stop, and Resume of a sleeping guest, lead to while there is no SSH. */
export default function WithoutSshSheet({ vm, onClose }: Props) {
  const serverId = useServerId()
  const answering = useAnswering()
  const isSetUp = useConnection(({ ssh }) => ssh !== 'none')
  const isAsleep = vm.phase === 'asleep'
  const leaveFor = (next: () => unknown) => () => {
    onClose()
    next()
  }
  return (
    <Sheet title={`${isAsleep ? 'Resume' : 'Stop'} ${vm.name}`} onClose={onClose}>
      <Text color="supporting">
        {isAsleep
          ? 'This guest put itself to sleep, and the Unraid API cannot wake it. With SSH, Belfry can.'
          : 'A safe stop needs SSH. With it, Belfry asks the guest to shut down and waits for as long as that takes.'}
      </Text>
      {isSetUp ? (
        <NeedsSsh />
      ) : (
        <Button variant="filled" label="Set up SSH" onPress={leaveFor(() => openServerForm(serverId, 'ssh'))} />
      )}
      {!isAsleep && (
        <>
          <Divider />
          <Text color="supporting">
            The Unraid API waits only 10 s. A guest that needs longer, as when it installs updates, can be damaged.
          </Text>
          <Button
            tone="red"
            label="Stop, then cut power after 10 s"
            disabled={!answering}
            onPress={leaveFor(() => runVmAction(serverId, vm, 'stopThenCutPower'))}
          />
        </>
      )}
    </Sheet>
  )
}
