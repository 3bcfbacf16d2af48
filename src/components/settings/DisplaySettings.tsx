import { StyleSheet, View } from 'react-native'
import Divider from '@/components/Divider'
import Segments from '@/components/Segments'
import { THEME_NAMES } from '@/lib/settingsSchema'
import { useSettingsStore } from '@/stores/settingsStore'
import RefreshInterval from './RefreshInterval'
import SettingRow from './SettingRow'
import SettingsGroup from './SettingsGroup'

const UNITS = (['C', 'F'] as const).map((value) => ({ value, label: `°${value}` }))
const THEMES = (['light', 'dark', 'system'] as const).map((value) => ({ value, label: THEME_NAMES[value] }))

export default function DisplaySettings() {
  const unit = useSettingsStore((settings) => settings.tempUnit)
  const chosenTheme = useSettingsStore((settings) => settings.theme)
  const { change } = useSettingsStore
  return (
    <>
      <SettingsGroup title="Readings">
        <RefreshInterval />
        <Divider />
        <SettingRow label="Temperature">
          <View style={styles.units}>
            <Segments
              label="Temperature unit"
              options={UNITS}
              value={unit}
              onChange={(tempUnit) => change({ tempUnit })}
            />
          </View>
        </SettingRow>
      </SettingsGroup>
      <SettingsGroup title="Theme">
        <Segments label="Theme" options={THEMES} value={chosenTheme} onChange={(theme) => change({ theme })} />
      </SettingsGroup>
    </>
  )
}

const styles = StyleSheet.create({
  units: { width: 128 },
})
