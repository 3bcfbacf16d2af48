import { attempt, fail } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { ShellCommand } from '@/types/shell'
import type { VmDetails, VmScreen } from '@/types/vm'
import { runOnHost } from './host'

// Two virsh processes, however many VMs there are. Without --security-info, no VNC password leaves the server.
const DUMP_ALL = sh`uuids=$(virsh list --all --uuid) && if [ -n "$uuids" ]; then virsh "$(printf 'dumpxml %s;' $uuids)"; fi`

async function runVirsh(link: ServerLink, command: ShellCommand): Promise<string> {
  const result = await attempt(() => runOnHost(link, command))
  if (result.ok) return result.value
  // virsh says what failed and why on separate lines, each after "error: ".
  fail(result.failure, result.failure.message.replace(/^error: /, '').replace(/\n+error: /g, ': '))
}

async function readDomains(link: ServerLink, command: ShellCommand) {
  const [xml, { parseDomains }] = await Promise.all([runVirsh(link, command), import('./domainXml')])
  return parseDomains(xml)
}

/** By UUID. */
export function readVmDetails(link: ServerLink): Promise<Result<Record<string, VmDetails>>> {
  return attempt(async () => {
    const domains = await readDomains(link, DUMP_ALL)
    return Object.fromEntries(domains.map(({ id, details }) => [id, details]))
  })
}

/** Ports are dealt out as VMs start, so the answer is good for one connection only. */
export function findVmScreen(link: ServerLink, id: string): Promise<Result<VmScreen>> {
  return attempt(async () => {
    const [domain] = await readDomains(link, sh`virsh dumpxml --domain ${id}`)
    return domain?.screen ?? fail({ kind: 'badReply' }, 'The server did not describe this VM.')
  })
}

/** Presses the guest's power button, and returns at once. It never cuts the power. */
export function askVmToShutDown(link: ServerLink, id: string): Promise<Result<unknown>> {
  return attempt(() => runVirsh(link, sh`virsh shutdown --domain ${id}`))
}

/** For a guest that is asleep. The API's `resume` reports success there and does nothing. */
export function wakeVm(link: ServerLink, id: string): Promise<Result<unknown>> {
  return attempt(() => runVirsh(link, sh`virsh dompmwakeup --domain ${id}`))
}
