import { useState } from 'react'
import { Linking, StyleSheet } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import Button from '@/components/Button'
import Chip from '@/components/Chip'
import Greyed from '@/components/Greyed'
import IconButton from '@/components/IconButton'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { isUp } from '@/lib/containerList'
import { hasUpdate, type UpdateTable } from '@/lib/containerUpdates'
import { SPACE } from '@/lib/theme'
import { usePendingAction } from '@/queries/actions'
import { detailQuery, useLacksExtras } from '@/queries/containers'
import { useAnswering, useServerId } from '@/queries/server'
import { useServerQuery } from '@/queries/useServerQuery'
import { toggleFavourite, useFavouritesStore } from '@/stores/favouritesStore'
import { showToast } from '@/stores/toastStore'
import type { Container } from '@/types/container'
import ContainerActions from './ContainerActions'
import ContainerFacts from './ContainerFacts'
import ContainerIcon from './ContainerIcon'
import LoadBars from './LoadBars'
import { HEALTH_LOOK, STATE_LOOK } from './stateLook'

const openInBrowser = (url: string) => Linking.openURL(url).catch(() => showToast(`No app here can open ${url}.`, true))

function Detail({ container, updates }: { container: Container; updates: UpdateTable | undefined }) {
  const { id, name, state, health } = container
  const serverId = useServerId()
  const lacksExtras = useLacksExtras()
  const isFavourite = useFavouritesStore((all) => !!all[serverId]?.includes(name))
  const detail = useServerQuery(detailQuery(container))
  const outdated = hasUpdate(container, updates)
  return (
    <Greyed>
      <Row>
        <ContainerIcon name={name} />
        <Row wrap style={styles.wide}>
          <Chip {...STATE_LOOK[state]} />
          {health && <Chip {...HEALTH_LOOK[health]} />}
        </Row>
        <IconButton
          icon="star"
          label="Favourite"
          on={isFavourite}
          filled={isFavourite}
          onPress={() => toggleFavourite(serverId, name)}
        />
      </Row>
      {isUp(container) && !lacksExtras && <LoadBars id={id} />}
      {detail.failure && <QueryState view={detail} what="its details" compact />}
      <ContainerFacts container={container} detail={detail.data} hasUpdate={outdated} />
      <ContainerActions
        container={container}
        offersUpdate={container.fromTemplate && outdated !== false && !lacksExtras}
      />
    </Greyed>
  )
}

function Doors({ container }: { container: Container }) {
  const { id, name, state } = container
  const navigation = useNavigation()
  const answering = useAnswering()
  const { data: { shell, webUiUrl } = {}, loading } = useServerQuery(detailQuery(container))
  const isReachable = answering && state === 'running'
  return (
    <Row wrap style={styles.doors}>
      {!!webUiUrl && (
        <Button
          icon="external"
          label="Open WebUI"
          role="link"
          disabled={!isReachable}
          onPress={() => openInBrowser(webUiUrl)}
          style={styles.webUi}
        />
      )}
      <Row style={styles.pair}>
        <Button
          variant="filled"
          icon="logs"
          label="Logs"
          disabled={!answering}
          onPress={() => navigation.navigate('ContainerLogs', { containerId: id, name })}
          style={styles.wide}
        />
        <Button
          variant="filled"
          icon="terminal"
          label="Console"
          disabled={!isReachable || loading}
          onPress={() => navigation.navigate('Terminal', { container: { id, name, shell } })}
          style={styles.wide}
        />
      </Row>
    </Row>
  )
}

interface Props {
  name: string
  /** Missing once it has been removed, and for a moment during an update. */
  container: Container | undefined
  updates: UpdateTable | undefined
  onClose(): void
}

export default function ContainerSheet({ name, container, updates, onClose }: Props) {
  const pending = usePendingAction('container', name)
  const [lastSeen, setLastSeen] = useState(container)
  if (container && container !== lastSeen) setLastSeen(container)
  const shown = container ?? (pending && lastSeen)
  return (
    <Sheet title={name} onClose={onClose} footer={shown && <Doors container={shown} />}>
      {shown ? (
        <Detail container={shown} updates={updates} />
      ) : (
        <Text color="supporting">This container is no longer on the server.</Text>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  wide: { flex: 1 },
  // On two lines upright, and on one in landscape.
  doors: { rowGap: SPACE.row },
  webUi: { flexGrow: 1, flexBasis: 170 },
  pair: { flexGrow: 2, flexShrink: 1, flexBasis: 340 },
})
