import type { Program } from '../../resource'
import type { Unraid } from '../../unraid'
import type { Slot } from './layouts'
import { slotsOf, wakeDisks } from './slots'

const BANNER = `smartctl 7.5 2025-04-30 r5714 [x86_64-linux-6.12.54-Unraid] (local build)
Copyright (C) 2002-25, Bruce Allen, Christian Franke, www.smartmontools.org

`
const HOURS = 21_304

const overallHealth = ({ smartFailed }: Slot) =>
  `SMART overall-health self-assessment test result: ${smartFailed ? 'FAILED!' : 'PASSED'}`

function ataRow(id: number, name: string, raw: number | string, failing = false): string {
  const levels = failing
    ? '001   001   010    Pre-fail  Always   FAILING_NOW'
    : '100   100   000    Old_age   Always       -      '
  return `${String(id).padStart(3)} ${name.padEnd(24)}0x0032   ${levels} ${raw}`
}

const ata = (slot: Slot) => `${overallHealth(slot)}

SMART Attributes Data Structure revision number: 16
Vendor Specific SMART Attributes with Thresholds:
ID# ATTRIBUTE_NAME          FLAG     VALUE WORST THRESH TYPE      UPDATED  WHEN_FAILED RAW_VALUE
${ataRow(1, 'Raw_Read_Error_Rate', 148_302_116)}
${ataRow(5, 'Reallocated_Sector_Ct', slot.badSectors, slot.smartFailed)}
${ataRow(9, 'Power_On_Hours', HOURS)}
${ataRow(187, 'Reported_Uncorrect', 0)}
${ataRow(194, 'Temperature_Celsius', `${slot.tempC} (Min/Max 19/47)`)}
${ataRow(197, 'Current_Pending_Sector', 0)}
${ataRow(198, 'Offline_Uncorrectable', 0)}
${ataRow(199, 'UDMA_CRC_Error_Count', 0)}`

const nvme = (slot: Slot) => `${overallHealth(slot)}

SMART/Health Information (NVMe Log 0x02, NSID 0x1)
Critical Warning:                   ${slot.smartFailed ? '0x04' : '0x00'}
Temperature:                        ${slot.tempC} Celsius
Available Spare:                    100%
Available Spare Threshold:          10%
Percentage Used:                    7%
Data Units Written:                 182,455,031 [93.4 TB]
Power On Hours:                     ${HOURS.toLocaleString('en')}
Unsafe Shutdowns:                   12
Media and Data Integrity Errors:    ${slot.badSectors.toLocaleString('en')}
Error Information Log Entries:      0`

const sas = (slot: Slot) => `SMART Health Status: ${slot.smartFailed ? SAS_FAILURE : 'OK'}

Current Drive Temperature:     ${slot.tempC} C
Drive Trip Temperature:        85 C

Accumulated power on time, hours:minutes ${HOURS}:17
Elements in grown defect list: ${slot.badSectors}`

const SAS_FAILURE = 'FAILURE PREDICTION THRESHOLD EXCEEDED [asc=5d, ascq=0]'
const SAS_ERROR_LOG = `Error counter log:
           Errors Corrected by           Total   Correction     Gigabytes    Total
               ECC          rereads/    errors   algorithm      processed    uncorrected
           fast | delayed   rewrites  corrected  invocations   [10^9 bytes]  errors
read:          0       41         0        41     912044     281734.512           0
write:         0        0         0         0     120331      40211.870           0
`

/** What `smartctl -H -A` prints. */
export function smartText(slot: Slot): string {
  const report = { ata, usb: ata, nvme, sas }[slot.bus](slot)
  return `${BANNER}=== START OF ${slot.bus === 'nvme' ? '' : 'READ '}SMART DATA SECTION ===\n${report}\n\n`
}

export const smartctl =
  (server: Unraid): Program =>
  ({ args }) => {
    const path = args.at(-1)
    const slot = slotsOf(server).find(({ device }) => path === `/dev/${device}`)
    if (!slot) return { stdout: `${BANNER}Smartctl open device: ${path} failed: No such device\n`, exitCode: 2 }
    if (slot.asleep && args.join(' ').includes('-n standby')) {
      return { stdout: `${BANNER}Device is in STANDBY mode, exit(2)\n`, exitCode: 2 }
    }
    wakeDisks(server, [slot])
    const errorLog = slot.bus === 'sas' && args.includes('error') ? SAS_ERROR_LOG : ''
    return { stdout: smartText(slot) + errorLog, exitCode: slot.smartFailed ? 8 : 0 }
  }
