// Takes from Node what a phone lacks, and puts React Native's own web APIs in place of Node's.
import globals from 'globals'
import { MISSING_METHODS, MISSING_STATICS, PHONE_GLOBALS } from './hermes'

const KEPT = [...PHONE_GLOBALS, 'global', 'navigator']

for (const name of Object.keys({ ...globals.builtin, ...globals.nodeBuiltin })) {
  if (!KEPT.includes(name)) delete globalThis[name]
}

const { fetch, URL, URLSearchParams } = Object.getOwnPropertyDescriptors(globalThis)
for (const name of ['fetch', 'Headers', 'Request', 'Response']) delete globalThis[name]
jest.requireActual('react-native/Libraries/Network/fetch')
jest.requireActual('react-native/Libraries/Core/setUpXHR')
// On a phone Expo's come after React Native's.
Object.defineProperties(globalThis, { fetch, URL, URLSearchParams })
Object.assign(globalThis, { self: globalThis, navigator: { product: 'ReactNative' } })
jest.requireActual('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal)

for (const [owner, names] of Object.entries(MISSING_STATICS)) names.forEach((name) => delete globalThis[owner][name])
for (const name of MISSING_METHODS.Array) delete Array.prototype[name]

// Metro bundles the npm package. Hermes has no Symbol.species, so its `subarray` gives a plain Uint8Array.
jest.mock('buffer', () => {
  const library = jest.requireActual('buffer/')
  Object.defineProperty(library.Buffer, Symbol.species, { value: undefined })
  return library
})
