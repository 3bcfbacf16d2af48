import { createHash } from 'node:crypto'
import { crc32, deflateSync } from 'node:zlib'
import type { HostFiles } from '../../resource'
import type { Unraid } from '../../unraid'
import { isDockerOn, type FakeContainer } from './model'

const ICON_FOLDER = '/usr/local/emhttp/state/plugins/dynamix.docker.manager/images'
const ICON_SIDE = 96

const digestOf = (text: string) => createHash('sha256').update(text).digest()

function pngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)])
  chunk.writeUInt32BE(data.length)
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4)
  return chunk
}

/** A rosette, whose colour and number of petals follow from the name. */
function drawIcon(name: string): Uint8Array {
  const [red = 0, green = 0, blue = 0, petals = 0] = digestOf(name)
  const colour = [red, green, blue].map((part) => 40 + part * 0.75)
  const offsets = Array.from({ length: ICON_SIDE }, (_unused, at) => at + 0.5 - ICON_SIDE / 2)
  const pixel = (x: number, y: number) => {
    const edge = 40 + 5 * Math.cos(Math.atan2(x, -y) * (3 + (petals % 6)))
    const depth = Math.min(edge - Math.hypot(x, y), Math.hypot(x, y) - 15)
    return [...colour, 255 * Math.max(0, Math.min(1, depth))]
  }
  const rows = offsets.flatMap((y) => [0, ...offsets.flatMap((x) => pixel(x, y))])
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', Buffer.from([0, 0, 0, ICON_SIDE, 0, 0, 0, ICON_SIDE, 8, 6, 0, 0, 0])),
    pngChunk('IDAT', deflateSync(Buffer.from(rows))),
    pngChunk('IEND', Buffer.alloc(0)),
  ])
}

function updateStatus(containers: FakeContainer[]): string {
  const entries = containers.map(({ image, hasUpdate }) => {
    const [local, newer] = [image, `${image} newer`].map((text) => `sha256:${digestOf(text).toString('hex')}`)
    const status =
      hasUpdate === undefined
        ? { local, remote: null, status: 'undef' }
        : { local, remote: hasUpdate ? newer : local, status: String(!hasUpdate) }
    return [`${image.includes('/') ? '' : 'library/'}${image}${image.includes(':') ? '' : ':latest'}`, status]
  })
  return JSON.stringify(Object.fromEntries(entries), null, 4)
}

export function files(server: Unraid): HostFiles {
  const { containers } = server.state.docker
  const icons = containers.flatMap(({ name, icon }) =>
    icon ? [[`${ICON_FOLDER}/${name}-icon.png`, () => (icon === true ? drawIcon(name) : icon)]] : [],
  )
  return {
    ...Object.fromEntries(icons),
    ...(isDockerOn(server) && { '/var/lib/docker/unraid-update-status.json': () => updateStatus(containers) }),
  }
}
