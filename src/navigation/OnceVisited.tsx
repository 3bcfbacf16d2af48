import { useState, type ReactNode } from 'react'
import { useIsFocused } from '@react-navigation/native'

interface Props {
  children: ReactNode
}

/** Draws a screen from its first visit on, so that a switch of server builds only the tab in front. */
export default function OnceVisited({ children }: Props) {
  const focused = useIsFocused()
  const [visited, setVisited] = useState(focused)
  if (focused && !visited) setVisited(true)
  return visited && children
}
