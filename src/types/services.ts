import type { ComponentType, Ref } from 'react'
import type { HostInstance } from 'react-native'
import type { Sockets, SystemWeb, Unsubscribe } from './net'
import type { SettingsServices } from './settingsServices'

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface PlainStore extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>
}

export interface NetworkState {
  /** There is a link of some kind. It says nothing of the internet. */
  connected: boolean
  /** Kind and subnet, such as "wifi 192.168.1.0/24" or "cellular". */
  id: string
}

export interface NetworkMonitor {
  current(): Promise<NetworkState>
  /** Fires when the link, the subnet or the phone's own address changes, and for nothing less. */
  onChange(listener: (network: NetworkState) => void): Unsubscribe
}

export interface PageHandle {
  post(text: string): void
  /** For a field that the page has just been told to focus. */
  raiseKeyboard(): void
}

/** Shows a bundled page (embed/) that can neither navigate nor reach the network. */
export interface PageHostProps {
  html: string
  label: string
  onMessage(text: string): void
  ref?: Ref<PageHandle>
}

export interface NetServices {
  sockets: Sockets
  web: SystemWeb
  network: NetworkMonitor
}

export type Haptic = 'tap' | 'success' | 'failure'

/** All that Belfry needs from the device. An entry point hands one set in. */
export interface Services extends NetServices, SettingsServices {
  plainStore: PlainStore
  /** Its keys hold letters, digits, ".", "-" and "_" only, and cannot be listed. */
  secureStore: KeyValueStore
  PageHost: ComponentType<PageHostProps>
  haptic(kind: Haptic): void
  /** Moves a screen reader's focus. The keyboard's stays where it is. */
  moveReaderTo(element: HostInstance): void
}
