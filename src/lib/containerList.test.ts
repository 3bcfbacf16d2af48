import { arrangeContainers, batchCommand, inNameOrder } from './containerList'

const container = (name, more = {}) => ({
  id: name,
  name,
  image: `org/${name}:1`,
  state: 'running',
  fromTemplate: true,
  ...more,
})
const CONTAINERS = [
  container('app-10'),
  container('web', { project: 'blog' }),
  container('App-2', { state: 'exited' }),
  container('db', { project: 'blog', image: 'postgres' }),
  container('zulip', { state: 'paused' }),
]

const arranged = (choices, facts = {}) =>
  arrangeContainers(inNameOrder(CONTAINERS), { search: '', filter: 'all', sort: 'name', ...choices }, facts).map(
    (item) => item.name ?? `# ${item.title}`,
  )

test('sorts names as people read them, and groups a Compose project', () => {
  expect(arranged({})).toEqual(['App-2', 'app-10', 'zulip', '# blog', 'db', 'web'])
})

test('puts favourites first, and each container in one place', () => {
  const order = ['# Favourites', 'web', '# Others', 'App-2', 'app-10', 'zulip', '# blog', 'db']
  expect(arranged({}, { favourites: ['web', 'removed'] })).toEqual(order)
})

test('ranks by load across projects, with the unmeasured last', () => {
  const ranking = new Map([
    ['web', { cpuPct: 9, memB: 1 }],
    ['zulip', { cpuPct: 0, memB: 5 }],
  ])
  expect(arranged({ sort: 'cpu' }, { ranking })).toEqual(['web', 'zulip', 'App-2', 'app-10', 'db'])
  expect(arranged({ sort: 'memory' }, { ranking }).slice(0, 2)).toEqual(['zulip', 'web'])
})

test('searches names, images and projects, as typed', () => {
  expect(arranged({ search: ' POSTGRES  blog ' })).toEqual(['# blog', 'db'])
  expect(arranged({ search: '.*' })).toEqual([])
})

test('filters by state and by update', () => {
  expect(arranged({ filter: 'stopped' })).toEqual(['App-2'])
  expect(arranged({ filter: 'paused' })).toEqual(['zulip'])
  expect(arranged({ filter: 'updates' }, { updates: { 'org/zulip:1': true, 'org/web:1': false } })).toEqual(['zulip'])
})

test('Start All resumes the paused and skips the restarting; Stop All takes the running', () => {
  const states = ['running', 'paused', 'exited', 'created', 'restarting', 'unknown']
  const plan = (kind) => states.map((state) => batchCommand(kind, { state }) ?? '-').join(' ')
  expect(plan('start')).toBe('- resume start start - -')
  expect(plan('stop')).toBe('stop - - - - -')
})
