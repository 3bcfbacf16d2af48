import { once } from 'node:events'
import { createServer } from 'node:http'
import net from 'node:net'
import { WebSocket } from 'ws'
import { createBridge } from './bridge'
import { openSocket } from './openSocket'

let front, echo

beforeEach(async () => {
  front = createServer().on('upgrade', createBridge([])).listen(0, '127.0.0.1')
  echo = net.createServer((socket) => socket.pipe(socket)).listen(0, '127.0.0.1')
  await Promise.all([once(front, 'listening'), once(echo, 'listening')])
})

afterEach(() => {
  jest.restoreAllMocks()
  front.close()
  echo.close()
})

function pageFrom(host) {
  const { port } = front.address()
  const query = `host=127.0.0.1&port=${echo.address().port}&security=none`
  return new WebSocket(`ws://127.0.0.1:${port}/bridge?${query}`, { origin: host && `http://${host}:${port}` })
}

test('bytes cross both ways, and the socket ends with the page’s', async () => {
  const page = pageFrom('localhost')
  const [[socket], [greeting]] = await Promise.all([once(echo, 'connection'), once(page, 'message')])
  expect(JSON.parse(greeting).ok).toBe(true)
  page.send(Buffer.from('ping'))
  expect(String((await once(page, 'message'))[0])).toBe('ping')
  page.terminate()
  await once(socket, 'close')
})

test.each(['other.invalid', undefined])('a page from %s is turned away', async (host) => {
  await expect(once(pageFrom(host), 'open')).rejects.toThrow('401')
})

test.each(['192.0.2.1', 'localhost.example', '127.0.0.1.example'])(
  '%s is not dialled unless it is allowed',
  async (host) => {
    // No socket is opened, even if the guard fails.
    jest.spyOn(net, 'connect').mockImplementation(() => {
      throw new Error('dialled')
    })
    await expect(openSocket({ host, port: 80 }, 'none')).rejects.toThrow(`--allow ${host}`)
    await expect(openSocket({ host, port: 80 }, 'none', [host])).rejects.toThrow('dialled')
  },
)
