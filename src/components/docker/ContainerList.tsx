import { useCallback, useMemo, useState } from 'react'
import { View } from 'react-native'
import type { ListRenderItem } from '@shopify/flash-list'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import ScreenList from '@/components/ScreenList'
import { arrangeContainers, isUp, type ListChoices, type ListItem } from '@/lib/containerList'
import { hasUpdate, type UpdateTable } from '@/lib/containerUpdates'
import { useRanking, useStatsFeed } from '@/queries/containerStats'
import { useServerId } from '@/queries/server'
import type { QueryView } from '@/queries/useServerQuery'
import { useFavouritesStore } from '@/stores/favouritesStore'
import type { Container } from '@/types/container'
import ContainerRow from './ContainerRow'
import GroupRow from './GroupRow'
import ListHead from './ListHead'

const EVERYTHING: ListChoices = { search: '', filter: 'all', sort: 'name' }
const NO_CONTAINERS: Container[] = []
const NONE = { title: 'No containers', hint: 'Add one on the Apps or Docker page in Unraid, and it will show here.' }
const OFF = { title: 'Docker is off', hint: 'Start the array, and enable Docker in Unraid under Settings › Docker.' }
const NO_MATCH = { icon: 'search', title: 'No containers match' } as const
const NO_UPDATES = { icon: 'update', title: 'No updates are waiting' } as const
const USUAL_ROW_HEIGHT = 110

/**
 * FlashList takes no hint of a row's height: it guesses 200 until it has measured one, and so would need two layouts
 * to fill the screen. It measures this blank while the list loads.
 */
const BLANK = { name: '', style: { height: USUAL_ROW_HEIGHT } }
const ONE_BLANK = [BLANK]
type Line = ListItem | typeof BLANK

const keyOf = (item: Line) => ('group' in item ? `${item.group}/${item.title}` : item.name)
const typeOf = (item: Line) => ('group' in item ? 'heading' : 'container')

interface Props {
  view: QueryView<Container[] | null>
  updates: UpdateTable | undefined
  onOpen(name: string): void
}

export default function ContainerList({ view, updates, onOpen }: Props) {
  const containers = view.data ?? NO_CONTAINERS
  const serverId = useServerId()
  const [choices, setChoices] = useState(EVERYTHING)
  const byLoad = choices.sort !== 'name'
  const favourites = useFavouritesStore((all) => all[serverId])
  const ranking = useRanking(byLoad)
  // A long list's first stats are hundreds of frames, which must not hold up its rows.
  const [loaded, setLoaded] = useState(false)
  useStatsFeed(loaded && containers.some(isUp))

  const items = useMemo(
    () => arrangeContainers(containers, choices, { favourites, updates, ranking }),
    [containers, choices, favourites, updates, ranking],
  )
  const outdated = useMemo(() => containers.filter((container) => hasUpdate(container, updates)), [containers, updates])
  const renderItem = useCallback<ListRenderItem<Line>>(
    ({ item, index }) =>
      'group' in item ? (
        <GroupRow {...item} />
      ) : 'style' in item ? (
        <View style={item.style} />
      ) : (
        <ContainerRow
          container={item}
          hasUpdate={!!hasUpdate(item, updates)}
          rank={byLoad ? index : undefined}
          onOpen={onOpen}
        />
      ),
    [updates, byLoad, onOpen],
  )

  // The controls are drawn while the list loads, so that its arrival has only rows to draw.
  const header = (containers.length > 0 || view.loading) && (
    <ListHead view={view} containers={containers} outdated={outdated} choices={choices} onChange={setChoices} />
  )
  const drawEmpty = () =>
    containers.length > 0 ? (
      <EmptyState {...(choices.filter === 'updates' && outdated.length === 0 ? NO_UPDATES : NO_MATCH)}>
        <Button label="Show all" onPress={() => setChoices({ ...EVERYTHING, sort: choices.sort })} />
      </EmptyState>
    ) : (
      <QueryState view={view} what="containers">
        {(none) => <EmptyState icon="container" {...(none ? NONE : OFF)} />}
      </QueryState>
    )
  return (
    <ScreenList
      data={view.loading ? ONE_BLANK : items}
      loading={view.loading}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      drawDistance={2 * USUAL_ROW_HEIGHT}
      onLoad={() => setLoaded(true)}
      ListHeaderComponent={header || null}
      ListEmptyComponent={items.length === 0 ? drawEmpty() : null}
    />
  )
}
