import fc from 'fast-check'
import * as z from '@/lib/zod'
import { attempt } from '@/lib/failure'
import { resultIn, valueIn } from './reply'

const OPERATION = { document: '{ n }', permission: 'DOCKER: UPDATE_ANY', reply: z.object({ n: z.number() }) }
const read = (status, body, location) => attempt(() => valueIn(resultIn({ status, body, location }), OPERATION))
const error = (message, code) => JSON.stringify({ errors: [{ message, extensions: { code } }], data: null })

test.each([
  [200, error('API key validation failed', 'UNAUTHENTICATED'), 'auth', 'Auth failed'],
  [401, 'Unauthorized', 'auth', 'Auth failed'],
  [200, error('Forbidden resource', 'FORBIDDEN'), 'forbidden', 'DOCKER: UPDATE_ANY'],
  [400, error('Cannot query field "n" on type "Query".', 'GRAPHQL_VALIDATION_FAILED'), 'tooOld', 'Cannot query'],
  [200, error('Docker socket unavailable.', 'INTERNAL_SERVER_ERROR'), 'refusal', 'Docker socket unavailable.'],
  [200, '{"errors":[{"error":{"message":"Graphql is offline."}}]}', 'apiStopped', 'stopped'],
  [502, '<h1>Bad Gateway</h1>', 'notUnraid', 'HTTP 502'],
  [200, '{"hello":1}', 'notUnraid', 'not an Unraid API'],
  [200, '{"data":{"n":null}}', 'badReply', 'cannot read'],
])('HTTP %i with %s is %s', async (status, body, kind, words) => {
  expect((await read(status, body)).failure).toEqual({ kind, message: expect.stringContaining(words) })
})

test('a redirect keeps its target', async () => {
  expect((await read(302, '', 'https://tower.test')).failure).toMatchObject({ location: 'https://tower.test' })
})

test('usable data wins over an error beside it', async () => {
  expect((await read(200, '{"data":{"n":3},"errors":[{"message":"overflow"}]}')).value).toEqual({ n: 3 })
})

test('any reply at all gives a value or a named failure', () => {
  const shaped = fc.record({ data: fc.jsonValue(), errors: fc.array(fc.jsonValue()) }, { requiredKeys: [] })
  const bodies = fc.oneof(fc.string(), fc.json(), shaped.map(JSON.stringify))
  return fc.assert(
    fc.asyncProperty(fc.integer({ min: 200, max: 599 }), bodies, async (status, body) => {
      expect((await read(status, body)).failure?.kind).not.toBe('unexpected')
    }),
  )
})
