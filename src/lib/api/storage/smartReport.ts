import type { SmartAttribute, SmartReport, SmartVerdict } from '@/types/storage'

type Meaning = Pick<SmartAttribute, 'label' | 'unit'> & { warnsFrom?: number }

const fault = (label: string): Meaning => ({ label, warnsFrom: 1 })
const POWER_ON: Meaning = { label: 'Powered on', unit: 'hours' }
const WEAR: Meaning = { label: 'Endurance used', unit: 'percent', warnsFrom: 90 }

/** By attribute id: the five that Unraid itself watches, and the disk's age. */
const ATA = new Map<number, Meaning>([
  [5, fault('Reallocated sectors')],
  [187, fault('Uncorrectable errors')],
  [197, fault('Pending sectors')],
  [198, fault('Uncorrectable sectors')],
  [199, fault('Cable (CRC) errors')],
  [9, POWER_ON],
])

/** ID#, ATTRIBUTE_NAME, FLAG, five more columns, WHEN_FAILED and the first number of RAW_VALUE. */
const ATA_ROW = /^(\d{1,3}) (\S+) +0x[0-9a-f]{4}(?: +\S+){5} +(\S+) +(0x[0-9a-f]{1,16}|\d{1,20})/

/** NVMe and SAS disks print "name: value" lines. */
const NAMED: [start: string, meaning: Meaning][] = [
  ['Media and Data Integrity Errors:', fault('Media errors')],
  ['Available Spare:', { label: 'Spare blocks left', unit: 'percent' }],
  ['Percentage Used:', WEAR],
  ['Unsafe Shutdowns:', { label: 'Unsafe shutdowns' }],
  ['Power On Hours:', POWER_ON],
  ['Elements in grown defect list:', fault('Grown defects')],
  ['Pending defect count:', fault('Pending defects')],
  ['Percentage used endurance indicator:', WEAR],
  ['Accumulated power on time, hours:minutes', POWER_ON],
]

/** A row of a SAS disk's error counter log, whose last column is the uncorrected errors. */
const SAS_COUNTER = /^(read|write|verify):(?: +\S+){6} +(\d{1,20})$/

/** By bit of an NVMe disk's Critical Warning. */
const NVME_WARNINGS = [
  'Its spare blocks are running out.',
  'Its temperature is outside its limits.',
  'Its reliability has degraded.',
  'It has become read-only.',
  'Its power-loss protection has failed.',
  'Its persistent memory has become read-only or unreliable.',
]

const SAS_HEALTH = 'SMART Health Status: '

export function verdictIn(line: string): SmartVerdict {
  // A failing SAS disk gives its reason here, and never the word FAILED.
  if (line.startsWith(SAS_HEALTH)) return line.trim() === `${SAS_HEALTH}OK` ? 'passed' : 'failed'
  const word = /^SMART overall-health self-assessment test result: (PASSED|FAILED)/.exec(line)?.[1]
  if (!word) return 'unknown'
  return word === 'PASSED' ? 'passed' : 'failed'
}

function measured({ warnsFrom = Infinity, ...meaning }: Meaning, value: number, failing = false): SmartAttribute {
  return { ...meaning, value, concern: failing ? 'failing' : value >= warnsFrom ? 'warning' : undefined }
}

function attributeIn(line: string): SmartAttribute | undefined {
  const [, id, name, whenFailed, raw] = ATA_ROW.exec(line) ?? []
  if (name) {
    const failing = whenFailed === 'FAILING_NOW'
    // Some SSDs count other things under these ids, and smartctl then names them otherwise.
    const known = /realloc|retired|uncorr|pending|crc|power_on/i.test(name) ? ATA.get(Number(id)) : undefined
    return known || failing ? measured(known ?? { label: name.replaceAll('_', ' ') }, Number(raw), failing) : undefined
  }
  const [, operation, uncorrected] = SAS_COUNTER.exec(line) ?? []
  if (operation) return measured(fault(`Uncorrected ${operation} errors`), Number(uncorrected))

  const [start, meaning] = NAMED.find(([words]) => line.startsWith(words)) ?? []
  // The thousands separator is that of the server's locale.
  const digits = start && /^\d{1,20}(?:[,.'’\s]\d{3}){0,6}/.exec(line.slice(start.length).trim())?.[0]
  return meaning && digits ? measured(meaning, Number(digits.replace(/\D/g, ''))) : undefined
}

function warningsIn(line: string): string[] {
  if (line.startsWith(SAS_HEALTH) && verdictIn(line) === 'failed') {
    return [line.slice(SAS_HEALTH.length).replace(/ \[asc=.*/, '')]
  }
  const bits = Number(/^Critical Warning: +(0x[0-9a-f]{2})$/.exec(line)?.[1])
  return NVME_WARNINGS.filter((_, bit) => bits & (1 << bit))
}

/** What predicts failure, from smartctl's text about an ATA, NVMe or SAS disk. */
export function parseSmartReport(text: string): SmartReport {
  const lines = text.split('\n').map((line) => line.trim())
  const attributes = lines.flatMap((line) => attributeIn(line) ?? [])
  const isAge = ({ unit }: SmartAttribute) => unit === 'hours'
  return {
    verdict: lines.map(verdictIn).find((verdict) => verdict !== 'unknown') ?? 'unknown',
    warnings: lines.flatMap(warningsIn),
    attributes: [...attributes.filter((attribute) => !isAge(attribute)), ...attributes.filter(isAge)],
  }
}
