import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout as pause } from 'node:timers/promises'
import { test } from '@playwright/test'
import { findProgram } from '../support/findProgram'

export { freePort, isListening } from '../../dev/ports'

const START_TIMEOUT_MS = 60_000
const STOP_TIMEOUT_MS = 15_000

/** A program's full path. Without it the test is skipped, and in CI it fails. Call it in a test, hook or fixture. */
export function requireProgram(name) {
  const path = findProgram(name)
  if (!path && process.env.CI) throw new Error(`${name} is not installed.`)
  test.skip(!path, `${name} is not installed.`)
  return path
}

/** Starts a program and waits until `ready()` holds. If it ends or stalls first, the error holds its output. */
export async function startProgram(path, args, { ready, ...options }) {
  const child = spawn(path, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options })
  const exited = once(child, 'exit')
  const isRunning = () => child.exitCode === null && child.signalCode === null
  let output = ''
  for (const pipe of [child.stdout, child.stderr]) pipe.on('data', (text) => (output += text))

  async function stop() {
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS)
    child.kill()
    await exited
    clearTimeout(timer)
  }

  for (const until = Date.now() + START_TIMEOUT_MS; !(await ready()); await pause(50)) {
    if (isRunning() && Date.now() < until) continue
    await stop()
    throw new Error(`${path} did not start:\n${output}`)
  }
  return { child, stop, output: () => output }
}
