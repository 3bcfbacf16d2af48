import { StyleSheet, View, type ViewProps } from 'react-native'
import { useController } from 'react-hook-form'
import Row from '@/components/Row'
import SectionHeading from '@/components/SectionHeading'
import DeviceKeyField from '@/components/ssh/DeviceKeyField'
import Text from '@/components/Text'
import { DEFAULT_SSH_PORT } from '@/lib/address'
import { SPACE } from '@/lib/theme'
import type { Form } from './formControl'
import FormField from './FormField'

interface Props extends Pick<ViewProps, 'onLayout'> {
  form: Form
}

export default function SshFields({ form, onLayout }: Props) {
  const { value, onChange } = useController({ control: form.control, name: 'ssh.key' }).field
  return (
    <View onLayout={onLayout} style={styles.group}>
      <View style={styles.heading}>
        <SectionHeading icon="terminal" title="SSH (optional)" />
        <Text variant="hint" color="faint">
          For the terminal, consoles, VNC, sensors and disk control.
        </Text>
      </View>
      <Row style={styles.pair}>
        <FormField form={form} name="ssh.user" label="SSH user" placeholder="Usually root" style={styles.user} />
        <FormField
          form={form}
          name="ssh.port"
          label="SSH port"
          placeholder={`${DEFAULT_SSH_PORT}`}
          inputMode="numeric"
          style={styles.port}
        />
      </Row>
      <FormField form={form} name="ssh.password" label="SSH password" secret />
      <DeviceKeyField value={value} onChange={onChange} />
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: SPACE.gutter },
  heading: { gap: 2 },
  pair: { alignItems: 'flex-start' },
  user: { flex: 2 },
  port: { flex: 1 },
})
