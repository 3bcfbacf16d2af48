import type { ServerSync } from './sync'

export interface Cloud {
  name: 'iCloud' | 'Google Drive'
  /** Loads the cloud libraries. */
  open(): Promise<ServerSync>
}

export interface Files {
  /** Lets the owner choose a file. One over `maxBytes` is not read. */
  pick(maxBytes: number): Promise<Uint8Array | 'tooLarge' | 'cancelled'>
  /** Offers a JSON file to other apps. */
  share(name: string, text: string): Promise<void>
  /** Deletes the copies that sharing left on this device. */
  clear(): Promise<void>
}

export interface DeviceLock {
  /** Asks for biometrics or the passcode. `unprotected`: the device has neither. */
  confirmOwner(prompt: string): Promise<'confirmed' | 'refused' | 'unprotected'>
  hideInSwitcher(hidden: boolean): Promise<void>
}

export interface SettingsServices {
  cloud: Cloud
  files: Files
  deviceLock: DeviceLock
}
