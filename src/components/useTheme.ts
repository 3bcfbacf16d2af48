import { createContext, use } from 'react'
import { LIGHT, type Theme } from '@/lib/theme'

export const ThemeScope = createContext<Theme>(LIGHT)

export const useTheme = (): Theme => use(ThemeScope)
