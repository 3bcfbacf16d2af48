import type { Unsubscribe } from '@/types/net'
import type { CommandOutput, TerminalSize } from '@/types/shell'
import type { Random } from './random'
import type { ApiKey } from './state'
import type { Unraid } from './unraid'

export type OutputSource = 'stdout' | 'stderr'

export interface ProgramCall {
  args: string[]
  /** What was piped in, else all that the client sends before it ends its input. */
  stdin(): Promise<string>
  /** For a program that streams: goes straight to the client, past any pipe, and resolves when there is room for more. */
  write(text: string | Uint8Array, source?: OutputSource): Promise<void>
  /** Aborted by Ctrl-C, or when the channel closes. */
  signal: AbortSignal
  /** Resolves when `signal` aborts. */
  interrupted: Promise<void>
  /** Missing without a PTY. */
  terminal: TerminalSize | undefined
  /** Runs a prompt on a machine of its own, such as a container, and gives its exit code. */
  interactiveShell(machine: { hostname: string; prompt: string; files?: HostFiles }): Promise<number>
}

/** A string is stdout with exit code 0. */
export type ProgramResult = string | Partial<CommandOutput>

/** Several resources may have a program of one name. One that gives undefined leaves the call to the next. */
export type Program = (call: ProgramCall) => ProgramResult | undefined | Promise<ProgramResult | undefined>

/** By absolute path. A function is called only when its file is used. */
export type HostFiles = Record<string, string | Uint8Array | (() => string | Uint8Array)>

/** By type, then field. Ids are raw both ways, and a thrown Error is the API's refusal. */
export type Resolvers = Record<string, Record<string, (parent: never, args: never, key: ApiKey) => unknown>>

/** By field of Subscription. `emit` takes the field's value. */
export type Subscriptions = Record<string, (emit: (value: unknown) => void, args: never) => Unsubscribe>

type Since = (apiVersion: string) => boolean
type Permissions = Record<string, string | undefined>

/** One part of the fake server. Its state is `server.state[name]`. */
export interface Resource<State> {
  /** `size` is 1 for a usual server, and 10 for one ten times as large. */
  create(seed: { random: Random; size: number }): State
  /** Our own SDL for one API version. Types of one name are merged, so any resource may add to `type Query` or `type Vars`. */
  typeDefs?(since: Since): string
  /** Such as `{ 'Query.docker': 'DOCKER: READ_ANY' }`. A root field with no entry needs any valid key. */
  permissions?: Permissions | ((since: Since) => Permissions)
  resolvers?(server: Unraid): Resolvers
  subscriptions?(server: Unraid): Subscriptions
  /** By name, or by absolute path, which answers to its base name too. */
  programs?(server: Unraid): Record<string, Program>
  /** Asked for anew before each command. */
  files?(server: Unraid): HostFiles
  /** At each boot, the first included. */
  start?(server: Unraid): void
  /** At each power-off. Timers made with `server.after` and `server.every` end by themselves. */
  stop?(server: Unraid): void
}
