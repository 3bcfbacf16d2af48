import { useState } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import HintRow from '@/components/HintRow'
import type { IconName } from '@/icons'
import type { Tone } from '@/lib/theme'
import { useConnection, useServer, useServerId } from '@/queries/server'
import { openServerForm } from '@/stores/serverFormStore'
import { retrySsh, trustHostKey } from '@/stores/sshTrust'
import type { Failure } from '@/types/result'
import HostKeySheet from './HostKeySheet'
import LoginRefusedSheet from './LoginRefusedSheet'

/** `state` names what is in the way, and `remedy` what the owner does about it. */
function wordsFor(failure: Failure | undefined): { state: string; remedy: string; icon: IconName; tone: Tone } {
  if (!failure) return { state: 'Needs SSH', remedy: 'Set up SSH', icon: 'key', tone: 'grey' }
  if (failure.kind !== 'hostKey') return { state: 'SSH login refused', remedy: 'Fix login', icon: 'lock', tone: 'red' }
  return failure.reason === 'changed'
    ? { state: 'SSH host key changed', remedy: 'Review key', icon: 'shieldAlert', tone: 'red' }
    : { state: 'Confirm SSH host key', remedy: 'Review key', icon: 'key', tone: 'amber' }
}

interface Props {
  /** What SSH would bring, such as "Fan speeds". It stands before the button, or under the title of a page. */
  what?: string
  /** Fills a screen that can show nothing without SSH. */
  page?: boolean
  style?: StyleProp<ViewStyle>
}

/** Says what stands between this server and SSH, and leads to the remedy. It shows nothing while SSH is ready. */
export default function NeedsSsh({ what, page, style }: Props) {
  const serverId = useServerId()
  const hasUser = !!useServer()?.sshUser
  // At launch SSH counts as missing until the secrets have been read.
  const needed = useConnection(({ ssh, status }) =>
    ssh === 'none' ? !hasUser || status !== 'connecting' : ssh === 'blocked',
  )
  const failure = useConnection((state) => state.sshFailure)
  const [opened, setOpened] = useState<Failure>()
  if (!needed) return null

  const { state, remedy, icon, tone } = wordsFor(failure)
  const close = () => setOpened(undefined)
  const edit = () => {
    close()
    openServerForm(serverId, 'ssh')
  }
  const resolve = failure ? () => setOpened(failure) : edit
  const shown = opened === failure ? failure : undefined
  return (
    <>
      {page ? (
        <EmptyState icon={icon} title={state} hint={failure?.message ?? what}>
          <Button variant="filled" label={remedy} onPress={resolve} />
        </EmptyState>
      ) : (
        <HintRow hint={what} style={style}>
          <Button small icon={icon} tone={tone} label={state} accessibilityHint={remedy} onPress={resolve} />
        </HintRow>
      )}
      {shown?.kind === 'hostKey' && (
        <HostKeySheet failure={shown} onTrust={() => trustHostKey(serverId, shown)} onClose={close} />
      )}
      {shown?.kind === 'sshAuth' && (
        <LoginRefusedSheet message={shown.message} onEdit={edit} onRetry={() => retrySsh(serverId)} onClose={close} />
      )}
    </>
  )
}
