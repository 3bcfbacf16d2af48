export interface Endpoint {
  /** A bare name or IP address, in lower case. IPv6 has no brackets. */
  host: string
  port: number
}

export interface Address extends Endpoint {
  useHttps: boolean
}

/** The fields that may travel through sync. Times are ISO 8601. */
export interface Server extends Address {
  id: string
  name: string
  sshUser?: string
  sortOrder: number
  createdAt: string
  updatedAt: string
  lastSeenAt?: string
  syncEnabled: boolean
}

/** A server as this device stores it. */
export interface SavedServer extends Server {
  sshPort: number
  /** A second way to reach it: a VPN address or a proxy. */
  away?: Address
}

export type SecretName =
  | 'apiKey'
  | 'sshPassword'
  | 'sshKey'
  /** An extra HTTP header, by its name. */
  | `header:${string}`
  /** Present once the owner has agreed to this address. Its value lists the networks agreed for plain HTTP. */
  | `address:${string}`
  | `certificate:${string}`
  | `hostKey:${string}`
  /** By the VM's raw UUID. */
  | `vnc:${string}`

/** All that the secure store holds for one server. In a change, `undefined` deletes an entry. */
export type Secrets = Partial<Record<SecretName, string>>
