import { useCallback } from 'react'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import ContainerList from '@/components/docker/ContainerList'
import ContainerSheet from '@/components/docker/ContainerSheet'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import ScreenScroll from '@/components/ScreenScroll'
import type { TabParams } from '@/navigation/routes'
import { containersQuery, updatesQuery } from '@/queries/containers'
import { useServerQuery } from '@/queries/useServerQuery'

const NONE = { title: 'No containers', hint: 'Add one on the Apps or Docker page in Unraid, and it will show here.' }
const OFF = { title: 'Docker is off', hint: 'Start the array, and enable Docker in Unraid under Settings → Docker.' }

export default function DockerScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Docker'>) {
  const view = useServerQuery(containersQuery)
  const { data: containers } = view
  const updates = useServerQuery(updatesQuery, { enabled: !!containers?.length }).data
  const openName = route.params?.containerName
  const open = useCallback((containerName?: string) => navigation.setParams({ containerName }), [navigation])

  if (!containers?.length) {
    return (
      <ScreenScroll>
        <QueryState view={view} what="containers">
          {(none) => <EmptyState icon="container" {...(none ? NONE : OFF)} />}
        </QueryState>
      </ScreenScroll>
    )
  }
  return (
    <>
      <ContainerList
        containers={containers}
        updates={updates}
        notice={view.failure && <QueryState view={view} what="containers" />}
        onOpen={open}
      />
      {openName !== undefined && (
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
