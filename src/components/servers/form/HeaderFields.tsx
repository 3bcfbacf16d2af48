import { StyleSheet, View } from 'react-native'
import { useFieldArray } from 'react-hook-form'
import Button from '@/components/Button'
import Card from '@/components/Card'
import HintRow from '@/components/HintRow'
import Text from '@/components/Text'
import { MAX_HEADERS } from '@/lib/serverForm/formSchema'
import { SPACE } from '@/lib/theme'
import type { Form } from './formControl'
import FormField from './FormField'

interface Props {
  form: Form
}

export default function HeaderFields({ form }: Props) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'headers' })
  return (
    <>
      <View>
        <Text variant="row">Extra headers</Text>
        <HintRow hint={`Up to ${MAX_HEADERS}, for a reverse proxy over HTTPS. They are kept as secrets.`}>
          <Button
            small
            icon="plus"
            label="Add header"
            disabled={fields.length >= MAX_HEADERS}
            onPress={() => append({ name: '', value: '' })}
          />
        </HintRow>
      </View>
      {fields.map(({ id }, at) => (
        <Card key={id} inner role="group" aria-label={`Header ${at + 1}`} style={styles.header}>
          <FormField form={form} name={`headers.${at}.name`} label="Header name" />
          <FormField form={form} name={`headers.${at}.value`} label="Header value" secret />
          <Button
            small
            variant="bare"
            tone="red"
            label="Remove header"
            onPress={() => remove(at)}
            style={styles.remove}
          />
        </Card>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACE.row, paddingBottom: 0 },
  remove: { alignSelf: 'flex-end', marginTop: -SPACE.row },
})
