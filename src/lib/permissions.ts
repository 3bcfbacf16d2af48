import type { Features } from './features'

export const KEYS_PAGE = 'Settings › Management Access › API Keys'

/** The least that a key needs for all of Belfry, as Unraid's key editor names it. */
export function neededPermissions({ fullPermissions }: Pick<Features, 'fullPermissions'>) {
  const lately = (resource: string) => (fullPermissions ? [resource] : [])
  return {
    READ_ANY: ['ARRAY', ...lately('CONFIG'), ...'DISK DOCKER INFO LOGS ME NOTIFICATIONS SHARE VARS VMS'.split(' ')],
    UPDATE_ANY: ['ARRAY', 'DOCKER', ...lately('NOTIFICATIONS'), 'VMS'],
    DELETE_ANY: lately('NOTIFICATIONS'),
  }
}
