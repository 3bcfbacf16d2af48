import type { Resource } from '../../resource'

export type SyslogState = object

export const syslog: Resource<SyslogState> = {
  create: () => ({}),
}
