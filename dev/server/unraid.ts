import { compareVersions } from 'compare-versions'
import type { GraphqlRequest } from '@/types/link'
import type { Unsubscribe } from '@/types/net'
import type { Faults } from './faults'
import { createRandom, type Random } from './random'
import { RESOURCES } from './resources'
import type { Session } from './shell/session'
import { createState, type ServerOptions, type ServerState } from './state'

export type Headers = Record<string, string | string[] | undefined>

export interface LoggedRequest extends GraphqlRequest {
  /** `upgrade` is the opening of a socket, and has an empty query. */
  via: 'http' | 'upgrade' | 'socket'
  path?: string
  headers: Headers
  key: string | undefined
  at: number
}

/** An Unraid server in memory, on plain timers. The listeners put it on the network. */
export class Unraid {
  readonly state: ServerState
  readonly random: Random
  faults: Faults = {}
  readonly requests: LoggedRequest[] = []
  /** Every command line run over SSH, typed ones included. */
  readonly commands: string[] = []
  /** Every SSH command or shell that was opened, ended ones included. */
  readonly sessions: Session[] = []
  /** The field of each subscription that is running now. */
  readonly subscriptions: string[] = []
  openSockets = 0
  reachable = true
  poweredOn = false
  private readonly timers = new Set<Unsubscribe>()
  private readonly listeners = new Set<{ topic: string; listener(value: unknown): unknown }>()

  constructor(options: ServerOptions = {}) {
    this.state = createState(options)
    this.random = createRandom(`${options.seed}/running`)
    this.boot()
  }

  since(apiVersion: string): boolean {
    return compareVersions(this.state.apiVersion, apiVersion) >= 0
  }

  /** Makes a key with only these permissions, such as "INFO: READ_ANY". */
  addKey(permissions: string[]): string {
    const key = this.random.hex(64)
    this.state.keys.set(key, { name: 'custom', roles: [], permissions })
    return key
  }

  on<T>(topic: string, listener: (value: T) => unknown): Unsubscribe {
    const entry = { topic, listener }
    this.listeners.add(entry)
    return () => this.listeners.delete(entry)
  }

  /** Calls every listener at once, and resolves when they have finished. */
  async publish(topic: string, value?: unknown): Promise<void> {
    const listening = [...this.listeners].filter((entry) => entry.topic === topic)
    await Promise.all(listening.map((entry) => entry.listener(value)))
  }

  every(ms: number, work: () => void): Unsubscribe {
    const timer = setInterval(work, ms)
    const stop = () => {
      clearInterval(timer)
      this.timers.delete(stop)
    }
    this.timers.add(stop)
    return stop
  }

  after(ms: number, work: () => void): Unsubscribe {
    const stop = this.every(ms, () => {
      stop()
      work()
    })
    return stop
  }

  /** Never resolves if the power goes first. */
  wait(ms: number): Promise<void> {
    return new Promise((resolve) => this.after(ms, resolve))
  }

  /** Lets the fields in `faults.hang` go on, and stops hanging them. */
  release(): void {
    delete this.faults.hang
    void this.publish('release')
  }

  dropSockets(): void {
    void this.publish('dropSockets')
  }

  /** Off the network: every connection is cut and every port refuses. The machine runs on. */
  goDown(): Promise<void> {
    this.reachable = false
    this.dropSockets()
    return this.publish('ports')
  }

  /** On the same ports. */
  comeBack(): Promise<void> {
    this.reachable = true
    return this.publish('ports')
  }

  switchSsh(enabled: boolean): Promise<void> {
    this.state.ssh.enabled = enabled
    return this.publish('ports')
  }

  /** Leaves no timer and no open port, so it is also how a test ends. */
  powerOff(): Promise<void> {
    if (this.poweredOn) Object.values(RESOURCES).forEach((resource) => resource.stop?.(this))
    this.poweredOn = false
    this.sessions.forEach((session) => session.close())
    this.timers.forEach((stop) => stop())
    return this.goDown()
  }

  powerOn(): Promise<void> {
    if (!this.poweredOn) {
      this.state.bootedAt = Date.now()
      this.boot()
    }
    return this.comeBack()
  }

  /** Resolves once it is down. */
  reboot(downMs = 3000): Promise<void> {
    const down = this.powerOff()
    this.after(downMs, () => void this.powerOn())
    return down
  }

  private boot(): void {
    this.poweredOn = true
    Object.values(RESOURCES).forEach((resource) => resource.start?.(this))
  }
}
