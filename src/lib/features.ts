import { compareVersions } from 'compare-versions'

/** The first API release that has each thing in working order. */
export const API_SINCE = {
  belfry: '4.25.3',
  cpuTemperature: '4.26.0',
  upsRuntimeInSeconds: '4.28.0',
  /** Container pause, logs, stats, icons, WebUI and updates. 4.29.0 had them too, and 4.29.1 withdrew them. */
  dockerExtras: '4.30.0',
  sensors: '4.30.0',
  upsWatts: '4.30.0',
  assignableDisks: '4.30.0',
  networkRates: '4.35.0',
  parityControl: '4.35.0',
  containerRestart: '4.36.0',
  arrayDecryption: '4.36.0',
  /** The UPS, and changes to notifications, need a permission too. */
  fullPermissions: '4.37.4',
} as const

export type Feature = keyof typeof API_SINCE
export type Features = Record<Feature, boolean>

/** The release in a version as the API reports it, such as "4.29.2+c39b0b26". */
export const releaseOf = (version: string): string | undefined => /\d+\.\d+\.\d+/.exec(version)?.[0]

const known = new Map<string, Features>()

export function featuresOf(release: string): Features {
  let features = known.get(release)
  if (!features) {
    const entries = Object.entries(API_SINCE).map(([name, since]) => [name, compareVersions(release, since) >= 0])
    features = Object.fromEntries(entries) as Features
    known.set(release, features)
  }
  return features
}
