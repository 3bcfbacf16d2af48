import { ScrollView } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import LinkCard from '@/components/LinkCard'
import { usePagePadding } from '@/components/usePagePadding'
import type { ScreenProps } from '@/navigation/routes'
import { openServerForm } from '@/stores/serverFormStore'
import { useServersStore } from '@/stores/serversStore'
import { selectServer } from '@/stores/sessionStore'

export default function ServersScreen({ navigation }: ScreenProps<'Servers'>) {
  const servers = useServersStore((state) => state.servers)
  const open = (id: string) => {
    void selectServer(id)
    navigation.navigate('Tabs')
  }
  return (
    <ScrollView contentContainerStyle={usePagePadding()}>
      <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
      {servers.map(({ id, name, host }) => (
        <LinkCard key={id} icon="server" title={name} hint={host} onPress={() => open(id)} />
      ))}
      {servers.length === 0 && <EmptyState icon="server" title="No servers yet" />}
      <Button variant="filled" label="Add" onPress={() => openServerForm()} />
    </ScrollView>
  )
}
