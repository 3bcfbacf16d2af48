import fc from 'fast-check'
import { parseHostDisks } from './hostDisks'
import { figureIn, parseIni } from './ini'
import { parseSmartReport } from './smartReport'
import { identityIn, poolOf } from './wire'

const slotName = fc.stringMatching(/^[a-z][a-z0-9_.~-]{0,12}$/)
const count = fc.nat(2 ** 31 - 1)

// Each row is in the format of smartmontools' ataprint.cpp, nvmeprint.cpp or scsiprint.cpp.
const ATA = `SMART overall-health self-assessment test result: FAILED!
Drive failure expected in less than 24 hours. SAVE ALL DATA.
SMART Attributes Data Structure revision number: 10
ID# ATTRIBUTE_NAME          FLAG     VALUE WORST THRESH TYPE      UPDATED  WHEN_FAILED RAW_VALUE
  1 Raw_Read_Error_Rate     0x000f   082   064   044    Pre-fail  Always       -       0/171003544
  5 Reallocated_Sector_Ct   0x0033   097   097   010    Pre-fail  Always       -       1288 (0 3)
  9 Power_On_Hours          0x0032   062   062   000    Old_age   Always       -       33512h+08m+41.120s
 10 Spin_Retry_Count        0x0013   051   051   097    Pre-fail  Always   FAILING_NOW 19
190 Airflow_Temperature_Cel 0x0022   064   039   040    Old_age   Always   In_the_past 36 (Min/Max 22/41)
197 Current_Pending_Sector  0x0012   100   100   ---    Old_age   Always       -       0
199 Write_Sectors_Tot_Ct    0x0000   ---   ---   ---    Old_age   Offline      -       88120345
`
const NVME = `SMART overall-health self-assessment test result: FAILED!
Critical Warning:                   0x09
Available Spare:                    4%
Available Spare Threshold:          10%
Percentage Used:                    112%
Power On Hours:                     12,040
Media and Data Integrity Errors:    1,204
`
const SAS = `SMART Health Status: DATA CHANNEL IMPENDING FAILURE GENERAL HARD DRIVE FAILURE [asc=5d, ascq=30]
Accumulated power on time, hours:minutes 51022:07
Elements in grown defect list: 14
read:   3412331098        2         0  3412331100          2     911042.310           3
write:         0        0         0         0          0      81230.004           0
  Pending defect count:2 Pending Defects: index, LBA and accumulated_power_on_hours follow
`

const rowsOf = (text) => parseSmartReport(text).attributes.map(({ label, value, concern }) => [label, value, concern])

/** Real lines, cut short, shuffled and mixed with noise. */
const mangled = (text) => {
  const cut = fc.tuple(fc.constantFrom(...text.split('\n')), fc.nat(150)).map(([line, end]) => line.slice(0, end))
  return fc
    .array(fc.oneof(cut, cut, fc.string({ unit: 'binary' })), { size: 'medium' })
    .map((lines) => lines.join('\n'))
}

describe('smartctl', () => {
  test('ATA: the watched attributes, and any other that is failing now', () => {
    expect(parseSmartReport(ATA).verdict).toBe('failed')
    expect(rowsOf(ATA)).toEqual([
      ['Reallocated sectors', 1288, 'warning'],
      ['Spin Retry Count', 19, 'failing'],
      ['Pending sectors', 0, undefined],
      ['Powered on', 33512, undefined],
    ])
  })

  test('NVMe: each bit of the critical warning', () => {
    expect(parseSmartReport(NVME).warnings).toEqual(['Its spare blocks are running out.', 'It has become read-only.'])
    expect(rowsOf(NVME)).toEqual([
      ['Spare blocks left', 4, undefined],
      ['Endurance used', 112, 'warning'],
      ['Media errors', 1204, 'warning'],
      ['Powered on', 12040, undefined],
    ])
  })

  test('SAS: a failure without the word FAILED', () => {
    const warnings = ['DATA CHANNEL IMPENDING FAILURE GENERAL HARD DRIVE FAILURE']
    expect(parseSmartReport(SAS)).toMatchObject({ verdict: 'failed', warnings })
    expect(rowsOf(SAS)).toEqual([
      ['Grown defects', 14, 'warning'],
      ['Uncorrected read errors', 3, 'warning'],
      ['Uncorrected write errors', 0, undefined],
      ['Pending defects', 2, 'warning'],
      ['Powered on', 51022, undefined],
    ])
  })

  test.each(['', 'Device is in STANDBY mode, exit(2)', 'SMART overall-health self-assessment test result: UNKNOWN!'])(
    'says nothing for %j',
    (text) => expect(parseSmartReport(text)).toEqual({ verdict: 'unknown', warnings: [], attributes: [] }),
  )

  test('a count reads the same in every locale and with either line ending', () => {
    const locale = fc.constantFrom('en', 'de', 'de-CH', 'fr', 'sv')
    fc.assert(
      fc.property(count, locale, fc.constantFrom('\n', '\r\n'), (errors, name, end) => {
        const [attribute] = rowsOf(`Media and Data Integrity Errors:    ${errors.toLocaleString(name)}${end}`)
        expect(attribute).toEqual(['Media errors', errors, errors > 0 ? 'warning' : undefined])
      }),
    )
  })

  test('a mangled report of a failing disk never passes, and holds only real numbers', () => {
    fc.assert(
      fc.property(mangled(ATA + NVME + SAS), (text) => {
        const { verdict, attributes } = parseSmartReport(text)
        expect(verdict).not.toBe('passed')
        expect(attributes.filter(({ value }) => !Number.isFinite(value))).toEqual([])
      }),
    )
  })
})

