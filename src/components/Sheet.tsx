import { useLayoutEffect, type ReactNode, type Ref } from 'react'
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native'
import { useIsFocused } from '@react-navigation/native'
import { SPACE } from '@/lib/theme'
import Button from './Button'
import Divider from './Divider'
import Portal from './layers/Portal'
import SheetBody from './layers/SheetBody'
import SheetPanel from './layers/SheetPanel'
import SheetTitle from './layers/SheetTitle'
import Row from './Row'

interface Props {
  title: string
  /** Close, Cancel or Android's back was pressed. The sheet stays for as long as it is rendered. */
  onClose(): void
  /** Makes it a form, headed Cancel, title and this. A tap outside a form does not close it. */
  submit?: { label: string; onPress(): void; busy?: boolean; disabled?: boolean }
  /** Stays in view under the part that scrolls. */
  footer?: ReactNode
  scrollRef?: Ref<ScrollView>
  children: ReactNode
}

/** It steps aside while another screen is in front of its own. */
export default function Sheet({ title, onClose, submit, footer, scrollRef, children }: Props) {
  useLayoutEffect(() => Keyboard.dismiss(), [])
  if (!useIsFocused()) return null
  return (
    <Portal>
      <SheetPanel role="dialog" label={title} onClose={onClose} guarded={!!submit}>
        <Row style={styles.header}>
          {submit && <Button variant="bare" tone="grey" label="Cancel" onPress={() => onClose()} />}
          <SheetTitle numberOfLines={2} style={[styles.title, submit && styles.centred]}>
            {title}
          </SheetTitle>
          <Button variant="bare" {...(submit ?? { label: 'Close', onPress: () => onClose() })} />
        </Row>
        <Divider />
        <SheetBody ref={scrollRef}>{children}</SheetBody>
        {!!footer && (
          <>
            <Divider />
            <View style={styles.footer}>{footer}</View>
          </>
        )}
      </SheetPanel>
    </Portal>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.form, paddingVertical: 4 },
  title: { flex: 1, marginVertical: SPACE.row },
  centred: { textAlign: 'center' },
  footer: { padding: SPACE.form, gap: SPACE.gutter },
})
