import fc from 'fast-check'
import { nameSchema, statusOf } from './wire'

test.each([
  ['RUNNING', 'Up 3 hours', { state: 'running', age: '3 hours' }],
  ['RUNNING', 'Up About a minute (healthy)', { state: 'running', health: 'healthy', age: 'about a minute' }],
  ['RUNNING', 'Up 2 days (unhealthy)', { state: 'running', health: 'unhealthy', age: '2 days' }],
  ['RUNNING', 'Up 1 second (health: starting)', { state: 'running', health: 'starting', age: '1 second' }],
  ['PAUSED', 'Up 3 hours (Paused)', { state: 'paused', age: '3 hours' }],
  ['EXITED', 'Up 3 hours (Paused)', { state: 'paused', age: '3 hours' }],
  ['EXITED', 'Restarting (1) 2 seconds ago', { state: 'restarting', exitCode: 1, age: '2 seconds' }],
  ['EXITED', 'Exited (137) 5 weeks ago', { state: 'exited', exitCode: 137, age: '5 weeks' }],
  ['EXITED', 'Created', { state: 'created' }],
  ['EXITED', 'Dead', { state: 'exited' }],
  ['EXITED', 'Removal In Progress', { state: 'unknown' }],
  ['RUNNING', undefined, { state: 'running' }],
  ['HIBERNATING', 'constructor', { state: 'unknown' }],
])('%s with "%s"', (state, status, expected) => {
  expect(statusOf({ state, status })).toEqual(expected)
})

test('any status text gives a known state, and no figure that is not a number', () => {
  const text = fc.tuple(
    fc.constantFrom('', 'Up ', 'Exited (', 'Restarting (1) '),
    fc.string(),
    fc.constantFrom('', ' ago'),
  )
  fc.assert(
    fc.property(fc.string(), text, (state, parts) => {
      const status = statusOf({ state, status: parts.join('') })
      expect(['running', 'paused', 'exited', 'created', 'restarting', 'unknown']).toContain(status.state)
      expect(status.exitCode).not.toBeNaN()
    }),
  )
})

test('a name loses its slash, and is not the alias of a link', () => {
  expect(nameSchema.parse(['/web/db', '/db'])).toBe('db')
  expect(nameSchema.safeParse([]).success).toBe(false)
})
