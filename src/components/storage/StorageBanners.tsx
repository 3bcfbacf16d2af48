import { useNavigation } from '@react-navigation/native'
import Banner from '@/components/Banner'
import { groupDisks } from '@/lib/diskGroups'
import { counted } from '@/lib/format'
import type { Disk, Storage } from '@/types/storage'
import { SMART_CHIPS, troublesOf } from './diskWords'

interface Props {
  storage: Storage
}

function faultLine(disk: Disk): string | [] {
  const faults = [...troublesOf(disk), SMART_CHIPS[disk.smart]].filter(({ tone }) => tone === 'red')
  return faults.length > 0 ? `${disk.name}: ${faults.map(({ label }) => label).join(', ')}` : []
}

/** What must be seen without scrolling, however many disks there are. */
export default function StorageBanners({ storage: { arrayState, disks, unnamedMissing } }: Props) {
  const { navigate } = useNavigation()
  const faults = groupDisks(disks).flatMap((group) => group.disks.flatMap(faultLine))
  return (
    <>
      {unnamedMissing > 0 && (
        <Banner
          tone="red"
          title={`${counted(unnamedMissing, 'disk is', 'disks are')} missing`}
          message="The API leaves missing disks out of the list. With SSH, Belfry names them."
        />
      )}
      {faults.length > 0 && (
        <Banner
          tone="red"
          title={`${counted(faults.length, 'disk needs', 'disks need')} attention`}
          message={faults.join('\n')}
        />
      )}
      {arrayState !== 'started' && arrayState !== 'unknown' && (
        <Banner
          tone="amber"
          title={`The array is ${arrayState}`}
          message="Shares, containers and VMs are offline."
          action={{ label: 'Manage', onPress: () => navigate('Power') }}
        />
      )}
    </>
  )
}
