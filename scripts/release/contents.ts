// What a release of Belfry is made of.
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

export const PLATFORMS = ['ios', 'android'] as const
export const EXPORT_FOLDER = '.cache/release'

export type Platform = (typeof PLATFORMS)[number]

export function runTool(args: string[], cwd?: string): string {
  const env = { ...process.env, CI: '1' }
  return execFileSync('npx', ['--no-install', ...args], { cwd, env, encoding: 'utf8', maxBuffer: Infinity })
}

export function exportBundles(): string {
  runTool(['expo', 'export', '--platform', 'all', '--source-maps', '--output-dir', EXPORT_FOLDER])
  return EXPORT_FOLDER
}

/** A Hermes bundle, and the path from the project's root of each file in it. */
export function readBundle(exportFolder: string, platform: Platform): { bytecode: Buffer; sources: string[] } {
  const folder = join(exportFolder, '_expo/static/js', platform)
  const file = join(folder, readdirSync(folder).find((name) => name.endsWith('.hbc')) ?? 'index.hbc')
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${file}.map`, 'utf8'))
  return { bytecode: readFileSync(file), sources: sources.map((source) => source.replace(/^\//, '')) }
}

/** The folders of the packages that these files belong to. */
export const packagesOf = (paths: string[]): string[] => [
  ...new Set(paths.flatMap((path) => /(node_modules\/.*)?node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [])),
]

/** The packages whose native code is built into the app. */
export function linkedPackages(platform: Platform): string[] {
  const ask = (command: string, name: string) => runTool(['expo-modules-autolinking', command, '-p', name, '--json'])
  const answers = ask('resolve', platform === 'ios' ? 'apple' : platform) + ask('react-native-config', platform)
  return packagesOf(answers.split('"'))
}
