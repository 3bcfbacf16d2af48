import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react'
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native'
import ErrorBoundary from '@/components/ErrorBoundary'
import { SPACE, TARGET } from '@/lib/theme'

interface Props {
  ref?: Ref<ScrollView | null>
  children: ReactNode
}

/** The part of a sheet that scrolls. When the keyboard shortens it, the field being typed in stays in view. */
export default function SheetBody({ ref, children }: Props) {
  const scroll = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const inView = useRef({ top: 0, height: 0 })
  useImperativeHandle(ref, () => scroll.current!, [])

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
        const y = top + height + TARGET - inView.current.height
        if (y > inView.current.top) scroll.current?.scrollTo({ y: Math.min(y, top) })
      })
    })
    return () => listener.remove()
  }, [])

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (inView.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (inView.current.top = nativeEvent.contentOffset.y)}
    >
      <View ref={content} style={styles.content}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { padding: SPACE.form, gap: SPACE.gutter },
})
