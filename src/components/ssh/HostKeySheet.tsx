import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { hostAndPort } from '@/lib/address'
import type { HostKeyFailure } from '@/stores/sshTrust'

const LIST_FINGERPRINTS = 'cat /etc/ssh/*.pub | ssh-keygen -lf -'

interface Props {
  failure: HostKeyFailure
  onTrust(): void
  onClose(): void
}

export default function HostKeySheet({ failure, onTrust, onClose }: Props) {
  const changed = failure.reason === 'changed'
  const trust = changed ? (
    <Button tone="red" label="Trust the new key" onPress={onTrust} />
  ) : (
    <Button variant="filled" label="Trust this key" onPress={onTrust} />
  )
  return (
    <Sheet title={changed ? 'SSH host key changed' : 'Confirm SSH host key'} onClose={onClose} footer={trust}>
      {changed ? (
        <Banner
          tone="red"
          title="Your login was not sent"
          message={`${hostAndPort(failure)} shows a different key than before. That is expected after reinstalling Unraid. Otherwise, another machine may be posing as your server.`}
        />
      ) : (
        <Text color="supporting">
          This is the first SSH connection to {hostAndPort(failure)}. Belfry will remember this key, and log in only to
          the machine that holds it.
        </Text>
      )}
      <Card inner>
        <Text variant="label" color="faint">
          Fingerprint
        </Text>
        <Text selectable variant="mono">
          {failure.fingerprint}
        </Text>
      </Card>
      <Text variant="hint" color="supporting">
        To check it, run this in the terminal of the Unraid web interface. One of its lines must hold the same
        fingerprint.
      </Text>
      <Text selectable variant="mono" color="supporting">
        {LIST_FINGERPRINTS}
      </Text>
    </Sheet>
  )
}
