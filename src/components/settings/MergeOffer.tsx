import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Banner from '@/components/Banner'
import { authority } from '@/lib/address'
import { attempt } from '@/lib/failure'
import { SPACE } from '@/lib/theme'
import { confirm } from '@/stores/confirmStore'
import { findMergeable, mergeServers } from '@/stores/mergeServers'
import { useServersStore } from '@/stores/serversStore'
import { useSettingsStore } from '@/stores/settingsStore'
import { showToast, toastFailure } from '@/stores/toastStore'
import type { Twins } from '@/types/sync'

async function askToMerge([heir, copy]: Twins): Promise<void> {
  const agreed = await confirm({
    title: heir.name === copy.name ? `Merge both copies of ${heir.name}?` : `Merge ${heir.name} and ${copy.name}?`,
    message: 'They become one server on all your devices. Each device keeps the API key and passwords that it has.',
    confirmLabel: 'Merge',
  })
  if (agreed && toastFailure(await mergeServers(heir.id, copy.id)).ok) showToast('Merged')
}

/** Shows once sync has brought a server that was also added here. */
export default function MergeOffer() {
  const servers = useServersStore((state) => state.servers)
  const isSyncOn = useSettingsStore((settings) => settings.syncEnabled)
  const [twins, setTwins] = useState<Twins>()
  useEffect(() => {
    if (!isSyncOn) return
    let isCurrent = true
    void attempt(() => findMergeable(servers)).then(
      (found) => isCurrent && setTwins(found.ok ? found.value : undefined),
    )
    return () => {
      isCurrent = false
    }
  }, [servers, isSyncOn])
  if (!isSyncOn || !twins) return null
  return (
    <View style={styles.offer}>
      <Banner
        tone="blue"
        icon="merge"
        title="Saved twice"
        message={`Two servers have the address ${authority(twins[0])}.`}
        action={{ label: 'Merge', onPress: () => askToMerge(twins) }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  offer: { marginBottom: SPACE.row },
})
