import { existsSync, readdirSync } from 'node:fs'
import { build } from 'esbuild'
import { format, resolveConfig } from 'prettier'
import type { Notice } from '@/types/notices'
import { linkedPackages, packagesOf, PLATFORMS, readBundle } from './contents'
import { licenceOfPackage, licencesBeyondNpm } from './licences'

const INTRODUCTION = `# Third-party notices

Belfry ships with the works below, grouped by the terms that they share. Each link leads to the source.
\`npm run notices\` writes this page, and the app's Licences screen, from what the iOS and Android builds hold.`

/** What esbuild has put together before Metro sees it. */
async function embeddedFiles(): Promise<string[]> {
  const entryPoints = readdirSync('embed')
    .map((name) => `embed/${name}/index.ts`)
    .filter(existsSync)
    .concat('src/lib/zod.ts')
  const pages = { entryPoints, bundle: true, outdir: 'unused', write: false }
  const { metafile } = await build({ ...pages, format: 'esm', loader: { '.ttf': 'empty' }, metafile: true })
  return Object.keys(metafile.inputs)
}

async function collect(exportFolder: string): Promise<Notice[]> {
  const files = PLATFORMS.flatMap((platform) => [
    ...readBundle(exportFolder, platform).sources,
    ...linkedPackages(platform),
  ])
  const packages = packagesOf([...files, ...(await embeddedFiles())]).sort()
  const byName = new Map([...packages.map(licenceOfPackage), ...licencesBeyondNpm()].map((work) => [work.name, work]))
  const notices = new Map<string, Notice>()
  for (const { terms, ...work } of [...byName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'))) {
    const words = terms.replace(/\W/g, '')
    notices.set(words, { works: [...(notices.get(words)?.works ?? []), work], terms })
  }
  return [...notices.values()].sort((a, b) => b.works.length - a.works.length)
}

function toMarkdown({ works, terms }: Notice): string {
  const licences = [...new Set(works.map(({ licence }) => licence))].join(', ')
  const list = works.map(({ name, url, credit }) => `- [${name}](${url})${credit && `: ${credit}`}`)
  const wrapped = terms.replace(/(.{1,110})(?: |$)/gm, '$1\n').replace(/\n{3}/g, '\n\n')
  return [`## ${licences}`, list.join('\n'), `\`\`\`text\n${wrapped}\`\`\``].join('\n\n')
}

/** The path and text of the notices page, and of the Licences screen's data. */
export async function noticeFiles(exportFolder: string): Promise<{ path: string; text: string }[]> {
  const notices = await collect(exportFolder)
  const tidy = async (path: string, text: string) => ({
    path,
    text: await format(text, { ...(await resolveConfig(path)), filepath: path }),
  })
  return Promise.all([
    tidy('THIRD-PARTY-NOTICES.md', [INTRODUCTION, ...notices.map(toMarkdown)].join('\n\n')),
    tidy('assets/notices.json', JSON.stringify(notices)),
  ])
}
