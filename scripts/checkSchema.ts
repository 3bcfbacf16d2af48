import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { compareVersions } from 'compare-versions'
import { buildClientSchema, buildSchema, type GraphQLSchema } from 'graphql'
import { OPERATIONS } from '@/lib/api/operation'
import { releaseOf } from '@/lib/features'
import { counted } from '@/lib/format'
import { schemaFor } from '../dev/server/graphql/schema'
import { documentProblems, documentsFor, subsetProblems } from './schemaProblems'

const API_FOLDER = join(__dirname, '../src/lib/api')
const USAGE = `Usage: npm run check:schema -- DIR
DIR holds a real schema for each API version, as introspection JSON or SDL: 4.37.2.json or 4.37.2.graphql.`

/** Each module registers its operations as it loads. */
function loadOperations(): void {
  const modules = readdirSync(API_FOLDER, { recursive: true, encoding: 'utf8' })
  for (const file of modules.filter((name) => /(?<!\.test)\.ts$/.test(name))) module.require(join(API_FOLDER, file))
}

function schemaFilesIn(folder: string): { version: string; path: string }[] {
  return readdirSync(folder)
    .flatMap((file) => {
      const version = /\.(json|graphql)$/.test(file) && releaseOf(file)
      return version ? { version, path: join(folder, file) } : []
    })
    .sort((a, b) => compareVersions(a.version, b.version))
}

function readSchema(path: string): GraphQLSchema {
  const text = readFileSync(path, 'utf8')
  if (!path.endsWith('.json')) return buildSchema(text, { assumeValid: true })
  const introspection = JSON.parse(text)
  return buildClientSchema(introspection.data ?? introspection, { assumeValid: true })
}

const [folder] = process.argv.slice(2)
const files = folder && existsSync(folder) ? schemaFilesIn(folder) : []
if (files.length === 0) {
  console.error(folder ? `There is no schema in ${folder}.\n${USAGE}` : USAGE)
  process.exit(2)
}

loadOperations()
for (const { version, path } of files) {
  const real = readSchema(path)
  const documents = documentsFor(OPERATIONS, version)
  const problems = [
    ...documents.flatMap((document) => documentProblems(real, document)),
    ...subsetProblems(real, schemaFor({ apiVersion: version, name: 'Tower' })),
  ]
  const verdict = problems.length > 0 ? counted(problems.length, 'problem') : 'ok'
  console.log(`API ${version}: ${counted(documents.length, 'operation')} and the fake's schema: ${verdict}`)
  problems.forEach((problem) => console.log(`  ${problem}`))
  if (problems.length > 0) process.exitCode = 1
}
