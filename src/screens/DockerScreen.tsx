import { useCallback } from 'react'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import ContainerList from '@/components/docker/ContainerList'
import ContainerSheet from '@/components/docker/ContainerSheet'
import { inNameOrder } from '@/lib/containerList'
import type { TabParams } from '@/navigation/routes'
import { containersQuery, updatesQuery } from '@/queries/containers'
import { useServerQuery } from '@/queries/useServerQuery'

export default function DockerScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Docker'>) {
  const view = useServerQuery(containersQuery, { select: inNameOrder })
  const { data: containers } = view
  const updates = useServerQuery(updatesQuery, { enabled: !!containers?.length }).data
  const openName = route.params?.containerName
  const open = useCallback((containerName?: string) => navigation.setParams({ containerName }), [navigation])

  return (
    <>
      <ContainerList view={view} updates={updates} onOpen={open} />
      {containers && openName !== undefined && (
        <ContainerSheet
          key={openName}
          name={openName}
          container={containers.find(({ name }) => name === openName)}
          updates={updates}
          onClose={() => open()}
        />
      )}
    </>
  )
}
