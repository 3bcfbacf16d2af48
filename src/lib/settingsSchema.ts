import * as z from '@/lib/zod'
import type { Settings } from '@/types/settings'
import { TERMINAL_FONT_SIZE } from './terminalFont'

export const POLL_SECONDS = { least: 2, most: 30 }

const between = ({ least, most }: typeof POLL_SECONDS) => z.int().check(z.gte(least), z.lte(most))

export const settingsSchema = z.object({
  syncEnabled: z.boolean(),
  tempUnit: z.enum(['C', 'F']),
  pollSeconds: between(POLL_SECONDS),
  theme: z.enum(['light', 'dark', 'system']),
  appLock: z.boolean(),
  terminalFontSize: between(TERMINAL_FONT_SIZE),
}) satisfies z.ZodMiniType<Settings>

export const DEFAULT_SETTINGS: Settings = {
  syncEnabled: false,
  tempUnit: 'C',
  pollSeconds: 5,
  theme: 'system',
  appLock: false,
  terminalFontSize: 13,
}

export const THEME_NAMES: Record<Settings['theme'], string> = { light: 'Light', dark: 'Dark', system: 'System' }
