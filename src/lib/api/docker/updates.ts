import * as z from '@/lib/zod'
import { runOnHost } from '@/lib/api/host'
import { maybe, readable } from '@/lib/api/lenient'
import { defineOperation } from '@/lib/api/operation'
import { features, send } from '@/lib/api/request'
import { attempt } from '@/lib/failure'
import { imageKey, type UpdateTable } from '@/lib/containerUpdates'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { everyContainer, READ_DOCKER } from './wire'

const STATUS_FILE = '/var/lib/docker/unraid-update-status.json'

const UPDATES = defineOperation({
  document: everyContainer('image isUpdateAvailable'),
  needs: 'dockerExtras',
  permission: READ_DOCKER,
  reply: z.object({
    docker: z.object({
      containers: readable(z.object({ image: z.string(), isUpdateAvailable: maybe(z.boolean()) })),
    }),
  }),
})

const digestSchema = z.string().check(z.startsWith('sha256:'))
const fileSchema = z.record(z.string(), maybe(z.object({ local: digestSchema, remote: digestSchema })))

async function fromHost(link: ServerLink): Promise<UpdateTable> {
  const entries = Object.entries(fileSchema.parse(JSON.parse(await runOnHost(link, sh`cat ${STATUS_FILE}`))))
  return Object.fromEntries(entries.map(([image, digests]) => [image, digests && digests.local !== digests.remote]))
}

async function fromApi(link: ServerLink): Promise<UpdateTable> {
  const { containers } = (await send(link, UPDATES)).docker
  return Object.fromEntries(containers.map((row) => [imageKey(row.image), row.isUpdateAvailable]))
}

/**
 * What the server found when it last checked for updates. The API reads the same file as SSH does, but finds no
 * official image in it, such as "redis", so SSH fills in what the API does not know.
 */
export function readUpdates(link: ServerLink): Promise<Result<UpdateTable>> {
  return attempt(async () => {
    const table = (await features(link)).dockerExtras ? await fromApi(link) : undefined
    if (table && !Object.values(table).includes(undefined)) return table
    const file = await attempt(() => fromHost(link))
    return { ...table, ...(file.ok && file.value) }
  })
}
