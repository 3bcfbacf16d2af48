export interface Work {
  name: string
  licence: string
  url: string
  /** Its copyright lines. */
  credit: string
}

/** The third-party works that ship under the same words. */
export interface Notice {
  works: Work[]
  terms: string
}
