import * as z from '@/lib/zod'
import { validActions } from '@/lib/actionRules'
import { attempt, fail, unwrap } from '@/lib/failure'
import { JOB_NAMES, whyNoCheck } from '@/lib/parityRules'
import type { ServerLink } from '@/types/link'
import type { ParityJob } from '@/types/parity'
import type { Result } from '@/types/result'
import { nullIfItSays } from '../lenient'
import { defineOperation } from '../operation'
import { features, send } from '../request'
import { submitForm } from '../storage/emhttp'
import { UPDATE_ARRAY } from '../storage/wire'
import { NO_HISTORY_FILE } from './history'
import { readParity } from './status'

export type RunControl = 'pause' | 'resume' | 'cancel'

const mutation = { permission: UPDATE_ARRAY, reply: z.object({ parityCheck: z.object({}) }) }

const START = defineOperation({
  ...mutation,
  document: 'mutation ($correct: Boolean!) { parityCheck { start(correct: $correct) } }',
})

// Older releases have these too, but their resume starts again from zero and the others send outdated commands.
const control = (name: RunControl, formField: string) => ({
  operation: defineOperation({ ...mutation, document: `mutation { parityCheck { ${name} } }`, needs: 'parityControl' }),
  formField,
})
const CONTROLS = {
  pause: control('pause', 'cmdCheckPause'),
  resume: control('resume', 'cmdCheckResume'),
  cancel: control('cancel', 'cmdCheckCancel'),
}

const mutate = (...call: Parameters<typeof send>) => nullIfItSays(NO_HISTORY_FILE, send(...call))

/** Reads the state afresh first: a start would throw away the progress of a run that was paused elsewhere. */
export function startCheck(link: ServerLink, correct: boolean): Promise<Result<void>> {
  return attempt(async () => {
    const obstacle = whyNoCheck(unwrap(await readParity(link)))
    if (obstacle) fail({ kind: 'refusal' }, obstacle)
    await mutate(link, START, { correct })
  })
}

/** `job` is what the owner saw, so that a yes to canceling a check never cancels a rebuild. */
export function controlRun(link: ServerLink, action: RunControl, job: ParityJob): Promise<Result<void>> {
  return attempt(async () => {
    const now = unwrap(await readParity(link))
    if (now.job !== job || now.status === 'idle') fail({ kind: 'refusal' }, `The ${JOB_NAMES[job]} has already ended.`)
    if (!validActions('parity', now.status).includes(action)) return
    const { operation, formField } = CONTROLS[action]
    if ((await features(link)).parityControl) await mutate(link, operation)
    else await submitForm(link, { startState: 'STARTED', [formField]: '' })
  })
}
