import { execFileSync, spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { appendFileSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test } from '@playwright/test'
import { freePort, requireProgram, startProgram } from './programs'

// sshd sees its own accounts and PAM rules through mounts that only it has, so the machine's stay untouched.
// It also has its own process ids, so that every session ends with it.
const NAMESPACES = ['--mount', '--pid', '--fork', '--kill-child', '--mount-proc']
const ENTER = `for name in passwd shadow pam.d profile; do mount --bind "$1/$name" "/etc/$name"; done
mount -t tmpfs tmpfs /var/log; mount -t tmpfs tmpfs /run; mkdir /run/sshd
exec "$2" -D -e -f "$1/sshd_config"`

/**
 * A real OpenSSH on loopback, where root logs in with a random password, as on Unraid. So does guest.
 * `env` is added to every session; `config` holds lines of sshd_config, which win over the defaults.
 */
export async function startSshd({ env = {}, config = [], hostKeyType = 'ed25519' } = {}) {
  const [program] = ['sshd', 'ssh-keygen', 'openssl', 'unshare'].map(requireProgram)
  const isolates = process.getuid() === 0 && spawnSync('unshare', [...NAMESPACES, 'true']).status === 0
  test.skip(!isolates && !process.env.CI, 'A private sshd needs root, with the right to make a mount namespace.')

  const folder = mkdtempSync(join(tmpdir(), 'belfry-sshd-'))
  const path = (name) => join(folder, name)
  const write = (name, ...lines) => writeFileSync(path(name), `${lines.join('\n')}\n`)
  const [port, password, home] = [await freePort(), randomUUID(), path('home')]
  const hash = execFileSync('openssl', ['passwd', '-6', '-stdin'], { input: password, encoding: 'utf8' }).trim()
  const variables = Object.entries({ LANG: 'C.UTF-8', ...env }).map(([name, value]) => `"${name}=${value}"`)
  mkdirSync(home)
  mkdirSync(path('pam.d'))
  const others = readFileSync('/etc/passwd', 'utf8').replace(/^root:.*\n/m, '')
  write('passwd', `root:x:0:0::${home}:/bin/bash`, 'guest:x:64999:64999::/:/bin/bash', others)
  write('shadow', ...['root', 'guest'].map((user) => `${user}:${hash}:19000::::::`))
  write(
    'pam.d/sshd',
    'auth required pam_unix.so nodelay',
    'account required pam_permit.so',
    'session required pam_permit.so',
  )
  write('profile', "PS1='root@real:~# '")
  write(
    'sshd_config',
    ...config,
    `ListenAddress 127.0.0.1:${port}`,
    `HostKey ${path('host_key')}`,
    `AuthorizedKeysFile ${path('authorized_keys')}`,
    `PidFile ${path('pid')}`,
    `SetEnv ${variables.join(' ')}`,
    ...['PermitRootLogin yes', 'UsePAM yes', 'StrictModes no', 'PrintMotd no', 'PrintLastLog no'],
  )

  const makeHostKey = () => {
    rmSync(path('host_key'), { force: true })
    execFileSync('ssh-keygen', ['-q', '-t', hostKeyType, '-N', '', '-f', path('host_key')])
    return execFileSync('ssh-keygen', ['-lf', path('host_key.pub')], { encoding: 'utf8' }).split(' ')[1]
  }
  const hostKey = makeHostKey()
  const { child, stop, output } = await startProgram(
    'unshare',
    [...NAMESPACES, 'sh', '-ec', ENTER, 'sh', folder, program],
    {
      ready: () => existsSync(path('pid')),
    },
  )
  return {
    host: '127.0.0.1',
    port,
    user: 'root',
    password,
    home,
    /** Its fingerprint, as `ssh-keygen -l` prints it. */
    hostKey,
    /** Gives the new fingerprint. sshd reads the key anew for each connection. */
    changeHostKey: makeHostKey,
    authorize: (line) => appendFileSync(path('authorized_keys'), `${line}\n`),
    log: output,
    async stop() {
      // unshare heeds no gentler signal.
      child.kill('SIGKILL')
      await stop()
      rmSync(folder, { recursive: true, force: true })
    },
  }
}
