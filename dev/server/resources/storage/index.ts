import type { Resource } from '../../resource'
import { diskResolvers } from './disks'
import { emcmdFor } from './emcmd'
import { smartCacheStat, storageFiles } from './files'
import { buildSlots, type Slot } from './layouts'
import { advanceRun, createParity, endRun, obeyParityForm, parityResolvers, type ParityState } from './parity'
import { obeySpinForm } from './slots'
import { smartctl } from './smartctl'

export interface StorageState {
  slots: Slot[]
  parity: ParityState
  /** Missing on a server whose owner has never saved any. */
  fillLimits?: { warning: number; critical: number }
  /** The scheduler's settings. Mode 3 is monthly. */
  schedule: { mode: number; month: string }
  /** The API reads the disks' state file only this often. */
  apiLagMs: number
}

export const storage: Resource<StorageState> = {
  create: ({ random, size }) => ({
    slots: buildSlots(size > 1 ? 'thirtyDisks' : 'usual', random),
    parity: createParity(),
    fillLimits: { warning: 70, critical: 90 },
    schedule: { mode: 3, month: '*' },
    apiLagMs: 10_000,
  }),

  typeDefs: (since) => `
    type Query {
      array: UnraidArray!, parityHistory: [ParityCheck!]!, disks: [Disk!]!
      ${since('4.30.0') ? 'assignableDisks: [Disk!]!' : ''}
    }
    type Mutation { parityCheck: ParityCheckMutations! }
    type ParityCheckMutations { start(correct: Boolean!): JSON!, pause: JSON!, resume: JSON!, cancel: JSON! }
    type UnraidArray {
      boot: ArrayDisk, parities: [ArrayDisk!]!, disks: [ArrayDisk!]!, caches: [ArrayDisk!]!
      parityCheckStatus: ParityCheck!, capacity: ArrayCapacity!
    }
    type ArrayCapacity { disks: Capacity! }
    type Capacity { free: String!, used: String!, total: String! }
    enum ArrayDiskType { DATA PARITY FLASH CACHE }
    type ArrayDisk {
      id: PrefixedID!, name: String, device: String, size: BigInt, status: ArrayDiskStatus, rotational: Boolean
      temp: Int, numErrors: BigInt, isSpinning: Boolean, warning: Int, critical: Int
      fsType: String, fsSize: BigInt, fsFree: BigInt, fsUsed: BigInt, type: ArrayDiskType!
    }
    enum ArrayDiskStatus {
      DISK_OK DISK_NP DISK_NP_MISSING DISK_NP_DSBL DISK_DSBL DISK_DSBL_NEW DISK_INVALID DISK_WRONG DISK_NEW
    }
    type Disk {
      device: String!, type: String!, name: String!, serialNum: String!, size: Float!
      smartStatus: DiskSmartStatus!, temperature: Float
    }
    enum DiskSmartStatus { OK UNKNOWN }
    type ParityCheck {
      status: ParityCheckStatus!, date: DateTime, duration: Int, speed: String, errors: Int, progress: Int
    }
    enum ParityCheckStatus { NEVER_RUN RUNNING PAUSED COMPLETED CANCELLED FAILED }
    type Info { display: InfoDisplay! }
    type InfoDisplay { warning: Int!, critical: Int! }
    type Vars {
      mdNumMissing: Int, mdNumDisabled: Int, sbSyncErrs: Int
      mdResyncAction: String, mdResyncCorr: String, mdResyncPos: String, mdResyncDb: String, mdResyncDt: String
    }
  `,

  permissions: {
    'Query.array': 'ARRAY: READ_ANY',
    'Query.parityHistory': 'ARRAY: READ_ANY',
    'Query.disks': 'DISK: READ_ANY',
    'Query.assignableDisks': 'DISK: READ_ANY',
    ...Object.fromEntries(
      ['start', 'pause', 'resume', 'cancel'].map((name) => [`ParityCheckMutations.${name}`, 'ARRAY: UPDATE_ANY']),
    ),
  },

  resolvers: (server) => {
    const all = diskResolvers(server)
    for (const [type, fields] of Object.entries(parityResolvers(server))) all[type] = { ...all[type], ...fields }
    return all
  },

  programs: (server) => ({
    ...emcmdFor((form) => obeySpinForm(server, form) || obeyParityForm(server, form)),
    smartctl: smartctl(server),
    stat: smartCacheStat(server),
  }),

  files: storageFiles,
  start: (server) => void server.every(1000, () => advanceRun(server)),
  stop: endRun,
}
