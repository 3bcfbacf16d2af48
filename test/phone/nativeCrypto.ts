// The C++ objects under react-native-quick-crypto, on Node's crypto. The library's own JavaScript runs above them.
import { Buffer } from 'node:buffer'
import * as crypto from 'node:crypto'
import { isArrayBuffer } from 'node:util/types'

const [SECRET, PUBLIC, PRIVATE] = [0, 1, 2]
const ED25519_SPKI = Buffer.from('302a300506032b6570032100', 'hex')
const ED25519_PKCS8 = Buffer.from('302e020100300506032b657004220420', 'hex')
const SPKI = { format: 'der', type: 'spki' }
const PKCS8 = { format: 'der', type: 'pkcs8' }

function bytes(argument) {
  if (!isArrayBuffer(argument)) throw new TypeError('Nitro takes an ArrayBuffer, and no view of one.')
  return Buffer.from(argument.slice(0))
}
const result = (buffer) => Uint8Array.from(buffer).buffer
const publicKey = (...der) => crypto.createPublicKey({ key: Buffer.concat(der), ...SPKI })
const privateKey = (...der) => crypto.createPrivateKey({ key: Buffer.concat(der), ...PKCS8 })

function keyPair(generate) {
  let curve, pair
  return {
    setCurve: (name) => (curve = name),
    generateKeyPair: async () => (pair = generate(curve)),
    getPublicKey: () => result(pair.publicKey.export(SPKI)),
    getPrivateKey: () => result(pair.privateKey.export(PKCS8)),
  }
}

const OBJECTS = {
  Utils: () => ({}),
  Cipher: () => ({}),
  Random: () => ({ randomFillSync: (target, at, size) => crypto.randomFillSync(new Uint8Array(target, at, size)) }),
  Hash() {
    let hash
    return {
      createHash: (name) => (hash = crypto.createHash(name)),
      update: (data) => hash.update(bytes(data)),
      digest: () => result(hash.digest()),
    }
  },
  KeyObjectHandle() {
    let key
    return {
      init(type, data, format) {
        if (type === SECRET) key = crypto.createSecretKey(bytes(data))
        else if (format === undefined) key = publicKey(ED25519_SPKI, bytes(data))
        else key = (type === PUBLIC ? publicKey : privateKey)(bytes(data))
        return true
      },
      initJwk(jwk) {
        key = (jwk.d ? crypto.createPrivateKey : crypto.createPublicKey)({ key: jwk, format: 'jwk' })
        return jwk.d ? PRIVATE : PUBLIC
      },
      getAsymmetricKeyType: () => key.asymmetricKeyType,
      exportJwk: (start) => ({ ...start, ...key.export({ format: 'jwk' }) }),
      exportKey() {
        const { k, d, x } = key.export({ format: 'jwk' })
        return result(Buffer.from(k ?? d ?? x, 'base64url'))
      },
    }
  },
  EcKeyPair: () => keyPair((namedCurve) => crypto.generateKeyPairSync('ec', { namedCurve })),
  EdKeyPair: () => ({
    ...keyPair((curve) => crypto.generateKeyPairSync(curve)),
    signSync: (data, key) => result(crypto.sign(null, bytes(data), privateKey(ED25519_PKCS8, bytes(key)))),
    verifySync: (signature, data, key) =>
      crypto.verify(null, bytes(data), publicKey(ED25519_SPKI, bytes(key)), bytes(signature)),
  }),
  ECDH() {
    let exchange
    return {
      init: (curve) => (exchange = crypto.createECDH(curve)),
      setPrivateKey: (key) => exchange.setPrivateKey(bytes(key)),
      computeSecret: (key) => result(exchange.computeSecret(bytes(key))),
    }
  },
  CipherFactory: () => ({
    createCipher({ isCipher, cipherType, cipherKey, iv }) {
      const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv
      const cipher = create(cipherType, bytes(cipherKey), bytes(iv))
      return {
        setAAD: (data) => cipher.setAAD(bytes(data)),
        setAuthTag: (tag) => cipher.setAuthTag(bytes(tag)),
        update: (data) => result(cipher.update(bytes(data))),
        final: () => result(cipher.final()),
        getAuthTag: () => result(cipher.getAuthTag()),
      }
    },
  }),
}

export const NitroModules = {
  install() {
    const { version } = jest.requireActual('react-native-nitro-modules/package.json')
    globalThis.NitroModulesProxy = { version, createHybridObject: (name) => OBJECTS[name]() }
  },
}

export const QuickBase64 = {
  base64FromArrayBuffer: (data) => bytes(data).toString('base64'),
  base64ToArrayBuffer: (text) => result(Buffer.from(text, 'base64')),
}
