import * as z from '@/lib/zod'
import { attempt, fail, FailureError, unwrap } from '@/lib/failure'
import { OBSTACLES, passphraseProblem, whyNoStop } from '@/lib/powerRules'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { Failure, Result } from '@/types/result'
import { runOnHost } from '../host'
import { defineOperation } from '../operation'
import { readParity } from '../parity/status'
import { send } from '../request'
import { encodeForm, hasSettled, STATE_DIR } from '../storage/emhttp'
import { UPDATE_ARRAY } from '../storage/wire'
import { readStartChecks } from './startChecks'
import { readPower } from './status'

// The reply can carry the old state, so nothing is taken from it.
const mutation = { permission: UPDATE_ARRAY, reply: z.object({ array: z.object({}) }) }

const SET_STATE = defineOperation({
  ...mutation,
  document: 'mutation ($to: ArrayStateInputState!) { array { setState(input: { desiredState: $to }) { state } } }',
})
const UNLOCK = defineOperation({
  ...mutation,
  document: `mutation ($passphrase: String!) {
    array { setState(input: { desiredState: START, decryptionPassword: $passphrase }) { state } }
  }`,
  needs: 'arrayDecryption',
})

// What emcmd does, but with the form on stdin, where no process list shows it. The server adds the last two fields.
const OWN_FIELDS = 's/^mdState="(.*)"$/\\&startState=\\1/p; s/^csrf_token="(.*)"$/\\&csrf_token=\\1/p'
const POST_FORM = sh`{ cat; sed -nE ${OWN_FIELDS} ${`${STATE_DIR}/var.ini`}; } |
  nohup curl -fsS --unix-socket /var/run/emhttpd.socket -d @- http://localhost/update`

interface ArrayChange {
  to: 'started' | 'stopped'
  sentAt: number
  withPassphrase?: boolean
  /** Why no answer came. It counts only if the array turns out not to have moved. */
  silence?: Failure
}

/** The server answers only when the work is done, which can take minutes, and goes on whether or not anyone waits. */
async function handOver(to: ArrayChange['to'], request: () => Promise<unknown>): Promise<ArrayChange> {
  const reply = await attempt(request)
  const silence = reply.ok ? undefined : reply.failure
  const mayHaveArrived =
    silence?.kind === 'timeout' || (silence?.kind === 'unreachable' && silence.reason === 'dropped')
  if (!mayHaveArrived) unwrap(reply)
  return { to, sentAt: Date.now(), silence }
}

async function unlock(link: ServerLink, passphrase: string, sshAnswers: boolean): Promise<unknown> {
  const problem = passphraseProblem(passphrase)
  if (problem) fail({ kind: 'refusal' }, problem)
  // SSH comes first because it is always encrypted, and the API may be on plain HTTP.
  if (!sshAnswers) {
    if ((await link.address()).useHttps) return send(link, UNLOCK, { passphrase })
    fail(
      { kind: 'refusal' },
      'Plain HTTP would expose the passphrase, so it was not sent. It needs HTTPS or working SSH.',
    )
  }
  const stdin = encodeForm({ cmdStart: 'Start', luksKey: Buffer.from(passphrase).toString('base64') })
  const complaint = (await runOnHost(link, POST_FORM, { stdin })).trim()
  if (complaint) fail({ kind: 'refusal' }, complaint)
}

/** The API would start the array in any state, also where that disables or overwrites a disk. This looks first. */
export function startArray(link: ServerLink, passphrase?: string): Promise<Result<ArrayChange>> {
  return attempt(async () => {
    const status = unwrap(await readPower(link))
    if (status.arrayState !== 'stopped') fail({ kind: 'refusal' }, 'It is no longer stopped.')
    // SSH may be missing, or out of reach behind a proxy.
    const checks = await readStartChecks(link)
    const obstacle = status.obstacle ?? (checks.ok && checks.value.obstacle)
    if (obstacle) fail({ kind: 'refusal' }, OBSTACLES[obstacle])
    const request = () => (passphrase ? unlock(link, passphrase, checks.ok) : send(link, SET_STATE, { to: 'START' }))
    return { ...(await handOver('started', request)), withPassphrase: !!passphrase }
  })
}

export function stopArray(link: ServerLink): Promise<Result<ArrayChange>> {
  return attempt(async () => {
    const [status, parity] = await Promise.all([readPower(link), readParity(link)])
    const obstacle = whyNoStop(unwrap(status), unwrap(parity))
    if (obstacle) fail({ kind: 'refusal' }, obstacle)
    return handOver('stopped', () => send(link, SET_STATE, { to: 'STOP' }))
  })
}

export function followArray(
  link: ServerLink,
  { to, sentAt, withPassphrase, silence }: ArrayChange,
): Promise<Result<{ done: boolean; label?: string }>> {
  return attempt(async () => {
    const { arrayState, activity, encrypted } = unwrap(await readPower(link))
    if (arrayState === to) return { done: true }
    if (arrayState === 'starting' || arrayState === 'stopping') return { done: false, label: activity }
    if (!hasSettled(sentAt)) return { done: false }
    if (silence) throw new FailureError(silence)
    if (to === 'stopped') fail({ kind: 'refusal' }, 'It did not stop. The system log may say why.')
    // The server takes a wrong key in silence.
    if (withPassphrase) fail({ kind: 'refusal' }, 'It did not start. Check the passphrase.')
    fail(
      { kind: 'refusal' },
      `It did not start. ${encrypted ? 'It may need its passphrase.' : 'The system log may say why.'}`,
    )
  })
}
