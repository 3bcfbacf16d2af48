import { createHash } from 'node:crypto'

export interface Random {
  /** From 0 up to, but not including, 1. */
  next(): number
  /** Both ends included. */
  int(least: number, most: number): number
  pick<T>(items: readonly T[]): T
  /** Up to 64 digits. */
  hex(digits: number): string
}

/** The same seed always gives the same sequence. */
export function createRandom(seed: string): Random {
  let drawn = 0
  const hex = (digits: number) => createHash('sha256').update(`${seed}/${drawn++}`).digest('hex').slice(0, digits)
  const next = () => parseInt(hex(8), 16) / 2 ** 32
  const int = (least: number, most: number) => least + Math.floor(next() * (most - least + 1))
  return { next, int, hex, pick: (items) => items[int(0, items.length - 1)]! }
}
