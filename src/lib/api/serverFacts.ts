import * as z from '@/lib/zod'
import { attempt } from '@/lib/failure'
import { featuresOf, type Features } from '@/lib/features'
import { neededPermissions } from '@/lib/permissions'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { TestedServer } from '@/types/serverTest'
import { maybe } from './lenient'
import { defineOperation } from './operation'
import { send } from './request'

const READING_ROLES = ['VIEWER', 'CONNECT']

const IDENTITY = defineOperation({
  document: '{ info { os { hostname } versions { core { unraid } } } }',
  permission: 'INFO: READ_ANY',
  reply: z.object({
    info: z.object({
      os: z.object({ hostname: maybe(z.string()) }),
      versions: z.object({ core: z.object({ unraid: maybe(z.string().check(z.regex(/^\d/))) }) }),
    }),
  }),
})

const SSH_SETTINGS = defineOperation({
  document: '{ vars { useSsh portssh } }',
  permission: 'VARS: READ_ANY',
  reply: z.object({ vars: z.object({ useSsh: maybe(z.boolean()), portssh: maybe(z.int().check(z.gte(1))) }) }),
})

const ACCOUNT = defineOperation({
  document: '{ me { roles permissions { resource actions } } }',
  permission: 'ME: READ_ANY',
  reply: z.object({
    me: z.object({
      roles: z.array(z.string()),
      permissions: maybe(z.array(z.object({ resource: z.string(), actions: z.array(z.string()) }))),
    }),
  }),
})

/** The API lists a key's own permissions, and not those that its roles bring. */
async function readMissingPermissions(link: ServerLink, has: Features): Promise<string[]> {
  const { roles, permissions = [] } = (await send(link, ACCOUNT)).me
  const isGranted = (resource: string, action: string) =>
    roles.some((role) => role === 'ADMIN' || (action === 'READ_ANY' && READING_ROLES.includes(role))) ||
    permissions.some((granted) => granted.resource === resource && granted.actions.includes(action))
  return Object.entries(neededPermissions(has)).flatMap(([action, resources]) =>
    resources.filter((resource) => !isGranted(resource, action)).map((resource) => `${resource}: ${action}`),
  )
}

/** Each part is a request of its own, since one forbidden field would blank a shared reply. */
export function readServerFacts(link: ServerLink): Promise<Result<TestedServer>> {
  return attempt(async () => {
    const apiVersion = await link.apiVersion()
    const [identity, settings, missingPermissions] = await Promise.all([
      send(link, IDENTITY).catch(() => undefined),
      send(link, SSH_SETTINGS).catch(() => undefined),
      readMissingPermissions(link, featuresOf(apiVersion)).catch(() => undefined),
    ])
    return {
      apiVersion,
      osVersion: identity?.info.versions.core.unraid,
      name: identity?.info.os.hostname,
      ssh: { enabled: settings?.vars.useSsh, port: settings?.vars.portssh },
      missingPermissions,
    }
  })
}
