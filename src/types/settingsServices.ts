export type SettingsServices = object
