export type ContainerState = 'running' | 'paused' | 'exited' | 'created' | 'restarting' | 'unknown'

/** All that changes as a container runs. */
export interface ContainerStatus {
  state: ContainerState
  /** Missing unless the container runs and has a health check. */
  health?: 'healthy' | 'unhealthy' | 'starting'
  exitCode?: number
  /** Time since it started or ended, in Docker's own rough words: "3 hours", "about a minute". */
  age?: string
}

export interface Container extends ContainerStatus {
  /** Docker's own id. An update changes it, and keeps the name. */
  id: string
  name: string
  image?: string
  /** Its Compose project. */
  project?: string
  /** Made by Unraid's Docker page, and so one that Unraid can update. */
  fromTemplate: boolean
}

export type ContainerCommand = 'start' | 'stop' | 'restart' | 'pause' | 'resume'

export interface ContainerStats {
  /** 100 is one whole core. */
  cpuPct?: number
  memB?: number
  memLimitB?: number
}

/** By container id. */
export type StatsTable = ReadonlyMap<string, ContainerStats>

export interface ContainerDetail {
  /** "8080 → 80/tcp" if published, else "443/tcp". */
  ports?: string[]
  network?: string
  /** Always http or https. */
  webUiUrl?: string
  shell?: string
}

/** A container's place in Start All. */
export interface StartStep {
  id: string
  /** The owner's wait after this one has started. */
  waitS?: number
  /** Why it must be left stopped. */
  barred?: string
}

export type UpdateStep =
  { stage: 'waiting' | 'downloading' | 'recreating' | 'done' } | { stage: 'failed'; message: string }
