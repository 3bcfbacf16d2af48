import { use, useId, useLayoutEffect, type ReactNode } from 'react'
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'
import { ThemeScope, useTheme } from '@/components/useTheme'
import { DARK, LIGHT } from '@/lib/theme'
import { ServerScope } from '@/queries/server'
import { dismissLayer, showLayer } from '@/stores/layerStore'

interface Props {
  children: ReactNode
}

/** Draws its children in the LayerHost. Only the server, the screen and light or dark go with them. */
export default function Portal({ children }: Props) {
  const id = useId()
  const serverId = use(ServerScope)
  const navigation = use(NavigationContext)
  const route = use(NavigationRouteContext)
  const { scheme } = useTheme()
  useLayoutEffect(() => {
    showLayer(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ServerScope value={serverId}>
            <ThemeScope value={scheme === 'dark' ? DARK : LIGHT}>{children}</ThemeScope>
          </ServerScope>
        </NavigationRouteContext>
      </NavigationContext>,
    )
  }, [id, serverId, navigation, route, scheme, children])
  useLayoutEffect(() => () => dismissLayer(id), [id])
  return null
}
