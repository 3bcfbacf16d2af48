import { Children, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Banner from '@/components/Banner'
import Card from '@/components/Card'
import Sheet from '@/components/Sheet'
import SwitchRow from '@/components/SwitchRow'
import Text from '@/components/Text'
import { origin } from '@/lib/address'
import { counted } from '@/lib/format'
import type { ImportPlan, ServerImport } from '@/lib/importPlan'
import { SPACE } from '@/lib/theme'
import { showToast, toastFailure } from '@/stores/toastStore'
import { applyImport } from '@/stores/transfer'

interface PartProps {
  title: string
  hint: string
  children: ReactNode
}

function Part({ title, hint, children }: PartProps) {
  if (Children.toArray(children).length === 0) return null
  return (
    <View role="group" aria-label={title} style={styles.stack}>
      <Text role="heading" variant="name">
        {title}
      </Text>
      <Card inner style={styles.stack}>
        {children}
      </Card>
      <Text variant="hint" color="faint">
        {hint}
      </Text>
    </View>
  )
}

interface Props {
  plan: ImportPlan
  onClose(): void
}

/** What is new starts switched on. Whatever would replace something starts switched off. */
export default function ImportSheet({ plan, onClose }: Props) {
  const added = plan.servers.filter(({ own }) => !own)
  const differing = plan.servers.filter(({ changes }) => changes.length > 0)
  const same = plan.servers.filter(({ own, changes }) => own && changes.length === 0)
  const [chosen, setChosen] = useState(added)
  const [withSettings, setWithSettings] = useState(false)
  const [busy, setBusy] = useState(false)

  const submit = async () => {
    setBusy(true)
    const servers = plan.servers.filter((item) => chosen.includes(item))
    const result = toastFailure(await applyImport(servers, withSettings ? plan.settings : undefined))
    setBusy(false)
    if (!result.ok) return
    const parts = [servers.length > 0 && counted(servers.length, 'server'), withSettings && 'the settings']
    showToast(`Imported ${parts.filter(Boolean).join(' and ')}`)
    onClose()
  }

  const choice = (item: ServerImport) => (
    <SwitchRow
      key={item.server.id}
      label={(item.own ?? item.server).name}
      hint={item.own ? item.changes.join('\n') : origin(item.server)}
      value={chosen.includes(item)}
      onChange={(on) => setChosen(on ? [...chosen, item] : chosen.filter((other) => other !== item))}
    />
  )

  const disabled = chosen.length === 0 && !withSettings
  return (
    <Sheet title="Import" onClose={onClose} submit={{ label: 'Import', onPress: submit, busy, disabled }}>
      {added.length + differing.length + plan.settingsChanges.length === 0 && (
        <Banner tone="green" title="Nothing to import" message="This device already has all that is in the file." />
      )}
      <Part title="Add" hint="The file holds no credentials, so each new server needs its API key.">
        {added.map(choice)}
      </Part>
      <Part title="Replace" hint="These differ on this device, and stay as they are unless you switch them on.">
        {differing.map(choice)}
        {plan.settingsChanges.length > 0 && (
          <SwitchRow
            label="Settings"
            hint={plan.settingsChanges.join('\n')}
            value={withSettings}
            onChange={setWithSettings}
          />
        )}
      </Part>
      {same.length > 0 && (
        <Text color="supporting">Already here: {same.map(({ server }) => server.name).join(', ')}</Text>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.inline },
})
