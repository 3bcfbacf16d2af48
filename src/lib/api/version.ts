import * as z from '@/lib/zod'
import { attempt, fail, unwrap } from '@/lib/failure'
import { API_SINCE, featuresOf, releaseOf } from '@/lib/features'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { defineOperation } from './operation'
import { send } from './request'

const VERSION = defineOperation({
  document: '{ info { versions { core { api } } } }',
  permission: 'INFO: READ_ANY',
  reply: z.object({ info: z.object({ versions: z.object({ core: z.object({ api: z.string() }) }) }) }),
})

/** The API's release. One that Belfry does not support is a failure. */
export function readApiVersion(link: ServerLink): Promise<Result<string>> {
  return attempt(async () => {
    const reply = await attempt(() => send(link, VERSION))
    const lacksField = !reply.ok && reply.failure.kind === 'tooOld'
    const release = lacksField ? undefined : releaseOf(unwrap(reply).info.versions.core.api)
    if (release && featuresOf(release).belfry) return release
    fail({ kind: 'tooOld' }, `This server is too old. Belfry needs Unraid 7.2 (API ${API_SINCE.belfry}) or later.`)
  })
}
