import { StyleSheet } from 'react-native'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useTheme } from '@/components/useTheme'
import { POLL_SECONDS } from '@/lib/settingsSchema'
import { RADIUS } from '@/lib/theme'
import { useSettingsStore } from '@/stores/settingsStore'
import SettingRow from './SettingRow'

const STEPS_SECONDS = [POLL_SECONDS.least, 3, 4, 5, 6, 7, 8, 9, 10, 15, 20, 25, POLL_SECONDS.most]

interface StepProps {
  icon: 'minus' | 'plus'
  label: string
  /** Missing at the end of the range. */
  seconds: number | undefined
}

function Step({ seconds, ...look }: StepProps) {
  return <IconButton {...look} disabled={!seconds} onPress={() => useSettingsStore.change({ pollSeconds: seconds })} />
}

export default function RefreshInterval() {
  const seconds = useSettingsStore((settings) => settings.pollSeconds)
  const { line } = useTheme()
  return (
    <SettingRow label="Refresh interval" hint="For data that is not sent live.">
      <Row role="group" aria-label="Refresh interval" style={[styles.stepper, { borderColor: line }]}>
        <Step icon="minus" label="Refresh more often" seconds={STEPS_SECONDS.findLast((step) => step < seconds)} />
        <Text variant="name" aria-live="polite" style={styles.value}>{`${seconds} s`}</Text>
        <Step icon="plus" label="Refresh less often" seconds={STEPS_SECONDS.find((step) => step > seconds)} />
      </Row>
    </SettingRow>
  )
}

const styles = StyleSheet.create({
  stepper: { columnGap: 0, borderWidth: 1, borderRadius: RADIUS.field },
  value: { minWidth: 38, textAlign: 'center' },
})
