export interface SystemInfo {
  /** On the phone's clock, which may differ from the server's. */
  bootedAt?: number
  osVersion?: string
  processor?: string
  cores?: number
  threads?: number
}

export interface UpsStatus {
  status: 'online' | 'onBattery' | 'lowBattery' | 'noContact' | 'unknown'
  model?: string
  chargePct?: number
  runtimeMin?: number
  loadPct?: number
  loadW?: number
  replaceBattery?: boolean
}

export interface BoardSensors {
  boardTemps: { label: string; c: number }[]
  fans: { label: string; rpm: number }[]
}
