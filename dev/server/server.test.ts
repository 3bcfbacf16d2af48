import { once } from 'node:events'
import { createServer } from 'node:net'
import { Client, utils } from 'ssh2'
import { WebSocket } from 'ws'
import { TEST_LOGIN } from '../testLogin'
import { startFakeServer } from '.'

let server
beforeEach(async () => void (server = await startFakeServer()))
afterEach(() => server.powerOff())

const until = async (isMet) => {
  while (!isMet()) await new Promise((resolve) => setTimeout(resolve, 5))
}

async function post(query, key = TEST_LOGIN.adminKey) {
  const request = { method: 'POST', headers: { 'x-api-key': key }, body: JSON.stringify({ query }) }
  const reply = await fetch(`http://${server.host}:${server.ports.http}/graphql`, request)
  return { status: reply.status, ...(await reply.json()) }
}

describe('GraphQL', () => {
  test.each([
    ['a wrong key', '{ vars { version } }', 'f00', 200, 'UNAUTHENTICATED', 'API key validation failed'],
    ['no key', '{ vars { version } }', '', 200, 'UNAUTHENTICATED', 'Invalid CSRF token'],
    ['an unknown field, before the key', '{ nope }', 'f00', 400, 'GRAPHQL_VALIDATION_FAILED', 'Cannot query field'],
    ['introspection', '{ __schema { types { name } } }', undefined, 400, 'INTROSPECTION_DISABLED', 'not allowed'],
  ])('answers %s as Unraid does', async (_case, query, key, status, code, message) => {
    const errors = [{ message: expect.stringContaining(message), extensions: { code } }]
    expect(await post(query, key)).toMatchObject({ status, errors })
  })

  test('holds a key to its permissions', async () => {
    const key = server.addKey(['INFO: READ_ANY'])
    expect((await post('{ info { os { hostname } } }', key)).data.info.os.hostname).toBe('Tower')
    expect(await post('{ vars { version } }', key)).toMatchObject({
      data: null,
      errors: [{ extensions: { code: 'FORBIDDEN', originalError: { statusCode: 403 } } }],
    })
  })

  test('comes back on the same port', async () => {
    await server.goDown()
    await expect(post('{ vars { name } }')).rejects.toThrow()
    await server.comeBack()
    expect((await post('{ vars { name } }')).data.vars.name).toBe('Tower')
  })

  async function subscribe(key) {
    const socket = new WebSocket(`wss://${server.host}:${server.ports.https}/graphql`, 'graphql-transport-ws', {
      rejectUnauthorized: false,
    })
    const frames = []
    socket.on('message', (text) => frames.push(JSON.parse(text)))
    await once(socket, 'open')
    socket.send(JSON.stringify({ type: 'connection_init', payload: { 'x-api-key': key } }))
    await until(() => frames.length === 1)
    const payload = { query: 'subscription { systemMetricsCpu { percentTotal } }' }
    socket.send(JSON.stringify({ id: '1', type: 'subscribe', payload }))
    await until(() => frames.length >= 3)
    return { socket, frames }
  }

  test('acknowledges a wrong key on the socket, and refuses only the subscription', async () => {
    const { frames } = await subscribe('f00')
    expect(frames.map((frame) => frame.type)).toEqual(['connection_ack', 'next', 'complete'])
    expect(frames[1].payload.errors).toEqual([
      { message: 'API key validation failed', locations: expect.any(Array), path: ['systemMetricsCpu'] },
    ])
  })

  test('pushes until the socket closes', async () => {
    Object.assign(server.state.metrics, { drifting: false, cpuPct: 42 })
    const { socket, frames } = await subscribe(TEST_LOGIN.viewerKey)
    expect(frames[2].payload.data.systemMetricsCpu.percentTotal).toBe(42)
    expect(server.subscriptions).toEqual(['systemMetricsCpu'])
    socket.close()
    await until(() => server.subscriptions.length === 0)
    expect(server.openSockets).toBe(0)
  })
})

