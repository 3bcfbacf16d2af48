import { GraphQLError } from 'graphql'
import type { ApiKey } from '../state'
import type { LoggedRequest, Unraid } from '../unraid'

const NO_SESSION = "Failed to validate session: Cannot read properties of undefined (reading 'csrf_token')"
const DENIALS = {
  UNAUTHENTICATED: { error: 'Unauthorized', statusCode: 401 },
  FORBIDDEN: { error: 'Forbidden', statusCode: 403 },
}

function deny({ via }: LoggedRequest, code: keyof typeof DENIALS, message: string): never {
  const extensions = via === 'http' ? { code, originalError: { message, ...DENIALS[code] } } : undefined
  throw new GraphQLError(message, { extensions })
}

export function requireKey(server: Unraid, request: LoggedRequest): ApiKey {
  if (!request.key || !/^[\w-]+$/.test(request.key)) {
    deny(request, 'UNAUTHENTICATED', request.via === 'http' ? 'Invalid CSRF token' : NO_SESSION)
  }
  return server.state.keys.get(request.key) ?? deny(request, 'UNAUTHENTICATED', 'API key validation failed')
}

export function requirePermission(request: LoggedRequest, { roles, permissions }: ApiKey, permission: string): void {
  const granted =
    roles.includes('ADMIN') ||
    (roles.includes('VIEWER') && permission.endsWith('READ_ANY')) ||
    (roles.includes('GUEST') && permission === 'ME: READ_ANY') ||
    permissions.includes(permission)
  if (!granted) deny(request, 'FORBIDDEN', 'Forbidden resource')
}
