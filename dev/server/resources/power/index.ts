import type { Program, Resource } from '../../resource'
import type { Unraid } from '../../unraid'
import { emcmdFor } from '../storage/emcmd'
import { iniLines } from '../storage/files'
import { changeArray, driverState, obeyMoverForm } from './array'

export interface PowerState {
  change?: 'Starting' | 'Stopping'
  /** The driver's state while the array is stopped, such as NEW_ARRAY. */
  stoppedState: string
  /** Makes the array an encrypted one. */
  passphrase?: string
  hasKeyFile: boolean
  keyWasWrong: boolean
  startsAtBoot: boolean
  moverRunning: boolean
  csrfToken: string
  /** How long the array takes to start or stop, the mover runs, and a reboot keeps the server down. */
  changeMs: number
  moverMs: number
  downMs: number
}

interface StateInput {
  desiredState: 'START' | 'STOP'
  decryptionPassword?: string
}

const ACTIVITIES = { Starting: 'Mounting disks...', Stopping: 'Unmounting disks...' }

/** The GUI's Start form, posted straight to emhttpd's socket. */
const curl =
  (server: Unraid): Program =>
  async ({ args, stdin }) => {
    if (!args.includes('/var/run/emhttpd.socket') || !args.includes('@-')) return undefined
    const form = new URLSearchParams((await stdin()).replaceAll('\n', ''))
    if (form.get('csrf_token') !== server.state.power.csrfToken) return 'wrong csrf_token'
    if (form.has('cmdStart') && form.get('startState') === driverState(server)) {
      await changeArray(server, true, Buffer.from(form.get('luksKey') ?? '', 'base64').toString())
    }
    return ''
  }

/** Returns at once. The array is stopped first, and the power goes after that. */
const halt =
  (server: Unraid, end: () => Promise<void>): Program =>
  () => {
    void changeArray(server, false).then(end)
    return ''
  }

export const power: Resource<PowerState> = {
  create: ({ random }) => ({
    stoppedState: 'STOPPED',
    hasKeyFile: false,
    keyWasWrong: false,
    startsAtBoot: true,
    moverRunning: false,
    csrfToken: random.hex(16).toUpperCase(),
    changeMs: 2000,
    moverMs: 60_000,
    downMs: 4000,
  }),

  typeDefs: (since) => `
    type Mutation { array: ArrayMutations! }
    type ArrayMutations { setState(input: ArrayStateInput!): UnraidArray! }
    input ArrayStateInput { desiredState: ArrayStateInputState!, ${since('4.36.0') ? 'decryptionPassword: String' : ''} }
    enum ArrayStateInputState { START STOP }
    type UnraidArray { state: ArrayState! }
    enum ArrayState { STARTED STOPPED NEW_ARRAY RECON_DISK DISABLE_DISK TOO_MANY_MISSING_DISKS }
    type Vars {
      fsState: String, fsProgress: String, mdState: String, startMode: String, startArray: Boolean, sbClean: Boolean
      configValid: Boolean, shareUser: String, shareMoverActive: Boolean
    }
  `,

  permissions: { 'ArrayMutations.setState': 'ARRAY: UPDATE_ANY' },

  resolvers: (server) => {
    const { state } = server
    return {
      Mutation: { array: () => ({}) },
      ArrayMutations: {
        setState: async (_parent, { input }: { input: StateInput }) => {
          const start = input.desiredState === 'START'
          const { change } = state.power
          if (change) throw new Error(`Array state is still being updated. Changing to ${change.toUpperCase()}`)
          if (start === state.arrayStarted) throw new Error(`The array is already ${start ? 'STARTED' : 'STOPPED'}`)
          const staleState = driverState(server)
          await changeArray(server, start, input.decryptionPassword)
          return { staleState }
        },
      },
      UnraidArray: { state: ({ staleState }: { staleState?: string }) => staleState ?? driverState(server) },
      Vars: {
        fsState: () => state.power.change ?? (state.arrayStarted ? 'Started' : 'Stopped'),
        fsProgress: () => (state.power.change ? ACTIVITIES[state.power.change] : ''),
        mdState: () => driverState(server),
        startMode: () => 'Normal',
        startArray: () => state.power.startsAtBoot,
        sbClean: () => !state.arrayStarted,
        configValid: () => true,
        shareUser: () => 'e',
        shareMoverActive: () => state.power.moverRunning,
      },
    }
  },

  programs: (server) => ({
    ...emcmdFor((form) => obeyMoverForm(server, form)),
    curl: curl(server),
    '/sbin/reboot': halt(server, () => server.reboot(server.state.power.downMs)),
    '/sbin/poweroff': halt(server, () => server.powerOff()),
  }),

  files: (server) => {
    const {
      name,
      bootedAt,
      power: { csrfToken },
    } = server.state
    return {
      '/var/local/emhttp/var.ini': iniLines({ NAME: name, mdState: driverState(server), csrf_token: csrfToken }),
      '/proc/sys/kernel/random/boot_id': `5d1c7a52-90be-4c1f-8e37-${bootedAt.toString(16).padStart(12, '0')}\n`,
    }
  },

  stop: ({ state }) => {
    Object.assign(state.power, { change: undefined, moverRunning: false })
    // How the next boot will find it.
    state.arrayStarted = state.power.startsAtBoot && !state.power.passphrase
  },
}
