import { useEffect } from 'react'
import { Keyboard, ScrollView, StyleSheet } from 'react-native'
import Button from '@/components/Button'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { SPACE } from '@/lib/theme'
import { useConfirmStore } from '@/stores/confirmStore'
import Portal from './Portal'
import SheetPanel from './SheetPanel'
import SheetTitle from './SheetTitle'

export default function ConfirmHost() {
  const asked = useConfirmStore((state) => state.asked)
  useEffect(() => asked && Keyboard.dismiss(), [asked])
  if (!asked) return null
  const { title, message, confirmLabel = 'Confirm', cancelLabel = 'Cancel', destructive, answer } = asked
  return (
    <Portal>
      <SheetPanel role="alertdialog" label={title} onClose={() => answer(false)}>
        <ScrollView contentContainerStyle={styles.body}>
          <SheetTitle>{title}</SheetTitle>
          {!!message && <Text color="supporting">{message}</Text>}
          <Row wrap style={styles.answers}>
            <Button tone="grey" label={cancelLabel} onPress={() => answer(false)} style={styles.answer} />
            <Button
              variant="filled"
              tone={destructive ? 'red' : 'blue'}
              label={confirmLabel}
              onPress={() => answer(true)}
              style={styles.answer}
            />
          </Row>
        </ScrollView>
      </SheetPanel>
    </Portal>
  )
}

const styles = StyleSheet.create({
  body: { padding: SPACE.form, paddingTop: 20, gap: SPACE.row },
  answers: { marginTop: SPACE.gutter, rowGap: SPACE.row },
  answer: { flexGrow: 1, minWidth: '45%' },
})
