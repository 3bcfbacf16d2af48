import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useFormState, useWatch } from 'react-hook-form'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { SPACE } from '@/lib/theme'
import AddressFields from './AddressFields'
import type { Form } from './formControl'
import FormSwitch from './FormSwitch'
import HeaderFields from './HeaderFields'

interface Props {
  form: Form
}

/** Folded away, unless something in it is in use or needs mending. */
export default function MoreOptions({ form }: Props) {
  const { control, getValues } = form
  const hasAway = useWatch({ control, name: 'away.inUse' })
  const { errors } = useFormState({ control })
  const [unfolded, setUnfolded] = useState(
    () => hasAway || getValues('headers').length > 0 || !getValues('syncEnabled'),
  )
  if (!unfolded && (errors.away || errors.headers)) setUnfolded(true)

  return (
    <>
      <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={styles.fold}>
        <Icon name="globe" color="blue" />
        <Text variant="title" style={styles.title}>
          Remote access and sync
        </Text>
        <Icon name={unfolded ? 'chevronUp' : 'chevronDown'} color="blue" />
      </Touchable>
      {unfolded && (
        <View style={styles.options}>
          <FormSwitch
            form={form}
            name="away.inUse"
            label="Second address"
            hint="For away from home: Tailscale, WireGuard or a proxy. Belfry uses whichever answers."
          />
          {hasAway && <AddressFields form={form} place="away" />}
          <HeaderFields form={form} />
          <FormSwitch
            form={form}
            name="syncEnabled"
            label="Include in sync"
            hint="While sync is on, your other devices get its name and address, never its credentials."
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  fold: { flexDirection: 'row', alignItems: 'center', gap: SPACE.row, marginVertical: -SPACE.row },
  title: { flex: 1 },
  options: { gap: SPACE.gutter },
})
