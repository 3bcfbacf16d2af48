/** One shared answer, worked out when first asked for. A failed try is not remembered. */
export class Once<T> {
  /** Changes when an answer, given or still to come, is forgotten. */
  edition = 0
  private current: Promise<T> | undefined

  constructor(
    private readonly work: () => Promise<T>,
    private readonly discard?: (value: T) => void,
  ) {}

  get(): Promise<T> {
    if (this.current) return this.current
    const started = this.work()
    this.current = started
    started.catch(() => {
      if (this.current === started) this.current = undefined
    })
    return started
  }

  forget(): void {
    if (!this.current) return
    this.current.then(this.discard, () => undefined)
    this.current = undefined
    this.edition++
  }
}
