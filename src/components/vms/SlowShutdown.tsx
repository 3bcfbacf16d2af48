import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Button from '@/components/Button'
import HintRow from '@/components/HintRow'
import { SPACE } from '@/lib/theme'
import { useAnswering, useServerId } from '@/queries/server'
import { stopWaitingForVm } from '@/queries/vmActions'
import type { Vm } from '@/types/vm'

const PATIENCE_MS = 60_000

interface Props {
  vm: Vm
}

/** libvirt cannot tell a slow guest from one that ignores its power button, so after a while the owner decides. */
export default function SlowShutdown({ vm }: Props) {
  const serverId = useServerId()
  const answering = useAnswering()
  const [isSlow, setSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS)
    return () => clearTimeout(timer)
  }, [])
  if (!isSlow) return null
  return (
    <HintRow hint="It may be installing updates, or asking a question on its screen." style={styles.row}>
      <Button
        small
        tone="grey"
        label="Stop waiting"
        aria-label={`Stop waiting for ${vm.name}`}
        disabled={!answering}
        onPress={() => stopWaitingForVm(serverId, vm)}
      />
    </HintRow>
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.inline },
})
