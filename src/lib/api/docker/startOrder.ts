import * as z from '@/lib/zod'
import { maybe, readable } from '@/lib/api/lenient'
import { defineOperation } from '@/lib/api/operation'
import { send } from '@/lib/api/request'
import { attempt } from '@/lib/failure'
import type { StartStep } from '@/types/container'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { everyContainer, idSchema, READ_DOCKER } from './wire'

const TAILSCALE_HOOK = '/opt/unraid/tailscale'
const TAILSCALE_ON_HOST = 'Unraid does not start a container that has Tailscale on the host network.'

const rowSchema = z.object({
  id: idSchema,
  command: maybe(z.string()),
  hostConfig: maybe(z.object({ networkMode: z.string() })),
  autoStartOrder: maybe(z.number()),
  autoStartWait: maybe(z.number()),
})

const START_ORDER = defineOperation({
  document: (has) =>
    everyContainer(`id command hostConfig { networkMode } ${has.dockerExtras ? 'autoStartOrder autoStartWait' : ''}`),
  permission: READ_DOCKER,
  reply: z.object({ docker: z.object({ containers: readable(rowSchema) }) }),
})

/** Every container: those with autostart in the owner's order, then the rest, oldest first as Compose made them. */
export function readStartOrder(link: ServerLink): Promise<Result<StartStep[]>> {
  return attempt(async () => {
    const newestFirst = (await send(link, START_ORDER)).docker.containers
    const place = (row: z.infer<typeof rowSchema>) => row.autoStartOrder ?? Number.MAX_SAFE_INTEGER
    return newestFirst
      .reverse()
      .sort((a, b) => place(a) - place(b))
      .map(({ id, command, hostConfig, autoStartWait }) => ({
        id,
        waitS: autoStartWait,
        // It would open the server's own pages to the tailnet, so Unraid's Start All leaves it out too.
        barred: hostConfig?.networkMode === 'host' && command === TAILSCALE_HOOK ? TAILSCALE_ON_HOST : undefined,
      }))
  })
}
