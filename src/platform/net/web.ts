import { fetch } from 'expo/fetch'
import { origin } from '@/lib/address'
import { checkReplySize } from '@/lib/net/limits'
import { netError } from '@/lib/net/netError'
import type { HttpPost, HttpReply, SystemWeb } from '@/types/net'
import type { Address } from '@/types/server'
import { fromNative } from './nativeError'
import { openSystemSocket } from './webSocket'

async function post(address: Address, path: string, { headers, body, signal }: HttpPost): Promise<HttpReply> {
  const download = new AbortController()
  if (signal.aborted) download.abort()
  signal.addEventListener('abort', () => download.abort())
  try {
    // React Native's own fetch would follow a redirect, and take the key along.
    const response = await fetch(origin(address) + path, {
      method: 'POST',
      headers,
      body,
      signal: download.signal,
      redirect: 'manual',
      credentials: 'omit',
    })
    const header = (name: string) => response.headers.get(name) ?? undefined
    const statedSize = Number(header('content-length'))
    checkReplySize(statedSize)

    const reader = response.body?.getReader()
    const decoder = new TextDecoder()
    let text = ''
    let size = 0
    for (let bytes; (bytes = (await reader?.read())?.value);) {
      checkReplySize((size += bytes.length))
      text += decoder.decode(bytes, { stream: true })
    }
    // On Android a body that was cut before its first read ends as if it were whole.
    if (size < statedSize && !header('content-encoding')) throw netError('dropped', address)
    return { status: response.status, location: header('location'), body: text }
  } catch (error) {
    download.abort()
    throw signal.aborted ? netError('timeout', address) : fromNative(error, address)
  }
}

export const web: SystemWeb = (address) => ({
  post: (path, request) => post(address, path, request),
  openSocket: (path, protocol, headers) =>
    openSystemSocket(origin(address).replace('http', 'ws') + path, protocol, headers),
  // The system owns its idle connections.
  close: () => undefined,
})
