import { useMemo, type ReactNode } from 'react'
import { greyed } from '@/lib/theme'
import { useAnswering } from '@/queries/server'
import { ThemeScope, useTheme } from './useTheme'

interface Props {
  children: ReactNode
}

/** Greys what is inside it for as long as the server is not answering. */
export default function Greyed({ children }: Props) {
  const theme = useTheme()
  const answering = useAnswering()
  const shown = useMemo(() => (answering ? theme : greyed(theme)), [answering, theme])
  return <ThemeScope value={shown}>{children}</ThemeScope>
}
