import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import ActionRow from '@/components/ActionRow'
import Button from '@/components/Button'
import SwitchRow from '@/components/SwitchRow'
import Text from '@/components/Text'
import { API_SINCE } from '@/lib/features'
import { isCheck, JOB_NAMES, whyNoCheck } from '@/lib/parityRules'
import { changeParity } from '@/queries/parityActions'
import { useAnswering, useFeatures, useHasSsh, useServerId } from '@/queries/server'
import { confirm } from '@/stores/confirmStore'
import type { ParityCheck } from '@/types/parity'
import { STAKES } from './parityWords'

const OLD_API = `Before API ${API_SINCE.parityControl}, Pause, Resume and Cancel are safe only over SSH.`

interface Props {
  parity: ParityCheck
}

export default function ParityActions({ parity }: Props) {
  const serverId = useServerId()
  const { navigate } = useNavigation()
  const answering = useAnswering()
  const hasSsh = useHasSsh()
  const disabled = useFeatures()?.parityControl === false && !hasSsh
  const [correct, setCorrect] = useState(false)

  const idle = parity.status === 'idle'
  const name = JOB_NAMES[idle && !isCheck(parity.job) ? 'check' : parity.job]
  const obstacle = idle ? whyNoCheck(parity) : disabled && OLD_API
  const start = async () => {
    const started = await changeParity(serverId, 'start', parity, correct)
    // Corrections are chosen anew for each check.
    if (started?.ok) setCorrect(false)
  }
  const cancel = async () => {
    const question = { title: `Cancel the ${name}?`, message: STAKES[parity.job], cancelLabel: 'Keep it' }
    if (await confirm({ ...question, destructive: true })) await changeParity(serverId, 'cancel', parity)
  }
  return (
    <>
      {!!obstacle && (
        <Text variant="hint" color="faint">
          {obstacle}
        </Text>
      )}
      {idle && !obstacle && parity.job === 'check' && (
        <SwitchRow
          label="Write corrections"
          hint="Leave it off if a disk may be failing."
          value={correct}
          onChange={setCorrect}
          disabled={!answering}
        />
      )}
      <ActionRow
        resource="parity"
        id="parity"
        state={parity.status}
        subject={name}
        actions={{
          start: { label: 'Start', tone: 'green', disabled: !!obstacle, onPress: start },
          pause: { label: 'Pause', tone: 'grey', disabled, onPress: () => changeParity(serverId, 'pause', parity) },
          resume: { label: 'Resume', tone: 'green', disabled, onPress: () => changeParity(serverId, 'resume', parity) },
          cancel: { label: 'Cancel', tone: 'red', disabled, onPress: cancel },
        }}
      >
        <Button
          small
          variant="bare"
          icon="history"
          label="History"
          onPress={() => navigate('ParityHistory')}
          style={styles.history}
        />
      </ActionRow>
    </>
  )
}

const styles = StyleSheet.create({
  history: { marginLeft: 'auto' },
})
