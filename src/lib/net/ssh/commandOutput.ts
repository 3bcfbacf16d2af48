import { fail } from '@/lib/failure'
import type { CommandOutput } from '@/types/shell'
import type { Channel } from './channel'
import { failDropped } from './failures'

const MAX_OUTPUT_MB = 16

/** Feeds a command that has just started, and gathers what it prints until it ends. */
export async function commandOutput(channel: Channel, stdin = ''): Promise<CommandOutput> {
  const parts = { stdout: [] as Uint8Array[], stderr: [] as Uint8Array[] }
  let room = MAX_OUTPUT_MB * 1024 * 1024
  channel.onData((bytes, source) => {
    room -= bytes.length
    if (room < 0) return channel.close()
    parts[source].push(bytes)
    channel.consumed(bytes.length)
  })
  channel.write(Buffer.from(stdin))
  channel.endInput()

  const { exitCode } = await channel.ended
  if (room < 0) fail({ kind: 'badReply' }, `A command on the server printed more than ${MAX_OUTPUT_MB} MB.`)
  if (exitCode === undefined) failDropped()
  return { stdout: Buffer.concat(parts.stdout).toString(), stderr: Buffer.concat(parts.stderr).toString(), exitCode }
}
