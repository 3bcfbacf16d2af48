import * as z from '@/lib/zod'
import { attempt } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { UpsStatus } from '@/types/dashboard'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { runOnHost } from './host'
import { figure, maybe, nullIfItSays, readable } from './lenient'
import { defineOperation } from './operation'
import { features, send } from './request'

const NO_UPS = 'No UPS data returned'
/** What the API says in place of each thing that the UPS does not report. */
const MADE_UP = { status: 'Online', models: ['APC Back-UPS Pro 1500', 'Unknown'], charge: 100, runtime: 3600, load: 25 }

/** apcupsd's status is a list of words. The first of these that is in it decides. */
const STATUS_WORDS: [RegExp, UpsStatus['status']][] = [
  [/\bCOMMLOST\b/, 'noContact'],
  [/\b(LOWBATT|SHUTTING DOWN)\b/, 'lowBattery'],
  [/\bONBATT\b/, 'onBattery'],
  [/\bONLINE\b/, 'online'],
]

const UPS = defineOperation({
  document: (has) => `{ upsDevices {
    model status battery { chargeLevel estimatedRuntime } power { loadPercentage ${has.upsWatts ? 'nominalPower' : ''} }
  } }`,
  permission: 'CONFIG: READ_ANY',
  reply: z.object({
    upsDevices: readable(
      z.object({
        model: maybe(z.string()),
        status: maybe(z.string()),
        battery: maybe(z.object({ chargeLevel: figure, estimatedRuntime: figure })),
        power: maybe(z.object({ loadPercentage: figure, nominalPower: figure })),
      }),
    ),
  }),
})

type Report = Pick<UpsStatus, 'model' | 'chargePct' | 'runtimeMin' | 'loadPct'> & { words?: string; nominalW?: number }

function toStatus({ words = '', nominalW, ...report }: Report): UpsStatus {
  const status = STATUS_WORDS.find(([pattern]) => pattern.test(words))?.[1] ?? 'unknown'
  // With no contact, apcupsd repeats the last figures that it had.
  if (status === 'noContact' || words === MADE_UP.status || !words) return { status, model: report.model }
  const loadW = nominalW && report.loadPct !== undefined ? Math.round((nominalW * report.loadPct) / 100) : undefined
  return { ...report, status, loadW, replaceBattery: /\bREPLACEBATT\b/.test(words) }
}

export function parseApcaccess(output: string): UpsStatus {
  const field = (key: string) => new RegExp(`^${key} *:(.*)`, 'm').exec(output)?.[1]?.trim() || undefined
  const amount = (key: string) => figure.parse(parseFloat(field(key) ?? ''))
  return toStatus({
    words: field('STATUS'),
    model: field('MODEL'),
    chargePct: amount('BCHARGE'),
    runtimeMin: amount('TIMELEFT'),
    loadPct: amount('LOADPCT'),
    nominalW: amount('NOMPOWER'),
  })
}

/** Leaves out each figure that may be made up. */
async function readFromApi(link: ServerLink): Promise<UpsStatus | null> {
  const device = (await nullIfItSays(NO_UPS, send(link, UPS)))?.upsDevices[0]
  if (!device) return null

  const { chargeLevel, estimatedRuntime, loadPercentage, nominalPower } = { ...device.battery, ...device.power }
  const runtime = estimatedRuntime === MADE_UP.runtime ? undefined : estimatedRuntime
  // A UPS that tells its rating and its runtime tells its load too.
  const lacksLoad = loadPercentage === MADE_UP.load && (runtime === undefined || !nominalPower)
  const lacksCharge = chargeLevel === MADE_UP.charge && lacksLoad && runtime === undefined
  return toStatus({
    words: device.status,
    model: MADE_UP.models.includes(device.model ?? '') ? undefined : device.model,
    chargePct: lacksCharge ? undefined : chargeLevel,
    runtimeMin: runtime && runtime / ((await features(link)).upsRuntimeInSeconds ? 60 : 1),
    loadPct: lacksLoad ? undefined : loadPercentage,
    nominalW: nominalPower,
  })
}

const hasGaps = (ups: UpsStatus | null) =>
  !!ups && ups.status !== 'noContact' && (ups.runtimeMin === undefined || ups.loadPct === undefined)

/** Null when the server has no UPS. What the API leaves in doubt, or keeps from this key, is asked over SSH. */
export async function readUps(link: ServerLink): Promise<Result<UpsStatus | null>> {
  const fromApi = await attempt(() => readFromApi(link))
  const isWanting = fromApi.ok ? hasGaps(fromApi.value) : fromApi.failure.kind === 'forbidden'
  if (!isWanting) return fromApi
  const fromHost = await attempt(async () => parseApcaccess(await runOnHost(link, sh`/sbin/apcaccess`)))
  return fromHost.ok ? fromHost : fromApi
}
