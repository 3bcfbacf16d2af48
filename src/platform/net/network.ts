import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import ipaddr from 'ipaddr.js'
import type { NetworkMonitor, NetworkState } from '@/types/services'

// Left on, this asks a Google server every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false })

const { IPv4 } = ipaddr

const linkOf = (state: NetInfoState) => (state.type === 'wifi' || state.type === 'ethernet' ? state.details : undefined)

function subnetOf(state: NetInfoState): string | undefined {
  const { ipAddress, subnet: mask } = linkOf(state) ?? {}
  if (!ipAddress || !mask || !IPv4.isValid(ipAddress) || !IPv4.isValid(mask)) return undefined
  const bits = IPv4.parse(mask).prefixLengthFromSubnetMask()
  return bits ? `${IPv4.networkAddressFromCIDR(`${ipAddress}/${bits}`)}/${bits}` : undefined
}

function networkOf(state: NetInfoState): NetworkState {
  const subnet = subnetOf(state)
  // NetInfo's own `isConnected` is false on any link that it has no name for.
  return { connected: state.type !== 'none', id: subnet ? `${state.type} ${subnet}` : state.type }
}

export const network: NetworkMonitor = {
  // iOS reports no move from one Wi-Fi to another in the background, so the remembered state cannot guard the key.
  current: async () => networkOf(await NetInfo.refresh()),
  onChange(listener) {
    let last: string | undefined
    return NetInfo.addEventListener((state) => {
      const now = networkOf(state)
      const before = last
      last = `${now.id} ${linkOf(state)?.ipAddress}`
      if (before !== undefined && before !== last) listener(now)
    })
  },
}
