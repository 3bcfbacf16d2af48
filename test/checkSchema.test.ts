import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buildSchema, introspectionFromSchema, printSchema } from 'graphql'
import { schemaFor } from '../dev/server/graphql/schema'
import { OS_VERSIONS } from '../dev/server/state'
import { documentProblems, documentsFor, subsetProblems } from '../scripts/schemaProblems'

const REAL = `
  type Query { disk(id: ID!, fresh: Boolean): Disk, find(by: Filter): [Disk!]! }
  type Disk { name: String!, state: State }
  input Filter { state: State!, name: String }
  enum State { OK FAILED }
`
const real = buildSchema(REAL)

test('a misspelt field or a broken document is a problem', () => {
  expect(documentProblems(real, '{ find { name } }')).toEqual([])
  expect(documentProblems(real, '{ find { nmae } }')).toEqual([expect.stringContaining('Cannot query field "nmae"')])
  expect(documentProblems(real, '{ find {')).toEqual([expect.stringContaining('Syntax Error')])
})

test('an operation is checked only against the versions that it is sent to', () => {
  const operations = [{ document: '{ a }', needs: 'networkRates' }, { document: (has) => `{ b${+has.sensors} }` }]
  expect(documentsFor(operations, '4.25.3')).toEqual(['{ b0 }'])
  expect(documentsFor(operations, '4.35.1')).toEqual(['{ a }', '{ b1 }'])
})

test.each([
  [', fresh: Boolean', '', undefined],
  ['name: String!', 'name: String', 'Disk.name is String!, but String in the fake.'],
  ['name: String!', 'label: String!', 'Disk.label exists only in the fake.'],
  ['FAILED', 'BROKEN', 'State.BROKEN exists only in the fake.'],
  ['fresh: Boolean', 'fresh: String', 'Query.disk(fresh:) is Boolean, but String in the fake.'],
  ['id: ID!, ', '', 'Query.disk(id:) is required, but missing from the fake.'],
  ['state: State!, ', '', 'Filter.state is required, but missing from the fake.'],
])('a fake with "%s" as "%s"', (part, replacement, problem) => {
  expect(subsetProblems(real, buildSchema(REAL.replace(part, replacement)))).toEqual(problem ? [problem] : [])
})

describe('the command', () => {
  const fakeSchema = (apiVersion) => schemaFor({ apiVersion, name: 'Tower' })

  function check(files) {
    const folder = mkdtempSync(join(tmpdir(), 'belfry-schemas-'))
    files.forEach(([name, text]) => writeFileSync(join(folder, name), text))
    const run = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/checkSchema.ts', folder], { encoding: 'utf8' })
    rmSync(folder, { recursive: true })
    return run
  }

  test('finds that the fake serves every operation on every version', () => {
    const versions = Object.keys(OS_VERSIONS)
    const asJson = (version) => [`${version}.json`, JSON.stringify(introspectionFromSchema(fakeSchema(version)))]
    const { stdout, status } = check(versions.map(asJson))
    expect(stdout.trim().split('\n')).toEqual(versions.map((version) => expect.stringMatching(`${version}: .*: ok$`)))
    expect(status).toBe(0)
  })

  test('fails when the app spells a field otherwise than the server', () => {
    const sdl = printSchema(fakeSchema('4.37.2')).replace('percentTotal', 'totalPercent')
    const { stdout, status } = check([['v4.37.2.graphql', sdl]])
    expect(stdout).toContain('Cannot query field "percentTotal"')
    expect(status).toBe(1)
  })

  test('fails when there is nothing to check', () => {
    expect(check([])).toMatchObject({ status: 2, stderr: expect.stringContaining('There is no schema in') })
  })
})
