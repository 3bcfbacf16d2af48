// What JavaScript has on a phone. The lint rules hold src/ to it, and the tests of the phone entry run without the rest.
// Read from lib/VM/JSLib of Hermes 250829098.0.17, React Native's Libraries/Core and Expo's src/winter.

const words = (text) => text.trim().split(/\s+/)

exports.HERMES_VERSION = '250829098.0.17'

exports.PHONE_GLOBALS = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error EvalError
  Float32Array Float64Array Function Infinity Int16Array Int32Array Int8Array Intl JSON Map Math NaN Number Object
  Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError
  Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet atob btoa decodeURI decodeURIComponent
  encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat parseInt undefined unescape

  AbortController AbortSignal Blob Event EventTarget FormData Headers Request Response WebSocket cancelAnimationFrame
  cancelIdleCallback clearImmediate clearInterval clearTimeout console performance process queueMicrotask
  requestAnimationFrame requestIdleCallback require setImmediate setInterval setTimeout

  DOMException ReadableStream TextDecoder TextDecoderStream TextEncoderStream TransformStream URL URLSearchParams
  WritableStream fetch structuredClone
`)

/** index.ts adds these. */
exports.ENTRY_GLOBALS = ['Buffer', 'crypto']

exports.MISSING_STATICS = {
  AbortSignal: ['abort'],
  Array: ['fromAsync'],
  Intl: words('DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter'),
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
}

exports.MISSING_METHODS = {
  AbortSignal: ['throwIfAborted'],
  Array: ['toSorted'],
  Map: ['getOrInsert', 'getOrInsertComputed'],
  Uint8Array: ['setFromBase64', 'setFromHex', 'toBase64', 'toHex'],
}

/** An iterator, such as `map.values()`, has none of an array's methods. */
exports.ITERATOR_HELPERS = words('drop every filter find flatMap forEach map reduce some take toArray')
