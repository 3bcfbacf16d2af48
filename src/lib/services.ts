import type { Services } from '@/types/services'

let provided: Services | undefined

export function provideServices(next: Services): void {
  provided = next
}

/** The services that the entry point handed in. */
export function services(): Services {
  if (!provided) throw new Error('The entry point has not handed in any services.')
  return provided
}
