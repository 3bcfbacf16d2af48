// Checks the native projects that `expo prebuild` generates. Each function gives the faults that it found.
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import plist from '@expo/plist'
import { AndroidConfig } from 'expo/config-plugins'
import { ANDROID_PERMISSIONS, IOS_ENTITLEMENTS, IOS_PROMPTS } from './allowed'
import { linkedPackages, runTool } from './contents'

const PREBUILD_INPUTS = ['package.json', 'app.json', 'assets', 'plugins']

export const unless = (holds: boolean, fault: string): string[] => (holds ? [] : [fault])

const exactly = (what: string, found: string[], allowed: object): string[] => [
  ...[...new Set(found)].flatMap((name) => unless(name in allowed, `${what} ${name} is not on the allow-list.`)),
  ...Object.keys(allowed).flatMap((name) => unless(found.includes(name), `${what} ${name} is missing.`)),
]

function libraryManifests(): string[] {
  const folders = linkedPackages('android')
    .flatMap((folder) => ['android', 'ReactAndroid'].map((project) => join(folder, project, 'src/main')))
    .filter((folder) => existsSync(folder))
  return folders.flatMap((folder) =>
    readdirSync(folder).flatMap((name) => (name.startsWith('AndroidManifest') ? join(folder, name) : [])),
  )
}

async function checkAndroid(root: string): Promise<string[]> {
  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest
  const own = await readAndroidManifestAsync(join(root, 'android/app/src/main/AndroidManifest.xml'))
  const libraries = await Promise.all(libraryManifests().map(readAndroidManifestAsync))
  // Gradle merges these: a permission stays unless one of them removes it.
  const entries = [own, ...libraries].flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
  const removed = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name'])
  const merged = entries.map(({ $ }) => $['android:name']).filter((name) => !removed.includes(name))
  const application = getMainApplicationOrThrow(own).$
  return [
    ...exactly('The Android permission', merged, ANDROID_PERMISSIONS),
    ...unless(application['android:allowBackup'] === 'false', 'Android may back the app up.'),
    ...unless(application['android:usesCleartextTraffic'] === 'true', 'Android would refuse plain HTTP.'),
  ]
}

function checkIos(root: string): string[] {
  const read = (name: string): Record<string, unknown> =>
    plist.parse(readFileSync(join(root, 'ios/Belfry', name), 'utf8'))
  const info = read('Info.plist')
  const prompts = Object.keys(info).filter((key) => key.endsWith('UsageDescription'))
  // NSAllowsLocalNetworking beside it would cancel it.
  const allowsHttp = JSON.stringify(info.NSAppTransportSecurity) === '{"NSAllowsArbitraryLoads":true}'
  return [
    ...exactly('The iOS prompt', prompts, IOS_PROMPTS),
    ...prompts.flatMap((key) => unless(String(info[key]).startsWith('Belfry '), `${key} has a library's wording.`)),
    ...exactly('The iOS entitlement', Object.keys(read('Belfry.entitlements')), IOS_ENTITLEMENTS),
    ...unless(!info.UIBackgroundModes, 'iOS would run Belfry in the background.'),
    ...unless(allowsHttp, 'iOS would refuse plain HTTP.'),
    ...unless(!linkedPackages('ios').join().includes('google-signin'), 'The iOS build links Google sign-in.'),
  ]
}

/** Works in a copy, because prebuild rewrites package.json and any ios/ or android/ that is there. */
export async function checkProjects(): Promise<string[]> {
  const root = mkdtempSync(join(tmpdir(), 'belfry-prebuild-'))
  try {
    for (const input of PREBUILD_INPUTS) cpSync(input, join(root, input), { recursive: true })
    symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction')
    runTool(['expo', 'prebuild', '--no-install'], root)
    return [...(await checkAndroid(root)), ...checkIos(root)]
  } finally {
    rmSync(root, { recursive: true })
  }
}
