import { expect } from '@playwright/test'
import { authorizedKeyLine, makeDeviceKey } from '@/lib/deviceKey'
import { sh } from '@/lib/shell'
import { freePort } from './programs'
import { test } from './sshClient'

const ANY_TRY = /Accepted|Failed|PAM/

for (const hostKeyType of ['ed25519', 'ecdsa', 'rsa']) {
  test(`an ${hostKeyType} host key is shown as ssh-keygen shows it, and then pinned`, async ({ start }) => {
    const sshd = await start({ hostKeyType })
    const { failure } = await sshd.check({ hostKey: undefined })
    expect(failure).toMatchObject({ kind: 'hostKey', reason: 'unknown', fingerprint: sshd.hostKey })
    expect((await sshd.check()).ok).toBe(true)
  })
}

test('a changed host key stops the login before the user is even named', async ({ start }) => {
  const sshd = await start()
  const fingerprint = sshd.changeHostKey()
  expect((await sshd.check()).failure).toMatchObject({ kind: 'hostKey', reason: 'changed', fingerprint })
  await expect.poll(sshd.log).toContain('[preauth]')
  expect(sshd.log()).not.toContain('root')
})

for (const [method, config] of [
  ['password', []],
  ['keyboard-interactive', ['PasswordAuthentication no']],
]) {
  test(`${method} logs in`, async ({ start }) => {
    const sshd = await start({ config: [...config, 'Banner /etc/os-release'] })
    expect((await sshd.shell().run(sh`whoami`)).stdout).toBe('root\n')
    await expect.poll(sshd.log).toContain(`Accepted ${method}`)
  })

  test(`a wrong password is tried once by ${method}, however many commands wait`, async ({ start }) => {
    const sshd = await start({ config })
    const shell = sshd.shell({ password: 'wrong' })
    const failureOfRun = () => shell.run(sh`true`).catch((error) => error.failure)
    const failures = [...(await Promise.all(Array.from({ length: 12 }, failureOfRun))), await failureOfRun()]
    expect(failures).toEqual(
      Array(13).fill({ kind: 'sshAuth', message: 'The server refused the SSH password for root.' }),
    )
    await expect(shell.open({})).rejects.toThrow('refused the SSH password')
    await expect.poll(sshd.log).toContain('Connection closed')
    expect(sshd.logged(ANY_TRY)).toBe(1)
  })
}

test('a server that hangs up on a wrong password has refused it too', async ({ start }) => {
  const sshd = await start({ config: ['MaxAuthTries 1'] })
  expect((await sshd.check({ password: 'wrong' })).failure.kind).toBe('sshAuth')
})

test("the device's key logs in once its public half is authorized, and the password serves until then", async ({
  start,
}) => {
  const sshd = await start()
  const privateKey = await makeDeviceKey()
  expect((await sshd.check({ privateKey, password: undefined })).failure.message).toContain('SSH authorized keys')
  expect((await sshd.check({ privateKey })).ok).toBe(true)
  sshd.authorize(authorizedKeyLine(privateKey))
  expect((await sshd.check({ privateKey, password: undefined })).ok).toBe(true)
  await expect.poll(sshd.log).toMatch(/Accepted publickey .* ED25519/)
})

test('a server that takes keys only is never sent the password', async ({ start }) => {
  const sshd = await start({ config: ['AuthenticationMethods publickey'] })
  expect((await sshd.check()).failure).toMatchObject({ kind: 'sshAuth', message: expect.stringContaining('Use a key') })
  expect(sshd.logged(ANY_TRY)).toBe(0)
})

test('a hardened server is told which algorithms Belfry needs', async ({ start }) => {
  const sshd = await start({ config: ['KexAlgorithms curve25519-sha256'] })
  expect((await sshd.check()).failure.message).toContain('ecdh-sha2-nistp256')
  expect(sshd.openSockets.size).toBe(0)
})

test('a closed port says where SSH is switched on', async ({ start }) => {
  const sshd = await start()
  expect((await sshd.check({ port: await freePort() })).failure).toMatchObject({
    reason: 'refused',
    message: expect.stringContaining('Management Access'),
  })
})
