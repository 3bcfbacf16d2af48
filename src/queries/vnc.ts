import { useEffect, useMemo, useState } from 'react'
import { VncSession } from '@/lib/connection/vncSession'
import { secretName } from '@/lib/secrets'
import { GuestKeyboard, KEYBOARD_AT_REST } from '@/lib/vnc/keyboard'
import { Touchpad } from '@/lib/vnc/touchpad'
import { connectionStateOf, useConnectionStore } from '@/stores/connectionStore'
import { useLockStore } from '@/stores/lockStore'
import { changeSecrets } from '@/stores/serversStore'
import { showToast, toastFailure } from '@/stores/toastStore'
import type { Vm } from '@/types/vm'
import type { FromVncPage, ToVncPage, VncEnd, VncState } from '@/types/vnc'
import { useHasSsh, useLink, useServerId } from './server'
import { useOnShow, useServerQuery } from './useServerQuery'
import { vmsQuery } from './vms'

function causeOfHalt(vm: Vm | undefined): VncEnd {
  if (vm?.phase === 'asleep') return 'asleep'
  return vm?.state === 'paused' || vm?.state === 'crashed' ? vm.state : 'notRunning'
}

/** Keeps a VM's screen connected to the page for as long as the VM runs and the viewer is in front. */
export function useVnc(vmId: string, post: (message: ToVncPage) => void) {
  const serverId = useServerId()
  const link = useLink()
  const hasSsh = useHasSsh()
  const [state, setState] = useState<VncState>({ step: 'connecting' })
  const [keys, setKeys] = useState(KEYBOARD_AT_REST)
  const [pageLoads, setPageLoads] = useState(0)

  const { session, keyboard, touchpad } = useMemo(() => {
    const keepPassword = (password?: string) =>
      void changeSecrets(serverId, () => ({ [secretName.vnc(vmId)]: password })).then(toastFailure)
    const session = link && new VncSession({ link, vmId, post, onState: setState, keepPassword })
    const refuse = (message: string) => showToast(message, true)
    const keyboard = new GuestKeyboard({ post, keymap: () => session?.keymap, onState: setKeys, refuse })
    return { session, keyboard, touchpad: new Touchpad(post) }
  }, [serverId, link, vmId, post])

  const { data: vms, refetch } = useServerQuery(vmsQuery)
  const vm = vms?.find(({ id }) => id === vmId)
  const halted = vms !== undefined && vm?.state !== 'running'
  const locked = useLockStore((lock) => lock.locked)
  const wanted = useOnShow() && !halted && !locked

  useEffect(() => {
    if (!session || !wanted || !pageLoads) return
    void session.connect()
    // After an outage the old connection may be dead without having said so.
    const stop = useConnectionStore.subscribe((now, before) => {
      const cameBack = connectionStateOf(serverId, now).answering && !connectionStateOf(serverId, before).answering
      if (cameBack) void session.connect()
    })
    return () => {
      stop()
      session.close()
    }
  }, [serverId, session, wanted, pageLoads, hasSsh])

  useEffect(() => {
    // The list tells a VM that has stopped from a connection that was lost.
    if (state.step === 'ended') refetch()
    // What was meant for one connection is never typed into the next.
    return () => keyboard.reset()
  }, [state, wanted, keyboard, refetch])

  function hear(message: FromVncPage): void {
    if (message.type === 'ready') setPageLoads((count) => count + 1)
    else if (message.type === 'size') touchpad.setGuest(message)
    else session?.hear(message)
  }

  const shown: VncState = halted ? { step: 'ended', cause: causeOfHalt(vm) } : state
  return { state: shown, keys, session, keyboard, touchpad, hear }
}