describe('SSH', () => {
  async function logIn(login = { password: TEST_LOGIN.sshPassword }) {
    const client = new Client().on('error', () => undefined)
    client.on('keyboard-interactive', (...call) => call.at(-1)([TEST_LOGIN.sshPassword]))
    await once(client.connect({ host: server.host, port: server.ports.ssh, username: 'root', ...login }), 'ready')
    return client
  }

  const open = (client, kind, ...args) =>
    new Promise((resolve, reject) =>
      client[kind](...args, (error, channel) => {
        if (error) return reject(error)
        channel.text = ''
        channel.ended = once(channel, 'close')
        resolve(channel.on('data', (bytes) => (channel.text = (channel.text + bytes).slice(-2000))))
      }),
    )

  async function run(client, command, stdin = '') {
    const channel = await open(client, 'exec', command)
    const [exitCode] = await channel.end(stdin).ended
    return [channel.text, exitCode]
  }

  test('takes a password, a prompt or a key, and nothing else', async () => {
    const pair = utils.generateKeyPairSync('ecdsa', { bits: 256 })
    await expect(logIn({ password: 'wrong' })).rejects.toThrow('authentication')
    await expect(logIn({ privateKey: pair.private })).rejects.toThrow('authentication')
    server.state.ssh.authorizedKeys.push(pair.public)
    await logIn({ privateKey: pair.private })
    await logIn({ tryKeyboard: true })
    expect(server.sshLogins.at(-1)).toEqual({ user: 'root', method: 'keyboard-interactive', accepted: true })
  })

  test('runs quoting, pipes, loops and input over its own files', async () => {
    const client = await logIn()
    const script = `for f in /etc/unraid-*; do cut -d'"' -f2 "$f"; done; echo 'é; $(id)' | tr ';' ,; exit 3`
    expect(await run(client, script)).toEqual(['7.3.2\né, $(id)\n', 3])
    await run(client, 'cat > /tmp/note', 'sécret')
    expect(await run(client, 'cat /tmp/note')).toEqual(['sécret', 0])
    expect(await run(client, `cat ${__filename}`)).toEqual(['', 1])
  })

  test('lets a background job outlive its channel', async () => {
    const client = await logIn()
    const job = `log=/tmp/job; nohup sh -c 'until [ -e /tmp/go ]; do sleep 0.02; done; hostname' >$log 2>&1 & echo sent`
    expect(await run(client, job)).toEqual(['sent\n', 0])
    const follow = 'touch /tmp/go; until [ -s /tmp/job ]; do sleep 0.02; done; cat /tmp/job'
    expect(await run(client, follow)).toEqual(['Tower\n', 0])
  })

  test('has a terminal that follows its size, and stops a flood at Ctrl-C', async () => {
    const shell = await open(await logIn(), 'shell', { cols: 80, rows: 24 })
    shell.write('yes\r')
    await until(() => shell.text.includes('y\r\ny\r\n'))
    shell.setWindow(20, 132, 0, 0)
    shell.write('\x03tput colz\x7fs\r')
    await until(() => shell.text.includes('132\r\n'))
    expect(server.commands).toEqual(['yes', 'tput cols'])
    shell.write('exit 4\r')
    expect((await shell.ended)[0]).toBe(4)
  })

  test('refuses an eleventh channel', async () => {
    const client = await logIn()
    await Promise.all(Array.from({ length: 10 }, () => open(client, 'shell')))
    await expect(open(client, 'shell')).rejects.toThrow('open failure')
  })

  test('forwards to loopback, unless that is forbidden', async () => {
    const target = createServer((socket) => socket.end('RFB'))
    await once(target.listen(0, server.host), 'listening')
    const dial = async () => open(await logIn(), 'forwardOut', server.host, 0, server.host, target.address().port)
    const channel = await dial()
    await until(() => channel.text === 'RFB')
    server.state.ssh.allowForwarding = false
    await expect(dial()).rejects.toThrow('open failure')
    target.close()
  })
})
