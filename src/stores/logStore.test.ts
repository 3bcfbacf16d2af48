import fc from 'fast-check'
import { containerLog } from '@/lib/api/logs/containerLog'
import { systemLog } from '@/lib/api/logs/systemLog'
import { appendLog } from '../../dev/server/resources/docker/logs'
import { findContainer } from '../../dev/server/resources/docker/model'
import { appendSyslog, rotateSyslog } from '../../dev/server/resources/syslog'
import { memoryLink } from '../../test/support/memoryLink'
import { memoryServer } from '../../test/support/memoryServer'
import { createLogStore } from './logStore'

const following = []

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }))
afterEach(() => {
  following.splice(0).forEach((stop) => stop())
  jest.useRealTimers()
})

const pass = (ms = 2500) => jest.advanceTimersByTimeAsync(ms)
const numbered = (count) => Array.from({ length: count }, (_, at) => `line ${at + 1}`)

function openLog(kind, options) {
  const { server, ...links } = memoryServer(options)
  server.state.docker.drifting = false
  server.state.syslog = { drifting: false, entries: [] }
  const plex = Object.assign(findContainer(server, 'plex'), { log: [] })
  const log = createLogStore(kind === 'container' ? containerLog(plex.id) : systemLog())
  const shown = ({ source, text }) => (source === 'stdout' ? text.replace(/^.* Tower\S* /, '') : `${source}: ${text}`)
  return {
    server,
    plex,
    links,
    state: log.getState,
    follow(way) {
      following.push(log.getState().follow(links[way] ?? way))
      return following.at(-1)
    },
    write: (lines, source) =>
      kind === 'container' ? appendLog(server, 'plex', lines, source) : appendSyslog(server, lines),
    texts: () => log.getState().lines.map(shown),
  }
}

describe.each(['container', 'system'])('the %s log', (kind) => {
  test('shows each line once and in order, however reading is broken off or switched', async () => {
    const step = fc.oneof(
      fc.record({ lines: fc.array(fc.constantFrom('same', 'other', 'é ✓', ''), { maxLength: 4 }) }),
      fc.record({ way: fc.constantFrom('api', 'ssh', 'none') }),
      fc.record({ ms: fc.constantFrom(0, 1, 2100) }),
    )
    const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      const { server, follow, write, texts } = openLog(kind)
      let stop
      for (const { lines, way, ms } of [...steps, { way: 'api' }, { ms: 2500 }, { way: 'none' }]) {
        if (lines) write(lines)
        if (ms !== undefined) await pass(ms)
        if (!way) continue
        stop?.()
        stop = way === 'none' ? undefined : follow(way)
      }
      await server.powerOff()
      expect(texts()).toEqual(steps.flatMap(({ lines = [] }) => lines))
    })
    await fc.assert(property, { numRuns: 40 })
  })

  test('polls the API when SSH does not answer', async () => {
    const { server, follow, write, texts, state } = openLog(kind)
    await server.switchSsh(false)
    write(['one'])
    follow('ssh')
    await pass()
    expect([state().mode, state().failure, texts()]).toEqual(['polling', undefined, ['one']])
  })

  test('leaves no channel or timer behind', async () => {
    const { server, follow, write } = openLog(kind)
    const timers = jest.getTimerCount()
    const stop = follow('ssh')
    await pass()
    write(['one'])
    await pass(1)
    stop()
    await pass(200)
    expect(server.sessions.filter((session) => session.open)).toEqual([])
    expect(jest.getTimerCount()).toBe(timers)
  })

  test('names the permission that the key lacks, and recovers once it has it', async () => {
    const { server, follow, state } = openLog(kind)
    const key = server.addKey([])
    follow(memoryLink(server, { key }))
    await pass()
    expect(state().failure.message).toContain(kind === 'container' ? 'DOCKER: READ_ANY' : 'LOGS: READ_ANY')
    server.state.keys.get(key).roles.push('VIEWER')
    await pass()
    expect(state()).toMatchObject({ mode: 'polling', failure: undefined })
  })
})

