import { ScrollView, StyleSheet, View } from 'react-native'
import Constants from 'expo-constants'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Divider from '@/components/Divider'
import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import DeleteAllButton from '@/components/settings/DeleteAllButton'
import DisplaySettings from '@/components/settings/DisplaySettings'
import SettingRow from '@/components/settings/SettingRow'
import SettingsGroup from '@/components/settings/SettingsGroup'
import SyncSettings from '@/components/settings/SyncSettings'
import TransferSettings from '@/components/settings/TransferSettings'
import SwitchRow from '@/components/SwitchRow'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useGutters, usePagePadding } from '@/components/usePagePadding'
import { SPACE } from '@/lib/theme'
import type { ScreenProps } from '@/navigation/routes'
import { switchAppLock } from '@/stores/lockStore'
import { useSettingsStore } from '@/stores/settingsStore'

const INDEPENDENCE =
  'Belfry is not affiliated with or endorsed by Lime Technology, Inc., the maker of Unraid. Unraid is their registered trademark.'

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const padding = usePagePadding(SPACE.form)
  const gutters = useGutters(4)
  const { top } = useSafeAreaInsets()
  const appLock = useSettingsStore((settings) => settings.appLock)
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <Row style={[styles.heading, gutters]}>
        <IconButton icon="arrowLeft" label="Back" onPress={() => navigation.goBack()} />
        <Text role="heading" variant="pageTitle">
          Settings
        </Text>
      </Row>
      <ScrollView contentContainerStyle={[padding, styles.groups]}>
        <SyncSettings />
        <DisplaySettings />
        <SettingsGroup title="Privacy">
          <SwitchRow
            label="App lock"
            hint="Ask for your face, fingerprint or passcode, and hide Belfry in the task switcher."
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
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  heading: { columnGap: 0, paddingTop: SPACE.gutter, paddingBottom: 4 },
  groups: { gap: SPACE.heading },
})
