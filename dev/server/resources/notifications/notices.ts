import type { Random } from '../../random'

const HOUR_MS = 3_600_000

export interface Notice {
  /** Its file's name. */
  id: string
  title: string
  subject: string
  description: string
  importance: 'ALERT' | 'WARNING' | 'INFO'
  timestamp: string | null
}

const USUAL: [Notice['importance'], title: string, subject: string, description: string][] = [
  [
    'INFO',
    'Plugin - unassigned.devices',
    'Notice [TOWER] - Version update',
    'A new version of unassigned.devices is available',
  ],
  ['WARNING', 'Unraid Disk 2 temperature', 'Warning [TOWER] - Disk 2 is hot (46&#8201;&#176;C)', 'WDC_WD80EFZZ (sdd)'],
  [
    'INFO',
    'Unraid Parity-Check',
    'Notice [TOWER] - Parity-Check finished (0 errors)',
    'Duration: 17 hours, 42 minutes.<br>Average speed: 188.3 MB/s',
  ],
  [
    'INFO',
    'Unraid Status',
    'Notice [TOWER] - array health report [PASS]',
    'Array has 5 disks (including parity & pools)',
  ],
  [
    'INFO',
    'Appdata Backup',
    'Backup done',
    'The backup is finished. <b>12 containers</b> were stopped and started again.',
  ],
]

/** One of the notices that a healthy server raises. `serial` keeps its file name apart from the others. */
export function makeNotice(serial: number, at: number): Notice {
  const [importance, title, subject, description] = USUAL[serial % USUAL.length]!
  const id = `${title.replace(/\W/g, '_')}_${Math.floor(at / 1000)}${serial}.notify`
  return { id, title, subject, description, importance, timestamp: new Date(at).toISOString() }
}

/** Newest first. */
export function pastNotices(count: number, random: Random): Notice[] {
  let at = Date.now()
  return Array.from({ length: count }, (_, serial) => makeNotice(serial, (at -= random.int(1, 20) * HOUR_MS)))
}