describe("Unraid's state files", () => {
  test('give back what was written', () => {
    const entries = fc.dictionary(fc.stringMatching(/^[a-z]\w{0,8}$/), fc.string())
    const sections = fc.uniqueArray(fc.tuple(slotName, entries), { selector: ([name]) => name })
    fc.assert(
      fc.property(sections, fc.constantFrom('"', ''), fc.constantFrom('\n', '\r\n'), (written, quote, end) => {
        const lines = written.flatMap(([name, values]) => [
          `[${quote}${name}${quote}]`,
          ...Object.entries(values).map(([key, value]) => `${key}="${value}"`),
        ])
        expect([...parseIni(lines.join(end))]).toEqual(written)
      }),
    )
  })

  test.each(['', '*', '-', '-1', '1e9', undefined])('%j is no figure', (text) => expect(figureIn(text)).toBeUndefined())

  test('a parity slot is missing only if it remembers a disk', () => {
    const status = fc.constantFrom('DISK_OK', 'DISK_DSBL', 'DISK_NP', 'DISK_NP_DSBL')
    fc.assert(
      fc.property(slotName, status, fc.constantFrom('', 'ST8000_ZA1'), (name, state, idSb) => {
        const slots = `["${name}"]\nstatus="${state}"\ntype="Parity"\nidSb="${idSb}"\n`
        const { unlisted } = parseHostDisks({ slots, unassigned: '', verdicts: '' })
        expect(unlisted.map(({ id }) => id)).toEqual(state === 'DISK_NP_DSBL' && idSb ? [name] : [])
      }),
    )
  })

  test('mangled ones give no zero or NaN for a size or a temperature', () => {
    const file = mangled(
      '["dev1"]\ndevice="sdx"\ntype="Data"\nstatus="DISK_NP_DSBL"\nsectors="7814037168"\nsector_size="512"\ntemp="*"',
    )
    fc.assert(
      fc.property(file, mangled(SAS.replace(/^/gm, 'sdx:')), (text, verdicts) => {
        const { unlisted, smart } = parseHostDisks({ slots: text, unassigned: text, verdicts })
        const figures = unlisted.flatMap(({ sizeB, tempC }) => [sizeB, tempC])
        expect(figures.filter((figure) => figure !== undefined && !(figure > 0))).toEqual([])
        expect(Object.values(smart)).not.toContain('passed')
      }),
    )
  })

  test.each([
    ['WDC_WD120EDAZ-11F3RA0_5PJ0001', 'WDC WD120EDAZ-11F3RA0', '5PJ0001'],
    ['HUH728080AL5200_2EG0001_35000cca23b0a1b2c', 'HUH728080AL5200', '2EG0001'],
    ['WD_Elements_25A3_3258-0:0', 'WD Elements 25A3', '3258'],
    ['Cruzer', 'Cruzer', undefined],
  ])('the id %s has a model and a serial', (id, model, serial) => expect(identityIn(id)).toEqual({ model, serial }))

  test('members and subpools belong to their pool', () => {
    expect(['m2_fast', 'm2_fast12', 'm2_fast~special2'].map(poolOf)).toEqual(['m2_fast', 'm2_fast', 'm2_fast'])
  })
})
