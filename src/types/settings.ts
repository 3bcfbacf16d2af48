export type TempUnit = 'C' | 'F'

export interface Settings {
  syncEnabled: boolean
  tempUnit: TempUnit
  /** 2 to 30. */
  pollSeconds: number
  theme: 'light' | 'dark' | 'system'
  appLock: boolean
  terminalFontSize: number
}
