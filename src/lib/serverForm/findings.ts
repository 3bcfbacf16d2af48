import { authority, origin } from '@/lib/address'
import { KEYS_PAGE } from '@/lib/permissions'
import { secretName } from '@/lib/secrets'
import type { Failure, Result } from '@/types/result'
import type { Address, Secrets } from '@/types/server'
import type { AddressTest, TestFinding, TestedServer, ShownCertificate } from '@/types/serverTest'
import { readHostInput } from './hostInput'

const TITLES: Record<string, string> = {
  auth: 'Auth failed',
  forbidden: 'Missing permission',
  timeout: 'Timed out',
  nameNotFound: 'Name not found',
  refused: 'Port refused',
  noNetwork: 'No network',
  dropped: 'Connection lost',
  other: 'Not reachable',
  certificate: 'No secure connection',
  notUnraid: 'Not an Unraid API',
  apiStopped: 'API stopped',
  tooOld: 'Too old',
}

const failed = (title: string, message: string): TestFinding => ({ level: 'failed', title, message })
const warning = (title: string, message: string): TestFinding => ({ level: 'warning', title, message })

function aboutFacts({ name, osVersion, apiVersion, missingPermissions: missing }: TestedServer): TestFinding[] {
  const title = osVersion ? `Unraid ${osVersion}` : 'Unraid'
  const connected: TestFinding = {
    level: 'ok',
    title,
    message: `Connected to ${name || 'the server'} · API ${apiVersion}`,
  }
  if (missing?.length === 0) return [connected]
  const lack = missing
    ? `The key lacks ${missing.join(', ')}. Everything else will work.`
    : 'The key lacks ME: READ_ANY, so its other permissions could not be checked.'
  return [connected, warning('Missing permission', `${lack} Edit it under ${KEYS_PAGE}.`)]
}

function aboutCertificate(address: Address, { fingerprint, valid }: ShownCertificate, changed: boolean): TestFinding {
  const compare = 'Compare its SHA-256 fingerprint with the one that your browser shows for the server.'
  const finding = valid
    ? warning(
        'Certificate changed',
        'The server now has a certificate that this device trusts by itself, renewals included.',
      )
    : changed
      ? failed(
          'Certificate changed',
          `This is not the certificate you trusted, so nothing was sent. Unraid makes a new one when it is renamed; otherwise another machine may be posing as it. ${compare}`,
        )
      : warning(
          'Unknown certificate',
          `It is self-signed, as Unraid's own is, or not valid for this address. Nothing was sent. ${compare}`,
        )
  const secrets = { [secretName.certificate(address)]: valid ? undefined : fingerprint }
  return { ...finding, fingerprint, offer: { kind: 'trust', label: 'Trust this certificate', secrets } }
}

function aboutRedirect({ place, address: from }: AddressTest, location: string): TestFinding {
  // Anything else, such as a proxy's sign-in page, is no home of the API.
  const read = /^https?:\/\/[^/?#]+(\/|\/graphql)?$/i.test(location) ? readHostInput(location) : undefined
  const address = read && 'host' in read ? { ...from, ...read } : from
  if (origin(address) === origin(from)) {
    return failed(
      'Redirected',
      'This address leads to another page, such as a sign-in. A proxy has to let /graphql through, or be given its token as an extra header.',
    )
  }
  if (from.useHttps && !address.useHttps) {
    return failed(
      'Redirected',
      `This address leads to ${origin(address)}, which is not encrypted. Nothing was sent there.`,
    )
  }
  return {
    ...warning('Redirected', `The server points to ${origin(address)}. Your key goes there only if you agree.`),
    offer: { kind: 'move', label: 'Use this address', place, address },
  }
}

function adviceOn(failure: Failure): string {
  if (failure.kind === 'auth') return `The server does not accept this API key. Copy it again from ${KEYS_PAGE}.`
  if (failure.kind === 'forbidden') return `${failure.message} Edit it under ${KEYS_PAGE}.`
  if (failure.kind === 'timeout')
    return 'Nothing answered. Check that the server is on, and that this device is on its network or VPN.'
  if (failure.kind !== 'notUnraid') return failure.message
  return `${failure.message} Check the port and Use HTTPS, and that the server runs Unraid 7.2 or later. With strict SSL, use its myunraid.net name; behind a proxy, check the extra headers.`
}

/** What a Test of one address tells the owner. `consent` is the change that records their yes to using it here. */
export function addressFindings(test: AddressTest, consent: Secrets): TestFinding[] {
  const { address, outcome, certificate } = test
  if (outcome.ok) return aboutFacts(outcome.value)
  const { failure } = outcome
  if (failure.kind === 'certificate' && certificate) {
    return [aboutCertificate(address, certificate, failure.reason === 'changed')]
  }
  if (failure.kind === 'redirect') return [aboutRedirect(test, failure.location)]
  if (failure.kind === 'consentNeeded') {
    const [title, label] =
      failure.reason === 'network'
        ? ['New network', 'Use it on this network']
        : ['Address changed', `Use ${authority(address)}`]
    return [{ ...warning(title, failure.message), offer: { kind: 'trust', label, secrets: consent } }]
  }
  const title = TITLES[failure.kind === 'unreachable' ? failure.reason : failure.kind] ?? 'Test failed'
  return [failed(title, adviceOn(failure))]
}

export const SSH_OFF = warning(
  'SSH is switched off on the server',
  'In Unraid, set Use SSH to Yes under Settings › Management Access.',
)

export const SSH_INCOMPLETE = warning('SSH was not tested', 'Enter the SSH password, or create a key.')

export function sshFinding(
  login: Result<void>,
  { user, port }: { user: string; port: number },
  facts: TestedServer,
): TestFinding {
  if (login.ok) return { level: 'ok', title: 'SSH works', message: `Logged in as ${user} on port ${port}.` }
  const { failure } = login
  if (failure.kind === 'hostKey') {
    const finding =
      failure.reason === 'changed'
        ? failed('SSH host key changed', 'This is not the key you trusted, so your login was not sent.')
        : warning('New SSH host key', 'Your login is sent only once you trust this key.')
    return {
      ...finding,
      fingerprint: failure.fingerprint,
      offer: { kind: 'hostKey', label: 'Review host key', failure },
    }
  }
  const otherPort =
    facts.ssh.port && facts.ssh.port !== port ? ` The server reports SSH on port ${facts.ssh.port}.` : ''
  return failure.kind === 'sshAuth'
    ? failed('SSH login refused', failure.message)
    : failed('SSH failed', failure.message + otherPort)
}
