import type { Resource } from '../../resource'

export type NotificationsState = object

export const notifications: Resource<NotificationsState> = {
  create: () => ({}),
}
