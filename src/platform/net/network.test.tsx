import { DeviceEventEmitter, NativeModules } from 'react-native'

// NetInfo's own JavaScript runs here, over jest-expo's stand-in for its native module.
const { getCurrentState } = NativeModules.RNCNetInfo
globalThis.fetch = jest.fn(() => new Promise(() => {}))
const { network } = jest.requireActual('./network')

const wifi = (ipAddress, subnet = '255.255.255.0', more = {}) => ({
  type: 'wifi',
  isConnected: true,
  details: { ipAddress, subnet },
  ...more,
})

test.each([
  ['Wi-Fi', wifi('10.20.7.9', '255.255.0.0'), true, 'wifi 10.20.0.0/16'],
  [
    'Wi-Fi with no internet',
    wifi('192.168.1.7', undefined, { isInternetReachable: false }),
    true,
    'wifi 192.168.1.0/24',
  ],
  ['Wi-Fi with no address', wifi('0.0.0.0', '0.0.0.0'), true, 'wifi'],
  ['a link of an unknown kind', { type: 'unknown', isConnected: false }, true, 'unknown'],
  ['no link', { type: 'none', isConnected: false }, false, 'none'],
])('%s is read afresh, and no third party is asked', async (_, state, connected, id) => {
  getCurrentState.mockResolvedValue(state)
  expect(await network.current()).toEqual({ connected, id })
  expect(fetch).not.toHaveBeenCalled()
})

test('a change is a new link or address, and nothing less', async () => {
  getCurrentState.mockResolvedValue(wifi('192.168.1.7'))
  await network.current()
  const changes = []
  const stop = network.onChange(({ id }) => changes.push(id))
  const states = [
    wifi('192.168.1.7', undefined, { isInternetReachable: true }),
    wifi('192.168.1.8'),
    { type: 'cellular' },
  ]
  states.forEach((state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state))
  stop()
  expect(changes).toEqual(['wifi 192.168.1.0/24', 'cellular'])
})
