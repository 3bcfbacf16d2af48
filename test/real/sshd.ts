import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { appendFileSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test } from '@playwright/test'
import { canIsolate, ISOLATION_NEEDS, startIsolated } from './isolated'
import { freePort, requireProgram } from './programs'

// Only this sshd sees these accounts and PAM rules.
const ENTER = `for name in passwd shadow pam.d profile; do mount --bind "$1/$name" "/etc/$name"; done
mkdir /run/sshd; touch /var/log/lastlog
exec "$2" -D -e -f "$1/sshd_config"`

/**
 * A real OpenSSH on loopback, where root logs in with a random password, as on Unraid. So does guest.
 * `env` is added to every session; `config` holds lines of sshd_config, which win over the defaults.
 */
export async function startSshd({ env = {}, config = [], hostKeyType = 'ed25519' } = {}) {
  const [program] = ['sshd', 'ssh-keygen', 'openssl', 'unshare'].map(requireProgram)
  test.skip(!canIsolate() && !process.env.CI, `A private sshd needs ${ISOLATION_NEEDS}.`)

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
  const { stop, output } = await startIsolated(ENTER, [folder, program], { ready: () => existsSync(path('pid')) })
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
      await stop()
      rmSync(folder, { recursive: true, force: true })
    },
  }
}
