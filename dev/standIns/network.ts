import type { NetworkMonitor, NetworkState } from '@/types/services'

export const HOME_NETWORK = 'wifi 192.168.1.0/24'

/** A browser knows no subnet. To move it, put another id under this name in sessionStorage and fire this event. */
export const NETWORK_SWITCH = 'standInNetwork'

const EVENTS = ['online', 'offline', NETWORK_SWITCH]

const now = (): NetworkState => ({
  connected: navigator.onLine,
  id: sessionStorage.getItem(NETWORK_SWITCH) ?? HOME_NETWORK,
})

export const network: NetworkMonitor = {
  current: async () => now(),
  onChange(listener) {
    const tell = () => listener(now())
    EVENTS.forEach((name) => window.addEventListener(name, tell))
    return () => EVENTS.forEach((name) => window.removeEventListener(name, tell))
  },
}
