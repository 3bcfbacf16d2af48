import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import ActionRow from '@/components/ActionRow'
import Button from '@/components/Button'
import { usePendingAction } from '@/queries/actions'
import { useAnswering, useHasSsh, useServerId } from '@/queries/server'
import { runVmAction, vmActionNeedsSsh, type VmAction } from '@/queries/vmActions'
import { confirm } from '@/stores/confirmStore'
import type { Vm } from '@/types/vm'
import SlowShutdown from './SlowShutdown'
import WithoutSshSheet from './WithoutSshSheet'

interface Props {
  vm: Vm
}

export default function VmActions({ vm }: Props) {
  const serverId = useServerId()
  const navigation = useNavigation()
  const answering = useAnswering()
  const hasSsh = useHasSsh()
  const pending = usePendingAction('vm', vm.id)
  // The VM as it was when asked: the sheet goes if the VM changes, or the list gives this row to another.
  const [wantsSsh, setWantsSsh] = useState<Vm>()
  if (wantsSsh && (hasSsh || wantsSsh !== vm)) setWantsSsh(undefined)

  const run = (action: VmAction) =>
    !hasSsh && vmActionNeedsSsh(vm, action) ? setWantsSsh(vm) : void runVmAction(serverId, vm, action)

  async function forceStop() {
    const confirmed = await confirm({
      title: `Force Stop ${vm.name}?`,
      message: 'This cuts its power at once. Unsaved work is lost, and an update under way can be ruined.',
      confirmLabel: 'Force Stop',
      destructive: true,
    })
    if (confirmed) run('forceStop')
  }

  const isSettled = vm.phase !== 'shuttingDown'
  return (
    <>
      <ActionRow
        resource="vm"
        id={vm.id}
        state={vm.state}
        subject={vm.name}
        atEnd
        actions={{
          start: { label: 'Start', tone: 'green', onPress: () => run('start') },
          stop: isSettled && { label: 'Stop', tone: 'red', onPress: () => run('stop') },
          pause: isSettled && { label: 'Pause', tone: 'grey', onPress: () => run('pause') },
          resume: { label: 'Resume', tone: 'green', onPress: () => run('resume') },
          forceStop: { label: 'Force Stop', tone: 'red', onPress: forceStop, interrupts: true },
        }}
      >
        {vm.state === 'running' && (!pending || pending.following) && (
          <Button
            small
            label="VNC"
            aria-label={`VNC ${vm.name}`}
            disabled={!answering}
            onPress={() => navigation.navigate('Vnc', { vmId: vm.id, name: vm.name })}
          />
        )}
      </ActionRow>
      {pending?.following && <SlowShutdown key={vm.id} vm={vm} />}
      {wantsSsh && <WithoutSshSheet vm={vm} onClose={() => setWantsSsh(undefined)} />}
    </>
  )
}
