import { View } from 'react-native'
import Banner from '@/components/Banner'
import DetailRow from '@/components/DetailRow'
import SectionHeading from '@/components/SectionHeading'
import Sheet from '@/components/Sheet'
import { sharesSpace, type DiskGroup } from '@/lib/diskGroups'
import { temperatureLevel } from '@/lib/diskRules'
import { DASH, formatCount, formatSize, formatTemperature, joinFacts } from '@/lib/format'
import { useSettingsStore } from '@/stores/settingsStore'
import type { Disk } from '@/types/storage'
import { fileSystemText, freeText, SPIN_WORDS, STATUS_MARKS } from './diskWords'
import SmartSection from './SmartSection'

interface Props {
  disk: Disk
  group: DiskGroup
  scannedAt?: number
  onClose(): void
}

export default function DiskSheet({ disk, group, scannedAt, onClose }: Props) {
  const unit = useSettingsStore((settings) => settings.tempUnit)
  const { device, tempC, spin, readErrors } = disk
  const status = STATUS_MARKS[disk.status]
  const pooled = sharesSpace(group)
  const space = pooled ? group.space : disk.space
  const fileSystem = fileSystemText(pooled ? group.disks[0] : disk)
  const health = !!device && <SmartSection disk={disk} scannedAt={scannedAt} />
  const healthFirst = disk.smart === 'failed'
  return (
    <Sheet title={disk.name} onClose={onClose}>
      {status && <Banner tone={status.tone} title={status.label} message={status.meaning} />}
      {healthFirst && health}
      {healthFirst && <SectionHeading icon="disk" title="Details" />}
      <View>
        <DetailRow label="Model" value={disk.model ?? DASH} />
        <DetailRow label="Serial" value={disk.serial ?? DASH} mono />
        {!!device && <DetailRow label="Device" value={`/dev/${device}`} mono />}
        <DetailRow label="Size" value={joinFacts(formatSize(disk.sizeB), disk.isSsd && 'SSD')} />
        {!!fileSystem && <DetailRow label="File system" value={fileSystem} />}
        {space && (
          <DetailRow
            label={pooled ? 'Pool space' : 'Space'}
            value={joinFacts(`${formatSize(space.usedB)} used`, freeText(space))}
          />
        )}
        {tempC !== undefined && (
          <DetailRow label="Temperature" value={formatTemperature(tempC, unit)} color={temperatureLevel(tempC)} />
        )}
        {spin && <DetailRow label="Spin state" value={SPIN_WORDS[spin]} />}
        {readErrors !== undefined && (
          <DetailRow label="Read errors" value={formatCount(readErrors)} color={readErrors ? 'red' : undefined} />
        )}
      </View>
      {!healthFirst && health}
    </Sheet>
  )
}
