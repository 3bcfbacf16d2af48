import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import HintRow from '@/components/HintRow'
import Text from '@/components/Text'
import { KEYS_PAGE, neededPermissions } from '@/lib/permissions'
import { SPACE } from '@/lib/theme'
import type { Form } from './formControl'
import FormField from './FormField'

const { READ_ANY, UPDATE_ANY, DELETE_ANY } = neededPermissions({ fullPermissions: true })
const BY_VERB = { Read: READ_ANY, Update: UPDATE_ANY, Delete: DELETE_ANY }

interface Props {
  form: Form
}

export default function ApiKeyField({ form }: Props) {
  const [listed, setListed] = useState(false)
  return (
    <View style={styles.field}>
      <FormField form={form} name="apiKey" label="API key" secret />
      <HintRow hint={`Make one in Unraid under ${KEYS_PAGE}, with the role Admin, or Viewer to only watch.`}>
        <Button small label="Permissions" aria-expanded={listed} onPress={() => setListed(!listed)} />
      </HintRow>
      {listed && (
        <Card inner style={styles.list}>
          <Text color="supporting">A key with no role needs these permissions.</Text>
          {Object.entries(BY_VERB).map(([verb, resources]) => (
            <Text key={verb} variant="hint" color="supporting">
              <Text variant="label">{verb}</Text> · {resources.join(', ')}
            </Text>
          ))}
        </Card>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  list: { gap: SPACE.inline },
})
