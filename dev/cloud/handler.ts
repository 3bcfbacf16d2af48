import type { IncomingMessage, ServerResponse } from 'node:http'
import { text } from 'node:stream/consumers'
import { MemoryDrive } from './drive'
import { CLOUD_PATH } from './path'

/** Serves one cloud to every browser that opens the app. The handler says whether it took the request. */
export function cloudHandler(): (request: IncomingMessage, response: ServerResponse) => boolean {
  const drive = new MemoryDrive()
  return (request, response) => {
    const { url = '', method = 'GET', headers } = request
    if (!url.startsWith(`${CLOUD_PATH}/`)) return false
    const answer = (body: string) => {
      const reply = drive.answer({
        method,
        url: url.slice(CLOUD_PATH.length),
        authorization: headers.authorization,
        body,
      })
      response.writeHead(reply.status, { 'Content-Type': 'text/plain; charset=utf-8' }).end(reply.body)
    }
    text(request)
      .then(answer)
      .catch(() => response.writeHead(400).end())
    return true
  }
}
