import Banner from '@/components/Banner'
import { connectionStateOf, useConnectionStore } from '@/stores/connectionStore'

interface Props {
  serverId: string
  hasKey: boolean
}

/** Says why the form is open, when the key is the reason. */
export default function KeyNotice({ serverId, hasKey }: Props) {
  const isRefused = useConnectionStore((states) => connectionStateOf(serverId, states).failure?.kind === 'auth')
  if (!hasKey) {
    return (
      <Banner
        tone="amber"
        message="Keys never leave the device they were entered on. Check the address, then enter the API key."
      />
    )
  }
  return isRefused ? (
    <Banner tone="red" message="The server no longer accepts the saved API key. Enter a new one." />
  ) : null
}
