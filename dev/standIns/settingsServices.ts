import type { SettingsServices } from '@/types/settingsServices'

export const settingsServices: SettingsServices = {}
