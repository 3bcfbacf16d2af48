import { useLayoutEffect, type ReactNode, type Ref } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useIsFocused } from '@react-navigation/native'
import { SPACE } from '@/lib/theme'
import Button from './Button'
import Divider from './Divider'
import ErrorBoundary from './ErrorBoundary'
import Portal from './layers/Portal'
import SheetPanel from './layers/SheetPanel'
import Row from './Row'
import Text from './Text'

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
          <Text role="heading" variant="sheetTitle" numberOfLines={2} style={[styles.title, submit && styles.centred]}>
            {title}
          </Text>
          <Button variant="bare" {...(submit ?? { label: 'Close', onPress: () => onClose() })} />
        </Row>
        <Divider />
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          <ErrorBoundary>{children}</ErrorBoundary>
        </ScrollView>
        {!!footer && (
          <>
            <Divider />
            <View style={styles.body}>{footer}</View>
          </>
        )}
      </SheetPanel>
    </Portal>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.form, paddingVertical: 4 },
  title: { flex: 1 },
  centred: { textAlign: 'center' },
  body: { padding: SPACE.form, gap: SPACE.gutter },
})
