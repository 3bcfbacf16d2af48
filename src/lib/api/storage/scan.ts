import * as z from '@/lib/zod'
import { attempt } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { DiskScan } from '@/types/storage'
import { figure, maybe, readable, text } from '../lenient'
import { defineOperation } from '../operation'
import { send } from '../request'

const located = z.object({ device: z.string() })

const SCAN = defineOperation({
  document: (has) => `{
    disks { device type name serialNum size smartStatus temperature }
    ${has.assignableDisks ? 'assignableDisks { device }' : 'array { boot { device } }'}
  }`,
  permission: 'DISK: READ_ANY',
  reply: z.object({
    disks: readable(
      z.extend(located, {
        type: text,
        name: text,
        serialNum: text,
        size: figure,
        smartStatus: text,
        temperature: figure,
      }),
    ),
    assignableDisks: maybe(readable(located)),
    array: maybe(z.object({ boot: maybe(located) })),
  }),
})

/** The disks spin up one after another, at about ten seconds each. */
const SCAN_TIMEOUT_MS = 5 * 60_000

const bare = (device: string) => device.replace(/^\/dev\//, '')

/** Wakes every sleeping disk. Only ever for the owner's own tap. */
export function scanDisks(link: ServerLink): Promise<Result<DiskScan>> {
  return attempt(async () => {
    const { disks, assignableDisks, array } = await send(link, SCAN, undefined, SCAN_TIMEOUT_MS)
    const isAssignable = (path: string) =>
      assignableDisks?.some(({ device }) => device === path) ?? bare(path) !== array?.boot?.device
    return {
      readAt: Date.now(),
      disks: disks.map((disk) => ({
        id: disk.device,
        name: disk.name || bare(disk.device),
        device: bare(disk.device),
        role: 'unassigned',
        status: 'ok',
        model: disk.name || undefined,
        serial: disk.serialNum || undefined,
        isSsd: disk.type ? /SSD|NVMe/i.test(disk.type) : undefined,
        sizeB: disk.size || undefined,
        tempC: disk.temperature || undefined,
        // The API has no word for a failure: such a disk reads UNKNOWN.
        smart: disk.smartStatus === 'OK' ? 'passed' : 'unknown',
        assignable: isAssignable(disk.device),
      })),
    }
  })
}