describe('a container log', () => {
  test('draws a flood once a second, and its last line within half a second', async () => {
    const { follow, write, state, texts } = openLog('container')
    follow('ssh')
    await pass()
    const drawn = new Set()
    for (let ms = 0; ms < 3200; ms += 50) {
      write(numbered(100))
      await pass(50)
      drawn.add(state().lines)
    }
    expect(drawn.size).toBe(4)
    write(['last'])
    await pass(500)
    expect([texts().length, texts().at(-1)]).toEqual([6401, 'last'])
  })

  test('has stderr over SSH only, and puts it in its place when SSH comes', async () => {
    const { follow, write, texts } = openLog('container')
    for (const [text, source] of [['a'], ['b', 'stderr'], ['c']]) await pass(5).then(() => write([text], source))
    const stop = follow('api')
    await pass()
    expect(texts()).toEqual(['a', 'c'])
    stop()
    follow('ssh')
    await pass()
    expect(texts()).toEqual(['a', 'stderr: b', 'c'])
  })

  test('says so when more came between two polls than the API gives', async () => {
    const { follow, write, texts } = openLog('container')
    write(['first'])
    follow('api')
    await pass()
    write(numbered(2500))
    await pass(5000)
    expect(texts()).toEqual(['first', 'notice: Some lines may have been skipped here.', ...numbered(2500).slice(500)])
  })

  test('ends with its container, and goes on when that starts again', async () => {
    const { follow, write, texts, state, links } = openLog('container')
    write(['before'])
    follow('ssh')
    void links.ssh.shell.run({ shellText: 'docker stop plex' })
    await pass(15_000)
    expect(state().mode).toBe('ended')
    void links.ssh.shell.run({ shellText: 'docker start plex' })
    await pass(15_000)
    write(['after'])
    await pass()
    expect(state().mode).toBe('streaming')
    expect(texts().filter((text) => ['before', 'after'].includes(text))).toEqual(['before', 'after'])
  })

  test("fails in Docker's words when the container is gone", async () => {
    const { plex, follow, texts, state } = openLog('container')
    plex.id = 'f'.repeat(64)
    follow('ssh')
    await pass()
    expect([state().failure.message, texts()]).toEqual([expect.stringContaining('No such container'), []])
  })

  test('needs SSH before API 4.30', async () => {
    const { server, follow, state } = openLog('container', { apiVersion: '4.29.2' })
    follow('api')
    await pass()
    expect([state().failure.kind, server.requests]).toEqual(['tooOld', []])
  })

  test('holds still while paused, and loses nothing', async () => {
    const { follow, write, texts, state } = openLog('container')
    write(['a'])
    follow('ssh')
    await pass()
    state().setPaused(true)
    write(['b', 'c'])
    await pass()
    expect([texts(), state().waiting]).toEqual([['a'], 2])
    state().setPaused(false)
    expect([texts(), state().waiting]).toEqual([['a', 'b', 'c'], 0])
  })

  test('drops no line from under a reader who has scrolled up', async () => {
    const { follow, write, texts, state } = openLog('container')
    follow('ssh')
    state().setAutoscroll('away')
    write(['being read'])
    await pass()
    write(numbered(10_000))
    await pass()
    expect([texts(), state().trimmed]).toEqual([['being read'], false])
    state().setAutoscroll('on')
    expect([texts(), state().trimmed]).toEqual([numbered(10_000), true])
  })
})

describe.each(['api', 'ssh'])('the system log by %s', (way) => {
  const NEW_FILE = expect.stringMatching(/^notice: A new log starts here/)

  test('opens at its newest thousand lines', async () => {
    const { follow, write, texts } = openLog('system')
    write(numbered(1200))
    follow(way)
    await pass()
    expect(texts()).toEqual(numbered(1200).slice(200))
  })

  test('follows a rotation, seen or unseen, also into a file that is longer already', async () => {
    const { server, follow, write, texts } = openLog('system')
    write(['old'])
    const stop = follow(way)
    await pass()
    rotateSyslog(server)
    await pass()
    write(['new'])
    await pass()
    stop()
    rotateSyslog(server)
    write(numbered(3))
    follow(way)
    await pass(5000)
    expect(texts()).toEqual(['old', NEW_FILE, 'new', NEW_FILE, ...numbered(3)])
  })

  test('counts the lines that it skips', async () => {
    const { links, write } = openLog('system')
    const source = systemLog()
    const read = async () =>
      way === 'api' ? (await source.poll(links.api))() : (await source.stream(links.ssh)).read([])
    await read()
    write(numbered(10_500))
    expect((await read())[0].text).toBe(`Skipped ${way === 'api' ? '8,500' : '500'} lines here.`)
  })
})
