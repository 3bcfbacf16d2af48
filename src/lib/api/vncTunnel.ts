import { attempt, fail, unwrap } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { ByteStream } from '@/types/net'
import type { Failure, Result } from '@/types/result'
import type { VmScreen } from '@/types/vm'
import { shellOf } from './host'
import { findVmScreen } from './libvirt'

export type VncWay =
  | { kind: 'tunnel'; stream: ByteStream; keymap?: string }
  /** Only an unencrypted connection is left. Without SSH its port is unknown. */
  | { kind: 'direct'; why: string; port?: number; keymap?: string }
  | Exclude<VmScreen, { kind: 'vnc' }>

const NO_SSH = 'Belfry sends VNC through SSH, which it cannot use on this server.'
const NO_FORWARDING = "Belfry sends VNC through SSH, but this server's SSH does not allow port forwarding."

/** A link that is merely down is no reason to give up encryption. */
const meansNoSsh = (failure: Failure) =>
  failure.kind === 'needsSsh' ||
  failure.kind === 'sshAuth' ||
  (failure.kind === 'unreachable' && failure.reason === 'refused')

/** Looks up the VM's port, and opens a tunnel to it if SSH allows. */
export function openVncTunnel(link: ServerLink, vmId: string): Promise<Result<VncWay>> {
  return attempt<VncWay>(async () => {
    const found = await findVmScreen(link, vmId)
    if (!found.ok && meansNoSsh(found.failure)) return { kind: 'direct', why: NO_SSH }
    const screen = unwrap(found)
    if (screen.kind !== 'vnc') return screen

    const { endpoint, serverOnly, keymap } = screen
    const stream = await attempt(() => shellOf(link).forward(endpoint))
    if (stream.ok || stream.failure.kind !== 'refusal') return { kind: 'tunnel', stream: unwrap(stream), keymap }
    if (serverOnly) fail({ kind: 'refusal' }, `${NO_FORWARDING} The VM's VNC port is open only to the server itself.`)
    return { kind: 'direct', why: NO_FORWARDING, port: endpoint.port, keymap }
  })
}
