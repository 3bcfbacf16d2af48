// Reads the licence of each third-party work.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Work } from '@/types/notices'

type Licensed = Work & { terms: string }

interface Manifest {
  name: string
  license: string
  author?: string | { name: string }
}

/** Where the words of a short licence begin, after its copyright lines. */
const START_OF_TERMS = /Permission is hereby granted|Permission to use, copy|Redistribution and use|This Font Software/

/** For a work that names its licence and carries no copy of it. */
const STANDARD_TERMS: Record<string, string> = {
  MIT: 'node_modules/react/LICENSE',
  'Apache-2.0': 'node_modules/typescript/LICENSE.txt',
  'BSD-3-Clause': 'node_modules/ieee754/LICENSE',
}

/** Texts that a package's own licence file only points to. */
const FURTHER_TEXTS: Record<string, string[]> = {
  '@novnc/novnc': ['docs/LICENSE.MPL-2.0', 'docs/LICENSE.BSD-2-Clause', 'vendor/pako/LICENSE'],
}

/** What React Native and our packages bring in through CocoaPods and Gradle: name, licence, holder, GitHub project. */
const NATIVE_LIBRARIES = [
  ['AndroidX', 'Apache-2.0', 'The Android Open Source Project', 'androidx/androidx'],
  ['BLAKE3', 'Apache-2.0', "Jack O'Connor and Samuel Neves", 'BLAKE3-team/BLAKE3'],
  ['Bouncy Castle', 'MIT', 'The Legion of the Bouncy Castle Inc.', 'bcgit/bc-java'],
  ['double-conversion', 'BSD-3-Clause', 'the V8 project authors', 'google/double-conversion'],
  ['fast_float', 'MIT', 'The fast_float authors', 'fastfloat/fast_float'],
  ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors', 'fmtlib/fmt'],
  ['Folly', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates', 'facebook/folly'],
  ['Fresco', 'MIT', 'Meta Platforms, Inc. and affiliates', 'facebook/fresco'],
  ['glog', 'BSD-3-Clause', 'Google Inc.', 'google/glog'],
  ['Hermes', 'MIT', 'Meta Platforms, Inc. and affiliates', 'facebook/hermes'],
  ['Kotlin', 'Apache-2.0', 'JetBrains s.r.o. and Kotlin contributors', 'JetBrains/kotlin'],
  ['ncrypto', 'MIT', 'Node.js contributors', 'nodejs/ncrypto'],
  ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc.', 'square/okhttp'],
  ['OpenSSL', 'Apache-2.0', 'The OpenSSL Project Authors', 'openssl/openssl'],
  ['simdutf', 'MIT', 'The simdutf authors', 'simdutf/simdutf'],
  ['SocketRocket', 'BSD-3-Clause', 'Facebook, Inc.', 'facebookincubator/SocketRocket'],
] as const

/** Name, licence, licence file, GitHub project. */
const ASSETS = [
  ['Lucide icons', 'ISC', 'src/icons/LICENSE', 'lucide-icons/lucide'],
  ['Roboto', 'OFL-1.1', 'assets/fonts/LICENSE-Roboto.txt', 'googlefonts/roboto-classic'],
  ['Roboto Mono', 'OFL-1.1', 'assets/fonts/LICENSE-RobotoMono.txt', 'googlefonts/robotomono'],
] as const

/** One line for each paragraph, without rules and frames, so that it wraps on a phone. */
const reflow = (text: string): string =>
  text
    .replace(/^[ \t]*[-=*]{3,}\s*$|^\*(?=.*\*$)|\*$|-{4,}|^#+ /gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n')

function readLicence(files: string[]): Pick<Licensed, 'credit' | 'terms'> {
  const [first = '', ...further] = files.map((file) => reflow(readFileSync(file, 'utf8')))
  const start = Math.max(0, first.search(START_OF_TERMS))
  const credit = first.slice(0, start).replace(/^.*?(?=Copyright)/s, '')
  return { credit: credit.replace(/\s+/g, ' ').trim(), terms: [first.slice(start), ...further].join('\n\n') }
}

function standardLicence(licence: string, holder: string): Pick<Licensed, 'credit' | 'terms'> {
  const file = STANDARD_TERMS[licence]
  if (!file) throw new Error(`There is no text for the licence "${licence}" of ${holder}.`)
  return { ...readLicence([file]), credit: `Copyright (c) ${holder}` }
}

export function licenceOfPackage(folder: string): Licensed {
  const { name, license, author }: Manifest = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'))
  const own = readdirSync(folder).filter((file) => /^(licen[cs]e|copying|notice)/i.test(file))
  const files = [...own.sort(), ...(FURTHER_TEXTS[name] ?? [])].map((file) => join(folder, file))
  const holder = (typeof author === 'string' ? author : author?.name) ?? `the authors of ${name}`
  const text = files.length > 0 ? readLicence(files) : standardLicence(license, holder)
  return { name, licence: license, url: `https://www.npmjs.com/package/${name}`, ...text }
}

const onGitHub = (name: string, licence: string, project: string) => ({
  name,
  licence,
  url: `https://github.com/${project}`,
})

export const licencesBeyondNpm = (): Licensed[] => [
  ...NATIVE_LIBRARIES.map(([name, licence, holder, project]) => ({
    ...onGitHub(name, licence, project),
    ...standardLicence(licence, holder),
  })),
  ...ASSETS.map(([name, licence, file, project]) => ({
    ...onGitHub(name, licence, project),
    ...readLicence([file]),
  })),
]
