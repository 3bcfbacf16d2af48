import { createByteStream } from './byteStream'

function setUp() {
  const wire = { write: jest.fn(), close: jest.fn() }
  return { wire, heard: [], ...createByteStream(wire) }
}

test('what came before the listeners is kept, and the close follows the data', () => {
  const { stream, receive, end, heard } = setUp()
  const error = new Error('reset')
  receive(Uint8Array.of(1))
  receive(Uint8Array.of(2))
  end(error)
  stream.onClose((cause) => heard.push(cause))
  stream.onData((bytes) => heard.push(...bytes))
  expect(heard).toEqual([1, 2, error])
})

test('it closes once, and carries nothing afterwards', () => {
  const { stream, receive, end, heard, wire } = setUp()
  stream.onData((bytes) => heard.push(...bytes))
  stream.onClose((cause) => heard.push(cause ?? 'closed'))
  stream.close()
  end(new Error('late'))
  stream.close()
  receive(Uint8Array.of(1))
  stream.write(Uint8Array.of(2))
  expect(heard).toEqual(['closed'])
  expect(wire.close).toHaveBeenCalledTimes(1)
  expect(wire.write).not.toHaveBeenCalled()
})
