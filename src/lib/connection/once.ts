/** One shared answer, worked out when first asked for. A failed try is not remembered. */
export class Once<T> {
  private current: Promise<T> | undefined

  constructor(
    private readonly work: () => Promise<T>,
    private readonly discard?: (value: T) => void,
  ) {}

  get(): Promise<T> {
    if (this.current) return this.current
    const started = this.work()
    this.current = started
    started.catch(() => this.holds(started) && this.forget())
    return started
  }

  /** False once the answer has been forgotten. */
  holds(answer: Promise<T>): boolean {
    return this.current === answer
  }

  forget(): void {
    this.current?.then(this.discard, () => undefined)
    this.current = undefined
  }
}
