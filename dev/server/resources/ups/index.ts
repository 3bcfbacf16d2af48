import type { Resource } from '../../resource'
import type { Unraid } from '../../unraid'

/** What apcupsd knows. A UPS may leave out any of it. */
interface UpsReport {
  model?: string
  status?: string
  chargePct?: number
  minutesLeft?: number
  loadPct?: number
  nominalWatts?: number
}

export interface UpsState {
  /** Missing on a server with no UPS. */
  report?: UpsReport
}

/** As the real API does, it makes up whatever the UPS left out. */
function device(server: Unraid) {
  const { report } = server.state.ups
  if (!report) throw new Error('Failed to get UPS data: No UPS data returned from apcaccess')
  const { model = 'APC Back-UPS Pro 1500', status = 'Online', chargePct = 100, loadPct = 25, minutesLeft } = report
  const runtime = minutesLeft === undefined ? 3600 : minutesLeft * (server.since('4.28.0') ? 60 : 1)
  return {
    model,
    status,
    battery: { chargeLevel: Math.trunc(chargePct), estimatedRuntime: Math.trunc(runtime) },
    power: { loadPercentage: Math.trunc(loadPct), nominalPower: report.nominalWatts },
  }
}

function apcaccess({ model, status, chargePct, minutesLeft, loadPct, nominalWatts }: UpsReport): string {
  const figure = (value: number | undefined, unit: string) => value !== undefined && `${value.toFixed(1)} ${unit}`
  const lines = {
    APC: '001,036,0879',
    CABLE: 'USB Cable',
    MODEL: model && `${model} `,
    STATUS: status && `${status} `,
    LOADPCT: figure(loadPct, 'Percent'),
    BCHARGE: figure(chargePct, 'Percent'),
    TIMELEFT: figure(minutesLeft, 'Minutes'),
    MBATTCHG: '10 Percent',
    NOMPOWER: nominalWatts && `${nominalWatts} Watts`,
  }
  return Object.entries(lines)
    .map(([key, value]) => (value ? `${key.padEnd(9)}: ${value}\n` : ''))
    .join('')
}

export const ups: Resource<UpsState> = {
  create: () => ({
    report: {
      model: 'Back-UPS XS 1500M',
      status: 'ONLINE',
      chargePct: 97,
      minutesLeft: 42.5,
      loadPct: 18,
      nominalWatts: 900,
    },
  }),

  typeDefs: (since) => `
    type Query { upsDevices: [UPSDevice!]! }
    type UPSDevice { model: String!, status: String!, battery: UPSBattery!, power: UPSPower! }
    type UPSBattery { chargeLevel: Int!, estimatedRuntime: Int! }
    type UPSPower { loadPercentage: Int!, ${since('4.30.0') ? 'nominalPower: Int' : ''} }
  `,

  permissions: (since) => ({ 'Query.upsDevices': since('4.37.4') ? 'CONFIG: READ_ANY' : undefined }),

  resolvers: (server) => ({ Query: { upsDevices: () => [device(server)] } }),

  programs: ({ state }) => ({
    '/sbin/apcaccess': () =>
      state.ups.report
        ? apcaccess(state.ups.report)
        : { stderr: 'Error contacting apcupsd @ localhost:3551: Connection refused\n', exitCode: 1 },
  }),
}
