import ipaddr from 'ipaddr.js'
import { defaultPort } from '@/lib/address'
import type { Address } from '@/types/server'

const MAX_INPUT_LENGTH = 2000
const MAX_HOST_LENGTH = 253
const DNS_LABEL = /^(?!-)[a-z0-9_-]{0,62}[a-z0-9_]$/

export const PORT_PROBLEM = 'A port is a number from 1 to 65535.'

/** Port and scheme are there only if the text stated them. */
type TypedAddress = Pick<Address, 'host'> & Partial<Address>
type Problem = { problem: string }

/** Without what a paste or a keyboard adds unseen: wide forms, invisible marks, and spaces or quotes around it. */
export const tidy = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .trim()
    .replace(/^["'`“‘<]([^]*)["'`”’>]$/, '$1')
    .trim()

export const isPort = (text: string): boolean => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= 65535

function readIpv6(text: string): TypedAddress | Problem {
  if (text.includes('%'))
    return { problem: 'An address with a zone (%) cannot be used. Take another of its addresses.' }
  if (ipaddr.IPv6.isValid(text)) return { host: ipaddr.IPv6.parse(text).toRFC5952String() }
  return { problem: 'This is neither an IPv6 address nor a host with one port.' }
}

function readName(text: string): TypedAddress | Problem {
  const labels = text.replace(/\.$/, '').split('.')
  // Resolvers take a name that ends in a number for an IPv4 address, and read "010" as eight.
  if (/^([\d,]+|0x[\da-f]*)$/.test(labels.at(-1) ?? '')) {
    const isIpv4 = labels.length === 4 && labels.every((label) => /^\d{1,3}$/.test(label) && Number(label) < 256)
    if (isIpv4) return { host: labels.map(Number).join('.') }
    return { problem: 'An IP address is four numbers from 0 to 255, with dots between them.' }
  }
  if (text.length <= MAX_HOST_LENGTH && labels.every((label) => DNS_LABEL.test(label)))
    return { host: labels.join('.') }
  if (/[^ -~]/.test(text)) return { problem: 'Write a name with accents or another script in its xn-- form.' }
  return { problem: 'A host name holds letters, digits and hyphens, with single dots between its parts.' }
}

/** Reads a host as people type or paste it: a name, an IP address, either with a port, or a whole URL. */
export function readHostInput(input: string): TypedAddress | Problem {
  if (input.length > MAX_INPUT_LENGTH) return { problem: 'This is too long to be an address.' }
  // A phone's keyboard puts a space after a dot or a colon.
  const text = tidy(input)
    .toLowerCase()
    .replace(/ *([.:]|\/\/) */g, '$1')
  const [, scheme, authority = ''] = /^(?:([a-z]+):\/+|https?\/\/)?([^/?#]*)/.exec(text) ?? []
  if (/^https?\/\//.test(text)) return { problem: 'The colon after http or https is missing.' }
  if (scheme && !/^(http|ws)s?$/.test(scheme))
    return { problem: "Use the http or https address of Unraid's web interface." }
  if (authority.includes('@')) return { problem: 'Leave out the user name and the @.' }
  if (/\s/.test(text)) return { problem: 'Enter one address, with no spaces in it.' }

  const [, host = authority, port] = /^(\[.*\]|[^:]*)(?::([^:]*))?$/.exec(authority) ?? []
  if (!host) return { problem: "Enter the server's IP address or name." }
  if (port && !isPort(port)) return { problem: PORT_PROBLEM }
  const read = /[:[]/.test(host) ? readIpv6(host.replace(/^\[(.*)\]$/, '$1')) : readName(host)
  if ('problem' in read) return read

  const useHttps = scheme?.endsWith('s')
  const stated = useHttps === undefined ? read : { ...read, useHttps, port: defaultPort(useHttps) }
  return port ? { ...stated, port: Number(port) } : stated
}
