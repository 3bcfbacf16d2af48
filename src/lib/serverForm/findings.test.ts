import { addressFindings } from './findings'

const ADDRESS = { host: 'tower', port: 443, useHttps: true }

const offerFor = (failure, certificate) =>
  addressFindings({ place: 'home', address: ADDRESS, outcome: { ok: false, failure }, certificate }, {})[0].offer

test.each([
  ['plain HTTP', 'http://tower/graphql'],
  ['itself', 'https://TOWER:443/graphql'],
  ['a page of its own', '/login'],
  ['a sign-in page', 'https://sso.example/?next=/graphql'],
  ['a host behind a user name', 'https://tower@other.example/graphql'],
])('a redirect to %s is not offered', (_, location) => {
  expect(offerFor({ kind: 'redirect', location })).toBeUndefined()
})

test('trusting a certificate that the system vouches for drops the pin, so that renewals pass', () => {
  const offer = offerFor({ kind: 'certificate', reason: 'changed' }, { fingerprint: 'AB', valid: true })
  expect(offer.secrets).toStrictEqual({ 'certificate:https://tower': undefined })
})
