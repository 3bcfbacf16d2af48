import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import { copyText } from '@/components/copyText'
import HintRow from '@/components/HintRow'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { authorizedKeyLine, makeDeviceKey } from '@/lib/deviceKey'
import { attempt } from '@/lib/failure'
import { confirm } from '@/stores/confirmStore'
import { toastFailure } from '@/stores/toastStore'

interface Props {
  /** The private key, as the `sshKey` secret holds it. Empty when there is none. */
  value: string
  onChange(privateKey: string): void
}

export default function DeviceKeyField({ value, onChange }: Props) {
  const create = async () => {
    const made = toastFailure(await attempt(makeDeviceKey))
    if (made.ok) onChange(made.value)
  }
  const remove = async () => {
    const message = 'Once you save, it is gone for good. A new key has to be added in Unraid again.'
    if (await confirm({ title: 'Remove this key?', message, confirmLabel: 'Remove', destructive: true })) onChange('')
  }
  const publicKey = value && authorizedKeyLine(value)

  return (
    <View style={styles.field}>
      <Text variant="label" color="supporting">
        SSH key
      </Text>
      {publicKey ? (
        <>
          <Card inner>
            <Text selectable variant="mono">
              {publicKey}
            </Text>
          </Card>
          <Text variant="hint" color="faint">
            In Unraid, paste this line under Users › root › SSH authorized keys. The private half stays on this device.
          </Text>
          <Row wrap>
            <Button
              small
              icon="copy"
              label="Copy public key"
              onPress={() => copyText(publicKey, 'Public key copied')}
            />
            <Button small tone="red" label="Remove key" onPress={remove} />
          </Row>
        </>
      ) : (
        <HintRow hint="Or log in with a key made on this device, and store no password.">
          <Button small icon="key" label="Create key" onPress={create} />
        </HintRow>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 4 },
})
