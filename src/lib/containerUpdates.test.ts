import fc from 'fast-check'
import { imageKey, updateSteps } from './containerUpdates'

test.each([
  ['redis', 'library/redis:latest'],
  ['postgres:16', 'library/postgres:16'],
  ['pihole/pihole', 'pihole/pihole:latest'],
  ['registry.lan:5000/app', 'registry.lan:5000/app:latest'],
])('%s is filed as %s', (image, key) => expect(imageKey(image)).toBe(key))

const targets = ['a', 'b', 'c'].map((name) => ({ name, id: 'old' }))
const seen = (...ids) => ids.flatMap((id, at) => (id ? [{ name: targets[at].name, id }] : []))
const stages = (...call) => updateSteps(targets, ...call).map(({ stage }) => stage)

test('follows a job from one container to the next', () => {
  expect(stages(seen('old', 'old', 'old'))).toEqual(['downloading', 'waiting', 'waiting'])
  expect(stages(seen('new', null, 'old'))).toEqual(['done', 'recreating', 'waiting'])
  expect(stages(seen('old', 'new', 'old'))).toEqual(['failed', 'done', 'downloading'])
})

test("gives the server's message to the container that met it", () => {
  const steps = updateSteps(targets, seen('new', 'old', 'old'), { failure: { kind: 'refusal', message: 'No space' } })
  expect(steps.map((step) => step.message)).toEqual([undefined, 'No space', expect.stringContaining('Not tried')])
})

test('once the job has ended, only a new id is a success and nothing is still under way', () => {
  const ids = fc.array(fc.constantFrom('old', 'new', null), { minLength: 3, maxLength: 3 })
  fc.assert(
    fc.property(ids, (now) => {
      expect(stages(seen(...now), {})).toEqual(now.map((id) => (id === 'new' ? 'done' : 'failed')))
    }),
  )
})
