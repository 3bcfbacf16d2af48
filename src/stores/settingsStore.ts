import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/settingsSchema'
import type { Settings } from '@/types/settings'
import { createSavedStore } from './savedStore'

export const useSettingsStore = createSavedStore<Settings>(
  'settings',
  { label: 'the settings', schema: settingsSchema },
  DEFAULT_SETTINGS,
  // Settings that cannot be read may have had the lock on.
  { ...DEFAULT_SETTINGS, appLock: true },
)
