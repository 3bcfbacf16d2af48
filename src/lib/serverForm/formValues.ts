import { DEFAULT_SSH_PORT, defaultPort } from '@/lib/address'
import { extraHeaders, secretName } from '@/lib/secrets'
import type { Address, SavedServer, Secrets } from '@/types/server'
import type { ServerInput, TypedServer } from './formSchema'

const NO_ADDRESS: Address = { host: '', port: defaultPort(true), useHttps: true }

export const typedAddress = ({ host, port, useHttps }: Address): TypedServer['home'] => ({
  inUse: true,
  host,
  port: `${port}`,
  useHttps,
})

/** What the form holds when it opens. */
export function typedServer(server: SavedServer | undefined, secrets: Secrets): TypedServer {
  const { apiKey = '', sshPassword: password = '', sshKey: key = '' } = secrets
  // Until SSH is set up, the usual port is only a guess, which the server may still correct.
  const knowsSshPort = server && (password || key || server.sshPort !== DEFAULT_SSH_PORT)
  return {
    name: server?.name ?? '',
    home: typedAddress(server ?? NO_ADDRESS),
    apiKey,
    ssh: { user: server?.sshUser ?? '', password, key, port: knowsSshPort ? `${server.sshPort}` : '' },
    away: server?.away ? typedAddress(server.away) : { ...typedAddress(NO_ADDRESS), inUse: false },
    headers: Object.entries(extraHeaders(secrets)).map(([name, value]) => ({ name, value })),
    syncEnabled: server?.syncEnabled ?? true,
  }
}

/** The change that makes the stored secrets those of the form. */
export function typedSecrets({ apiKey, ssh, headers }: ServerInput, stored: Secrets): Secrets {
  const removed = Object.keys(extraHeaders(stored)).map((name) => [secretName.header(name), undefined])
  const kept = headers.filter(({ name }) => name).map(({ name, value }) => [secretName.header(name), value])
  return {
    ...Object.fromEntries([...removed, ...kept]),
    apiKey,
    sshPassword: ssh.password || undefined,
    sshKey: ssh.key || undefined,
  }
}
