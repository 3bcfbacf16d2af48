import { useNavigation } from '@react-navigation/native'
import Banner from '@/components/Banner'
import { groupDisks } from '@/lib/diskGroups'
import { counted } from '@/lib/format'
import type { Disk, Storage } from '@/types/storage'
import { SMART_CHIPS, troublesOf } from './diskWords'

interface Props {
  storage: Storage
  onOpen(diskId: string): void
}

const faultsOf = (disk: Disk): string[] =>
  [...troublesOf(disk), SMART_CHIPS[disk.smart]].filter(({ tone }) => tone === 'red').map(({ label }) => label)

/** What must be seen without scrolling, however many disks there are. */
export default function StorageBanners({ storage: { arrayState, disks, unnamedMissing }, onOpen }: Props) {
  const { navigate } = useNavigation()
  const faulty = groupDisks(disks).flatMap((group) => group.disks.filter((disk) => faultsOf(disk).length > 0))
  const only = faulty.length === 1 ? faulty[0] : undefined
  return (
    <>
      {unnamedMissing > 0 && (
        <Banner
          tone="red"
          title={`${counted(unnamedMissing, 'disk is', 'disks are')} missing`}
          message="The API leaves missing disks out of the list. With SSH, Belfry names them."
        />
      )}
      {faulty.length > 0 && (
        <Banner
          tone="red"
          title={`${counted(faulty.length, 'disk needs', 'disks need')} attention`}
          message={faulty.map((disk) => `${disk.name}: ${faultsOf(disk).join(', ')}`).join('\n')}
          action={only && { label: 'View disk', onPress: () => onOpen(only.id) }}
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
