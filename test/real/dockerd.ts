import { execFile } from 'node:child_process'
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { test } from '@playwright/test'
import { canIsolate, ISOLATION_NEEDS, startIsolated } from './isolated'
import { isListening, requireProgram } from './programs'

const IMAGE = 'belfry-test'
const ENTER = `[ ! -d /etc/docker ] || mount -t tmpfs tmpfs /etc/docker
exec "$2" --config-file "$1/daemon.json" --data-root "$1/data" --host "unix://$1/sock" \\
  --iptables=false --ip-forward=false --ip-masq=false --bridge=none`

const execute = promisify(execFile)

/** A real dockerd of the test's own, with no network and one image, of busybox. Where it cannot run, the test skips. */
export async function startDockerd() {
  const [daemon, client, busybox] = ['dockerd', 'docker', 'busybox'].map(requireProgram)
  test.skip(!canIsolate(), `A private dockerd needs ${ISOLATION_NEEDS}.`)

  const folder = mkdtempSync(join(tmpdir(), 'belfry-dockerd-'))
  const path = (name) => join(folder, name)
  const address = `unix://${path('sock')}`
  const docker = async (...args) => (await execute(client, ['--host', address, ...args])).stdout.trim()
  const run = (script, ...options) =>
    docker('run', '--pull', 'never', '--network', 'none', ...options, IMAGE, 'sh', '-c', script)
  writeFileSync(path('daemon.json'), '{}')
  mkdirSync(path('image/bin'), { recursive: true })
  copyFileSync(busybox, path('image/bin/busybox'))
  for (const name of ['sh', 'sleep', 'stty', 'hostname']) symlinkSync('busybox', path(`image/bin/${name}`))
  await execute('tar', ['-C', path('image'), '-cf', path('image.tar'), '.'])

  let started
  const stop = async () => {
    await started?.stop()
    rmSync(folder, { recursive: true, force: true, maxRetries: 10 })
  }
  try {
    started = await startIsolated(ENTER, [folder, daemon], {
      ready: () => isListening(path('sock')),
      namespaces: ['--net'],
    })
    await docker('import', path('image.tar'), IMAGE)
    await run('true', '--rm')
  } catch (error) {
    await stop()
    test.skip(true, `This machine cannot run a container. ${error.message}`)
  }
  return { address, docker, run, stop }
}
