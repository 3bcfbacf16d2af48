import { createContext, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayerStore } from '@/stores/layerStore'

export const LayerScope = createContext({ id: '', leaving: false, onTop: false })

interface Props {
  children: ReactNode
}

/**
 * Stacks sheets over its children in the app's own window. Native modals would not do: iOS presents only one at a
 * time, and each would cover the toast and the app lock.
 */
export default function LayerHost({ children }: Props) {
  const layers = useLayerStore((state) => state.layers)
  const topId = layers.findLast((layer) => !layer.leaving)?.id
  return (
    <>
      <View collapsable={false} aria-hidden={!!topId} style={styles.screens}>
        {children}
      </View>
      {layers.map(({ id, content, leaving }) => (
        <LayerScope key={id} value={{ id, leaving, onTop: id === topId }}>
          {content}
        </LayerScope>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
})
