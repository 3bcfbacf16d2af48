/**
 * Together, OpenSSH's ten sessions. Lasting channels are counted apart, so that they never keep a command waiting.
 * Those being opened need room of their own: sshd frees a closed session only after the requests that came with it.
 */
export const SLOTS = { command: 4, lasting: 4, opening: 2 }

/** Lets `count` holders in at a time, in the order of their coming. Each gets the function that gives its slot back. */
export function createSlots(count: number): () => Promise<() => void> {
  const waiting: (() => void)[] = []
  let free = count
  const release = () => {
    const next = waiting.shift()
    if (next) next()
    else free++
  }
  return async () => {
    if (free > 0) free--
    else await new Promise<void>((resolve) => waiting.push(resolve))
    return release
  }
}
