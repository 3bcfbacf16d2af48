import { Connection } from '@/lib/connection/connection'
import { FailureError } from '@/lib/failure'
import { agreement } from '@/lib/secrets'
import { provideServices } from '@/lib/services'
import { onSecretsChange, replaceSecrets } from '@/lib/storage/vault'
import { memoryStore } from './memoryStore'
import { scriptedPush } from './scriptedPush'

const HOME_WIFI = 'wifi 192.0.2.0/24'
export const GOOD_KEY = 'good-key'

const json = (body) => ({ status: 200, body: JSON.stringify(body) })

/** What a machine answers: a function from a request to a reply. */
export const machines = {
  unraid:
    (api = '4.37.2', key = GOOD_KEY) =>
    ({ headers, body }) => {
      if (headers['x-api-key'] !== key) {
        return json({
          errors: [{ message: 'Invalid CSRF token', extensions: { code: 'UNAUTHENTICATED' } }],
          data: null,
        })
      }
      if (body.includes('versions')) return json({ data: { info: { versions: { core: { api } } } } })
      return json({
        data: { metrics: { cpu: { percentTotal: 12 }, memory: { total: 32, available: 24 }, network: [] } },
      })
    },
  router: () => ({ status: 200, body: '<html>Router login</html>' }),
  failing: (cause) => () => Promise.reject(new FailureError({ ...cause, message: cause.kind })),
  dead: () => new Promise(() => {}),
}

/** A Connection to scripted machines, by host name. It opens no socket. Use it with fake timers. */
export async function scriptedConnection(details = {}, secrets = {}) {
  const server = { id: crypto.randomUUID(), host: 'home.test', port: 443, useHttps: true, sshPort: 22, ...details }
  const world = {
    server,
    hosts: { 'home.test': machines.unraid(), 'away.test': machines.unraid() },
    network: { connected: true, id: HOME_WIFI },
    requests: [],
    samples: [],
    state: undefined,
    push: scriptedPush(),
    keyWentTo: () => [...new Set(world.requests.filter(({ headers }) => headers['x-api-key']).map(({ host }) => host))],
    pushCpu: (percentTotal, channel) =>
      world.push.emit('systemMetricsCpu', { data: { systemMetricsCpu: { percentTotal } } }, channel),
    changeSecrets: (change) => replaceSecrets(server.id, (current) => ({ ...current, ...change(current) })),
  }
  const web = ({ host }) => ({
    async post(_path, request) {
      world.requests.push({ host, at: Date.now(), ...request })
      return world.hosts[host](request)
    },
    close() {},
  })
  provideServices({ secureStore: memoryStore(), web, network: { current: async () => world.network } })
  await world.changeSecrets(() => ({
    apiKey: GOOD_KEY,
    ...agreement({}, server, HOME_WIFI),
    ...(server.away && agreement({}, server.away, HOME_WIFI)),
    ...secrets,
  }))
  world.connection = new Connection(server, {
    openPush: world.push.open,
    pollSeconds: () => 5,
    onState: (state) => (world.state = state),
    onSample: (sample) => world.samples.push(sample),
    onSeen: () => {},
  })
  onSecretsChange((id, names) => id === server.id && world.connection.secretsChanged(names))
  return world
}
