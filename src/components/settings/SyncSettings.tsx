import Divider from '@/components/Divider'
import SwitchRow from '@/components/SwitchRow'
import { services } from '@/lib/services'
import { useSettingsStore } from '@/stores/settingsStore'
import { switchSync } from '@/stores/syncStore'
import MergeOffer from './MergeOffer'
import SettingsGroup from './SettingsGroup'
import SyncStatus from './SyncStatus'

export default function SyncSettings() {
  const isOn = useSettingsStore((settings) => settings.syncEnabled)
  return (
    <SettingsGroup title="Sync" note="Names and addresses sync. API keys and passwords stay on this device.">
      <SwitchRow
        label="Cloud sync"
        hint={`Share the server list between your devices through ${services().cloud.name}.`}
        value={isOn}
        onChange={switchSync}
      />
      {isOn && (
        <>
          <Divider />
          <SyncStatus />
          <MergeOffer />
        </>
      )}
    </SettingsGroup>
  )
}
