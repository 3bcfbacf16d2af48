export interface Share {
  name: string
  comment?: string
  /** These two are of the disks or the pool that hold the share, which other shares use too. */
  freeB?: number
  totalB?: number
  /** All of its files would survive the loss of a disk. */
  isProtected?: boolean
  encrypted?: 'all' | 'some'
  /** The disks that it is kept to, and kept off. */
  include: string[]
  exclude: string[]
}
