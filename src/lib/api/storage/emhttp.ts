import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import { runOnHost } from '../host'

/** Where emhttpd, Unraid's management process, keeps its state. It is in memory, so reading it wakes no disk. */
export const STATE_DIR = '/var/local/emhttp'
export const DISKS_INI = `${STATE_DIR}/disks.ini`
export const DEVS_INI = `${STATE_DIR}/devs.ini`
export const SMART_DIR = `${STATE_DIR}/smart`

export const KB = 1000
export const KIB = 1024

/** How long after a command its effect may take to show in the server's state. */
const SETTLE_MS = 8000

export const hasSettled = (sentAt: number): boolean => Date.now() - sentAt > SETTLE_MS

type Form = Record<string, string>

export const encodeForm = (form: Form): string =>
  Object.entries(form)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')

/** Submits one of the GUI's forms. It goes on the command line, so it must hold no secret. */
export async function submitForm(link: ServerLink, form: Form, timeoutMs?: number): Promise<void> {
  await runOnHost(link, sh`/usr/local/sbin/emcmd ${encodeForm(form)}`, { timeoutMs })
}
