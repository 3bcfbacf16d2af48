interface DriveRequest {
  method: string
  /** Path and query, as they follow https://www.googleapis.com. */
  url: string
  authorization: string | undefined
  body: string
}

interface DriveReply {
  status: number
  body: string
}

interface DriveFile {
  id: string
  name: string
  text: string
}

/** By the reason that Drive gives. */
const FAULTS = {
  authError: { code: 401, status: 'UNAUTHENTICATED' },
  accessNotConfigured: { code: 403, status: 'PERMISSION_DENIED' },
  storageQuotaExceeded: { code: 403, status: undefined },
  notFound: { code: 404, status: undefined },
  backendError: { code: 503, status: 'UNAVAILABLE' },
}

const json = (value: unknown): DriveReply => ({ status: 200, body: JSON.stringify(value) })

function refusal(reason: keyof typeof FAULTS): DriveReply {
  const { code, status } = FAULTS[reason]
  return { ...json({ error: { code, status, message: reason, errors: [{ reason }] } }), status: code }
}

/** One account's app-data folder, in memory: as much of Drive's v3 API as react-native-cloud-storage calls. */
export class MemoryDrive {
  /** As on Drive, two files may share a name. */
  files: DriveFile[] = []
  /** Refuses every request for this reason. A full Drive refuses only new files. */
  fault: keyof typeof FAULTS | undefined
  expiredTokens: string[] = []
  requests: DriveRequest[] = []
  private lastId = 0

  get writes(): DriveRequest[] {
    return this.requests.filter(({ method }) => method !== 'GET')
  }

  add(name: string, text: string): DriveFile {
    const file = { id: `file${++this.lastId}`, name, text }
    this.files.push(file)
    return file
  }

  answer(request: DriveRequest): DriveReply {
    this.requests.push(request)
    const { method, body } = request
    const { pathname, searchParams } = new URL(request.url, 'https://drive.invalid')
    const token = request.authorization?.replace('Bearer ', '')
    if (!token || this.expiredTokens.includes(token)) return refusal('authError')
    if (this.fault && (this.fault !== 'storageQuotaExceeded' || method === 'POST')) return refusal(this.fault)
    if (method === 'GET' && pathname === '/drive/v3/files') return this.list(searchParams)
    if (method === 'POST' && pathname === '/upload/drive/v3/files') return this.create(body)

    const file = this.files.find(({ id }) => pathname.endsWith(`/drive/v3/files/${id}`))
    if (!file) return refusal('notFound')
    if (method === 'GET') return { status: 200, body: file.text }
    if (method === 'PATCH') return json({ id: Object.assign(file, { text: body }).id })
    this.files = this.files.filter((other) => other !== file)
    return { status: 204, body: '' }
  }

  private list(query: URLSearchParams): DriveReply {
    const wanted = /^name = '([^']*)'/.exec(query.get('q') ?? '')?.[1]
    const folder = query.get('spaces') === 'appDataFolder' ? this.files : []
    const files = folder.filter(({ name }) => name === (wanted ?? name))
    return json({ files: files.map(({ id, name }) => ({ id, name, mimeType: 'text/plain' })) })
  }

  private create(multipart: string): DriveReply {
    const [metadata = '', text = ''] = [...multipart.matchAll(/\r\n\r\n(.*?)\r\n--/gs)].map(([, part]) => part)
    return json({ id: this.add(JSON.parse(metadata).name, text).id })
  }
}
