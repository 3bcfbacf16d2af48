import { attempt } from '@/lib/failure'
import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/settingsSchema'
import { readRecord, type RecordFormat } from '@/lib/storage/record'
import type { Settings } from '@/types/settings'
import { createSavedStore } from './savedStore'

const NAME = 'settings'
const FORMAT: RecordFormat<Settings> = { label: 'the settings', schema: settingsSchema }

export const useSettingsStore = createSavedStore(NAME, FORMAT, DEFAULT_SETTINGS)

export const canReadSettings = async (): Promise<boolean> => (await attempt(() => readRecord(NAME, FORMAT))).ok
