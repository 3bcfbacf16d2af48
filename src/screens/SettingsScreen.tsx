import { ScrollView, StyleSheet } from 'react-native'
import Constants from 'expo-constants'
import Divider from '@/components/Divider'
import Icon from '@/components/Icon'
import Page from '@/components/Page'
import DeleteAllButton from '@/components/settings/DeleteAllButton'
import DisplaySettings from '@/components/settings/DisplaySettings'
import SettingRow from '@/components/settings/SettingRow'
import SettingsGroup from '@/components/settings/SettingsGroup'
import SyncSettings from '@/components/settings/SyncSettings'
import TransferSettings from '@/components/settings/TransferSettings'
import SwitchRow from '@/components/SwitchRow'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { usePagePadding } from '@/components/usePagePadding'
import { SPACE } from '@/lib/theme'
import type { ScreenProps } from '@/navigation/routes'
import { switchAppLock } from '@/stores/lockStore'
import { useSettingsStore } from '@/stores/settingsStore'

const INDEPENDENCE =
  'Belfry is not affiliated with or endorsed by Lime Technology, Inc., the maker of Unraid. Unraid is their registered trademark.'

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const padding = usePagePadding(SPACE.form)
  const appLock = useSettingsStore((settings) => settings.appLock)
  return (
    <Page title="Settings">
      <ScrollView contentContainerStyle={[padding, styles.groups]}>
        <SyncSettings />
        <DisplaySettings />
        <SettingsGroup title="Privacy">
          <SwitchRow
            label="App lock"
            hint="Ask for your face, fingerprint or passcode, and hide Belfry in the task switcher"
            value={appLock}
            onChange={switchAppLock}
          />
        </SettingsGroup>
        <TransferSettings />
        <SettingsGroup title="About" note={INDEPENDENCE}>
          <SettingRow label="Belfry">
            <Text color="supporting">Version {Constants.expoConfig?.version}</Text>
          </SettingRow>
          <Divider />
          <Touchable onPress={() => navigation.navigate('Licences')}>
            <SettingRow label="Licences">
              <Icon name="chevronRight" color="faint" />
            </SettingRow>
          </Touchable>
        </SettingsGroup>
        <DeleteAllButton />
      </ScrollView>
    </Page>
  )
}

const styles = StyleSheet.create({
  groups: { gap: SPACE.heading, paddingTop: SPACE.form },
})
