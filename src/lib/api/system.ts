import * as z from '@/lib/zod'
import { attempt } from '@/lib/failure'
import type { SystemInfo } from '@/types/dashboard'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { maybe } from './lenient'
import { defineOperation } from './operation'
import { send } from './request'

const text = maybe(z.string().check(z.trim(), z.minLength(1)))
const count = maybe(z.int().check(z.positive()))

const SYSTEM = defineOperation({
  document: '{ info { time os { uptime } cpu { brand cores threads } versions { core { unraid } } } }',
  permission: 'INFO: READ_ANY',
  reply: z.object({
    info: z.object({
      time: text,
      os: maybe(z.object({ uptime: text })),
      cpu: maybe(z.object({ brand: text, cores: count, threads: count })),
      versions: maybe(z.object({ core: z.object({ unraid: text }) })),
    }),
  }),
})

export function readSystem(link: ServerLink): Promise<Result<SystemInfo>> {
  return attempt(async () => {
    const { time = '', os, cpu, versions } = (await send(link, SYSTEM)).info
    // The API's `uptime` is the time of boot.
    const upMs = Date.parse(time) - Date.parse(os?.uptime ?? '')
    return {
      bootedAt: upMs >= 0 ? Date.now() - upMs : undefined,
      osVersion: versions?.core.unraid,
      processor: cpu?.brand,
      cores: cpu?.cores,
      threads: cpu?.threads,
    }
  })
}
