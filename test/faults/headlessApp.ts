import { createElement } from 'react'
import { create } from 'react-test-renderer'
import { containersQuery } from '@/queries/containers'
import { useStatsFeed } from '@/queries/containerStats'
import { notificationCountsQuery, useLiveNotifications } from '@/queries/notifications/counts'
import { parityQuery } from '@/queries/parity'
import { ServerScope } from '@/queries/server'
import { storageQuery } from '@/queries/storage'
import { useServerQuery } from '@/queries/useServerQuery'
import { vmsQuery } from '@/queries/vms'
import { useActiveServerStore } from '@/stores/sessionStore'

export const SCREENS = {
  containers: containersQuery,
  vms: vmsQuery,
  storage: storageQuery,
  parity: parityQuery,
  notifications: notificationCountsQuery,
}

/** The hooks that the screens use, with nothing drawn. `shown` is what a screen would show now. */
export function mountHeadlessApp() {
  const app = { shown: undefined }

  function Screen({ serverId, name }) {
    useLiveNotifications()
    useStatsFeed(name === 'containers')
    const shown = { serverId, name, ...useServerQuery(SCREENS[name]) }
    return createElement('screen', { ref: () => void Object.assign(app, { shown }) })
  }

  function Root({ name }) {
    const serverId = useActiveServerStore((state) => state.serverId)
    const screen = createElement(Screen, { serverId, name, key: name })
    return createElement(ServerScope, { value: serverId, key: serverId }, screen)
  }

  const tree = create(createElement(Root, { name: 'containers' }))
  return Object.assign(app, { show: (name) => tree.update(createElement(Root, { name })), unmount: tree.unmount })
}
