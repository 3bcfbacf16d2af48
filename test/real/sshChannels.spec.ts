import { createHash, randomBytes } from 'node:crypto'
import { expect } from '@playwright/test'
import { sh } from '@/lib/shell'
import { freePort } from './programs'
import { test } from './sshClient'

const TERMINAL = { cols: 80, rows: 24 }
const numbers = (count) => Array.from({ length: count }, (_, at) => `${at}`)

function gather(channel) {
  let text = ''
  channel.onData((bytes) => (text += Buffer.from(bytes)))
  return () => text
}

test('a command gives its stdout, stderr and exit code', async ({ start }) => {
  const shell = (await start()).shell()
  const output = await shell.run(sh`cat; echo oh >&2; exit 3`, { stdin: 'é 日本' })
  expect(output).toEqual({ stdout: 'é 日本', stderr: 'oh\n', exitCode: 3 })
  expect((await shell.run(sh`kill -KILL $$`)).exitCode).toBe(255)
})

test('40 commands in a row, and 40 at once beside four terminals, share one login', async ({ start }) => {
  const sshd = await start()
  const shell = sshd.shell()
  const echo = async (text) => (await shell.run(sh`printf %s ${text}`)).stdout
  for (const text of numbers(40)) expect(await echo(text)).toBe(text)
  await Promise.all(numbers(4).map(() => shell.open({ terminal: TERMINAL })))
  expect(await Promise.all(numbers(40).map(echo))).toEqual(numbers(40))
  expect(sshd.logged(/Accepted/)).toBe(1)
  expect(sshd.log()).not.toContain('no more sessions')
})

test('a server with a lower limit on sessions still runs each command, once', async ({ start }) => {
  const shell = (await start({ config: ['MaxSessions 2'] })).shell()
  await Promise.all(numbers(10).map((text) => shell.run(sh`echo ${text} >> ran`)))
  expect((await shell.run(sh`sort ran`)).stdout.trim().split('\n')).toEqual(numbers(10))
})

test('data survives the re-keys that the server starts, both ways', async ({ start }) => {
  const sshd = await start({ config: ['RekeyLimit 1M', 'LogLevel DEBUG1'] })
  const shell = sshd.shell()
  const stdin = randomBytes(3_000_000).toString('hex')
  const digest = (text) => createHash('sha256').update(text).digest('hex')
  expect(digest((await shell.run(sh`cat`, { stdin, timeoutMs: 60_000 })).stdout)).toBe(digest(stdin))
  expect(sshd.logged(/NEWKEYS received/)).toBeGreaterThan(2)
})

test('endless output is refused, a hung command times out, and the connection goes on', async ({ start }) => {
  const sshd = await start()
  const shell = sshd.shell()
  await expect(shell.run(sh`yes`, { timeoutMs: 60_000 })).rejects.toThrow('more than 16 MB')
  await expect(shell.run(sh`sleep 600`, { timeoutMs: 200 })).rejects.toMatchObject({ failure: { kind: 'timeout' } })
  expect((await shell.run(sh`true`)).exitCode).toBe(0)
  expect(sshd.logged(/Accepted/)).toBe(1)
})

test('a terminal gets one window of output, and more only as that is dealt with', async ({ start }) => {
  const shell = (await start()).shell()
  const channel = await shell.open({ command: sh`yes`, terminal: TERMINAL })
  const output = gather(channel)
  const window = 512 * 1024
  await expect.poll(() => output().length).toBe(window)
  await shell.run(sh`true`)
  expect(output().length).toBe(window)
  channel.consumed(window)
  await expect.poll(() => output().length).toBe(2 * window)
})

test('closing a quiet stream ends its process on the server', async ({ start }) => {
  // Before 10.0, OpenSSH passes on no signal in a session of root.
  const shell = (await start()).shell({ user: 'guest' })
  const channel = await shell.open({ command: sh`echo $$; exec sleep 600` })
  const pid = gather(channel)
  await expect.poll(pid).toMatch(/\n/)
  channel.close()
  await expect.poll(async () => (await shell.run(sh`kill -0 ${pid().trim()}`)).exitCode).toBe(1)
})

test('a forward loses nothing when the far side speaks first, and names a closed port', async ({ start }) => {
  const sshd = await start()
  const shell = sshd.shell()
  const stream = await shell.forward({ host: sshd.host, port: sshd.port })
  await shell.run(sh`true`)
  await expect.poll(gather(stream)).toMatch(/^SSH-2.0-OpenSSH/)
  const closed = shell.forward({ host: sshd.host, port: await freePort() })
  await expect(closed).rejects.toMatchObject({ failure: { kind: 'unreachable', reason: 'refused' } })
})

test('what sshd forbids is a refusal', async ({ start }) => {
  const sshd = await start({ config: ['AllowTcpForwarding no', 'PermitTTY no'] })
  const shell = sshd.shell()
  const refusal = (words) => ({ failure: { kind: 'refusal', message: expect.stringContaining(words) } })
  await expect(shell.forward({ host: sshd.host, port: sshd.port })).rejects.toMatchObject(refusal('port forwarding'))
  await expect(shell.open({ terminal: TERMINAL })).rejects.toMatchObject(refusal('a terminal'))
})

test('a terminal tells an exit from a server that went away', async ({ start }) => {
  const sshd = await start()
  const shell = sshd.shell()
  const endOf = (channel) => new Promise((resolve) => channel.onClose(resolve))
  const [leaving, staying] = await Promise.all([shell.open({ terminal: TERMINAL }), shell.open({ terminal: TERMINAL })])
  leaving.write(Buffer.from('exit 7\r'))
  expect(await endOf(leaving)).toEqual({ exitCode: 7 })
  await sshd.stop()
  expect(await endOf(staying)).toEqual({})
})
