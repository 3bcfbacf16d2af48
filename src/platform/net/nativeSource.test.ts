import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import withStrictOkHttp from '../../../plugins/withStrictOkHttp'

// No test compiles native code. These hold the source that a phone build would compile.
const JAVA = 'android/src/main/java/com/asterinet/react/tcpsocket'

test.each([
  ['gives a fingerprint on iOS', 'ios/TcpSocketClient.m', /CC_SHA256\(der\.bytes[^]*certInfo\[@"fingerprint256"\] =/],
  ['keeps its sockets on one thread on iOS', 'ios/TcpSockets.m', /methodQueue \{\s*return dispatch_get_main_queue/],
  ['names the host on iOS', 'ios/TcpSocketClient.m', /_checkValidity = false;[^}]*kCFStreamSSLPeerName/],
  [
    'reads an ECDSA certificate on Android',
    `${JAVA}/SSLCertificateHelper.java`,
    /instanceof RSAPublicKey\) \{[^}]*getModulus[^}]*getExponent/,
  ],
  ['reports a failed read on Android', `${JAVA}/TcpSocketClient.java`, /boolean closed = false;/],
  [
    'reports the close after a failed handshake on Android',
    `${JAVA}/TcpSocketClient.java`,
    /if \(socket != null\) \{\s*closed = true;/,
  ],
  [
    'lets no dead server block another on Android',
    `${JAVA}/TcpSocketModule.java`,
    /executorService = Executors\.newCachedThreadPool/,
  ],
])('the patched socket library %s', (_, file, change) => {
  expect(change.test(readFileSync(`node_modules/react-native-tcp-socket/${file}`, 'utf8'))).toBe(true)
})

test('OkHttp is made strict once, before React Native starts, in Expo’s own template', async () => {
  const path = 'package/android/app/src/main/java/com/helloworld/MainApplication.kt'
  const template = execFileSync('tar', ['-xzOf', 'node_modules/expo/template.tgz', path], { encoding: 'utf8' })
  const { mainApplication } = withStrictOkHttp({}).mods.android
  const apply = async (contents) =>
    (await mainApplication({ modRequest: {}, modResults: { contents } })).modResults.contents
  const changed = await apply(template)
  expect(changed).toMatch(
    /super\.onCreate\(\)[^]*isOneShot\(\) = true[^]*followRedirects\(false\)[^]*loadReactNative\(this\)/,
  )
  expect(await apply(changed)).toBe(changed)
})
