import * as z from '@/lib/zod'
import { attempt } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { PowerStatus, StartObstacle } from '@/types/power'
import type { Result } from '@/types/result'
import { flag, readable, text } from '../lenient'
import { defineOperation } from '../operation'
import { send } from '../request'
import { arrayStateOf, READ_ARRAY_AND_VARS } from '../storage/wire'

const slots = readable(z.object({ fsType: text, status: text }))

const STATUS = defineOperation({
  document: `{
    array { disks { fsType status } caches { fsType status } }
    vars { fsState fsProgress mdState startMode startArray sbClean configValid shareUser shareMoverActive }
  }`,
  permission: READ_ARRAY_AND_VARS,
  reply: z.object({
    array: z.object({ disks: slots, caches: slots }),
    vars: z.object({
      fsState: text,
      fsProgress: text,
      mdState: text,
      startMode: text,
      startArray: flag,
      sbClean: flag,
      configValid: flag,
      shareUser: text,
      shareMoverActive: flag,
    }),
  }),
})

/** Starting the array overwrites a disk in one of these states. */
const NEWCOMER = /^DISK_(NEW|DSBL_NEW|WRONG)$/

function obstacleIn(driverState = '', hasNewcomer: boolean): StartObstacle | undefined {
  if (/^(STOPPED|STARTED)$/.test(driverState)) return hasNewcomer ? 'changedDisks' : undefined
  if (/^(DISABLE_DISK|TOO_MANY_MISSING_DISKS)$/.test(driverState)) return 'missingDisk'
  return /^(NEW_ARRAY|RECON_DISK|SWAP_DSBL)$/.test(driverState) ? 'changedDisks' : 'invalidLayout'
}

export function readPower(link: ServerLink): Promise<Result<PowerStatus>> {
  return attempt(async (): Promise<PowerStatus> => {
    const { array, vars } = await send(link, STATUS)
    const disks = [...array.disks, ...array.caches]
    const arrayState = arrayStateOf(vars.fsState)
    const hasNewcomer = disks.some(({ status = '' }) => NEWCOMER.test(status))
    const obstacle = vars.configValid === false ? 'licence' : obstacleIn(vars.mdState, hasNewcomer)
    const canMove = vars.shareUser === 'e' && array.caches.length > 0
    return {
      arrayState,
      activity: vars.fsProgress?.replace(/\.{3}$/, '…') || undefined,
      maintenanceMode: arrayState === 'started' && vars.startMode === 'Maintenance',
      startsAtBoot: vars.startArray,
      uncleanShutdown: arrayState === 'stopped' && vars.sbClean === false && array.disks.length > 0,
      encrypted: disks.some(({ fsType }) => fsType?.startsWith('luks:')),
      obstacle: arrayState === 'stopped' ? obstacle : undefined,
      mover: vars.shareMoverActive ? 'running' : canMove ? 'idle' : 'unavailable',
    }
  })
}
