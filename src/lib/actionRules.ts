/** The one table of what may be done to a resource, and from which of its states. */
const VALID_STATES = {
  container: {
    start: ['exited', 'created'],
    stop: ['running'],
    restart: ['running'],
    pause: ['running'],
    resume: ['paused'],
    update: ['running', 'exited', 'created', 'restarting'],
  },
  vm: {
    start: ['shutoff'],
    stop: ['running'],
    stopThenCutPower: ['running'],
    pause: ['running'],
    resume: ['paused'],
    // libvirt keeps a crashed domain active, and starts it again only after this.
    forceStop: ['running', 'paused', 'crashed'],
  },
  disk: { spinUp: ['standby'], spinDown: ['active'] },
  allDisks: { spinUp: ['present'], spinDown: ['present'] },
  parity: { start: ['idle'], pause: ['running'], resume: ['paused'], cancel: ['running', 'paused'] },
  array: { start: ['stopped'], stop: ['started'] },
  mover: { start: ['idle'] },
  power: { reboot: ['on'], shutDown: ['on'] },
  notification: { archive: ['unread'], unarchive: ['archived'], delete: ['unread', 'archived'] },
  allNotifications: { archive: ['unread'] },
} as const

export type Resource = keyof typeof VALID_STATES
export type ActionName<R extends Resource> = keyof (typeof VALID_STATES)[R] & string

/** The actions open to a resource in this state, in the order in which a row shows them. */
export function validActions<R extends Resource>(resource: R, state: string): ActionName<R>[] {
  const rules: Record<string, readonly string[]> = VALID_STATES[resource]
  return Object.keys(rules).filter((action) => rules[action]?.includes(state)) as ActionName<R>[]
}
