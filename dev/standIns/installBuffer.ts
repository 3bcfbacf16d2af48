import { Buffer } from 'buffer'

// On a phone, src/platform/installCrypto.ts sets it. A browser has `crypto` already.
globalThis.Buffer ??= Buffer
