// Checks as much of the phone builds as can be checked without Apple's and Google's SDKs.
import { readFileSync } from 'node:fs'
import { formatSize } from '@/lib/format'
import { TEST_LOGIN } from '../dev/testLogin'
import { EXPORT_FOLDER, exportBundles, PLATFORMS, readBundle, type Platform } from './release/contents'
import { noticeFiles } from './release/noticeFiles'
import { checkProjects, unless } from './release/projects'

const NOT_FOR_RELEASE = /^(dev|test)\/|^src\/.*\.test\./
const TEST_SECRETS = Object.entries(TEST_LOGIN).filter(([name]) => /key|password/i.test(name))

function checkBundle(platform: Platform): string[] {
  const { bytecode, sources } = readBundle(EXPORT_FOLDER, platform)
  console.log(`Hermes bundle for ${platform}: ${formatSize(bytecode.length)}, from ${sources.length} files`)
  const isStray = (source: string) =>
    NOT_FOR_RELEASE.test(source) || (platform === 'ios' && source.includes('google-signin'))
  const strays = [
    ...sources.filter(isStray),
    ...TEST_SECRETS.flatMap(([name, secret]) => (bytecode.includes(secret) ? `the test login's ${name}` : [])),
  ]
  return [
    ...unless(sources.includes('src/App.tsx'), `The ${platform} source map does not list our files as expected.`),
    ...strays.map((stray) => `The ${platform} bundle holds ${stray}.`),
  ]
}

async function checkExport(): Promise<string[]> {
  const files = await noticeFiles(exportBundles())
  const stale = files.filter(({ path, text }) => readFileSync(path, 'utf8') !== text)
  return [
    ...PLATFORMS.flatMap(checkBundle),
    ...stale.map(({ path }) => `${path} is out of date. Run "npm run notices -- ${EXPORT_FOLDER}".`),
  ]
}

async function check(): Promise<void> {
  const faults = [...(await checkProjects()), ...(await checkExport())]
  for (const fault of faults) console.error(fault)
  if (faults.length > 0) process.exitCode = 1
  else console.log('The native projects and the release bundles hold only what they should.')
}

void check()
