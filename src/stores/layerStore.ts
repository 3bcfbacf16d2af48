import type { ReactNode } from 'react'
import { create } from 'zustand'

interface Layer {
  id: string
  content: ReactNode
  /** Its owner is gone, and it is sliding out. */
  leaving: boolean
}

/** What lies over the screens, lowest first. */
export const useLayerStore = create<{ layers: Layer[] }>(() => ({ layers: [] }))

const change = (update: (layers: Layer[]) => Layer[]) =>
  useLayerStore.setState(({ layers }) => ({ layers: update(layers) }))

export function showLayer(id: string, content: ReactNode): void {
  const shown = { id, content, leaving: false }
  change((layers) =>
    layers.some((layer) => layer.id === id)
      ? layers.map((layer) => (layer.id === id ? shown : layer))
      : [...layers, shown],
  )
}

export const dismissLayer = (id: string): void =>
  change((layers) => layers.map((layer) => (layer.id === id ? { ...layer, leaving: true } : layer)))

export const removeLayer = (id: string): void => change((layers) => layers.filter((layer) => layer.id !== id))
