// A phone for the real entry to run on. Only native modules are stood in for: every library's JavaScript is its own.
import './runtime'
import { DeviceEventEmitter, NativeModules, StyleSheet, View } from 'react-native'
import { NitroModules, QuickBase64 } from './nativeCrypto'
import { ExpoFetchModule, RNCNetInfo, TcpSockets, WebSocketModule } from './nativeNetwork'

jest.unmock('react-native/Libraries/AppState/AppState')
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: jest.fn(),
}))

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 }
/** Low, so that a list draws all of its rows. */
const ROW_HEIGHT = 30

const rows = new Map()
const keychain = new Map()
const timers = []

for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name]
  globalThis[name] = (...parts) => {
    timers.push(start(...parts))
    return timers.at(-1)
  }
}

export const device = {
  rows,
  keychain,
  hideSplashScreen: jest.fn(),
  authenticate: jest.fn(async () => ({ success: true })),
  share: jest.fn(),
  pickFile: jest.fn(),
  leaveApp: jest.fn(),
  setAppState: (state) => DeviceEventEmitter.emit('appStateDidChange', { app_state: state }),
  stopTimers: () => timers.forEach(clearTimeout),
  pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
}

const modules = {
  NitroModules,
  QuickBase64,
  RNCNetInfo,
  TcpSockets,
  WebSocketModule,
  RNCWebViewModule: {},
  DeviceEventManager: { invokeDefaultBackPressHandler: device.leaveApp },
  AppState: {
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
    addListener() {},
    removeListeners() {},
  },
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: { frame: WINDOW, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
    }),
  },
  RNCAsyncStorage: {
    getAllKeys: (done) => done(null, [...rows.keys()]),
    multiGet: ([key], done) => done(null, [[key, rows.get(key) ?? null]]),
    multiSet: ([[key, value]], done) => done(void rows.set(key, value)),
    multiRemove: ([key], done) => done(void rows.delete(key)),
  },
}
for (const [name, value] of Object.entries(modules)) Object.defineProperty(NativeModules, name, { value })

Object.assign(globalThis.expo.modules, {
  ExpoFetchModule,
  ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: device.hideSplashScreen },
  ExpoLocalAuthentication: { authenticateAsync: device.authenticate },
  ExpoScreenOrientation: {},
  ExpoSharing: { shareAsync: device.share },
  ExpoDocumentPicker: { getDocumentAsync: device.pickFile },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  },
})

// FlashList measures itself and its rows, which it places absolutely.
View.prototype.measureLayout = function (_relativeTo, done) {
  const isRow = StyleSheet.flatten(this.props.style)?.position === 'absolute'
  done(0, 0, WINDOW.width, isRow ? ROW_HEIGHT : WINDOW.height)
}
