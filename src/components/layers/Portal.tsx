import { use, useId, useLayoutEffect, type ReactNode } from 'react'
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'
import { ServerScope } from '@/queries/server'
import { dismissLayer, showLayer } from '@/stores/layerStore'

interface Props {
  children: ReactNode
}

/** Draws its children in the LayerHost. The server and the screen go with them; no other context does. */
export default function Portal({ children }: Props) {
  const id = useId()
  const serverId = use(ServerScope)
  const navigation = use(NavigationContext)
  const route = use(NavigationRouteContext)
  useLayoutEffect(() => {
    showLayer(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ServerScope value={serverId}>{children}</ServerScope>
        </NavigationRouteContext>
      </NavigationContext>,
    )
  }, [id, serverId, navigation, route, children])
  useLayoutEffect(() => () => dismissLayer(id), [id])
  return null
}
