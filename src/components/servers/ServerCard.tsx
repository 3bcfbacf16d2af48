import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import { services } from '@/lib/services'
import { SPACE } from '@/lib/theme'
import { ServerScope } from '@/queries/server'
import { useActiveServerStore } from '@/stores/sessionStore'
import type { SavedServer } from '@/types/server'
import type { ServerChoice } from './serverChoices'
import ServerMenu from './ServerMenu'
import ServerSummary from './ServerSummary'

const NEVER_SCROLLS = { touchAction: 'none' }

interface Props {
  server: SavedServer
  choices: ServerChoice[]
  lifted: boolean
  onOpen(): void
  /** Without it there is no handle. */
  onDrag?(): void
}

export default function ServerCard({ server, choices, lifted, onOpen, onDrag }: Props) {
  const active = useActiveServerStore((state) => state.serverId === server.id)
  const [menuOpen, setMenuOpen] = useState(false)
  const openMenu = () => {
    services().haptic('tap')
    setMenuOpen(true)
  }
  return (
    <ServerScope value={server.id}>
      <Card
        role="group"
        aria-label={server.name}
        outline={active || lifted ? 'blue' : undefined}
        style={[styles.card, lifted && styles.lifted]}
      >
        <ServerSummary
          server={server}
          active={active}
          onPress={onOpen}
          onLongPress={openMenu}
          // Lifting the finger must not press what has risen under it.
          onTouchEnd={(event) => menuOpen && event.preventDefault()}
          accessibilityActions={choices.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            choices.find(({ label }) => label === nativeEvent.actionName)?.run()
          }
        />
        {onDrag && (
          <IconButton
            icon="grip"
            label="Reorder"
            color="faint"
            onPressIn={onDrag}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={openMenu}
            onAccessibilityTap={openMenu}
            style={styles.handle}
          />
        )}
      </Card>
      {menuOpen && <ServerMenu name={server.name} choices={choices} onClose={() => setMenuOpen(false)} />}
    </ServerScope>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, marginBottom: SPACE.row },
  lifted: { transform: [{ scale: 1.02 }] },
  handle: { marginLeft: -SPACE.row, ...NEVER_SCROLLS },
})
