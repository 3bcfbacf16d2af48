let drawn = Promise.resolve()

/** Work that the first screen does not need waits for this. */
export const afterFirstScreen = (): Promise<void> => drawn

/** Holds that work back until the function that this gives is called, and the frame then under way has ended. */
export function expectFirstScreen(): () => void {
  let release = () => {}
  drawn = new Promise((resolve) => (release = resolve))
  return () => requestAnimationFrame(() => setTimeout(release))
}
