import ActionRow from '@/components/ActionRow'
import SectionCard from '@/components/SectionCard'
import Text from '@/components/Text'
import type { Activity } from '@/lib/powerRules'
import { reboot, shutDown } from '@/queries/power'
import { useHasSsh, useServer, useServerId } from '@/queries/server'
import { showToast } from '@/stores/toastStore'
import type { PowerStatus } from '@/types/power'
import { confirmInterruption } from './confirmInterruption'

interface Props {
  activity: Activity
}

function afterReboot({ encrypted, startsAtBoot }: PowerStatus): string {
  if (encrypted) return 'Afterwards the array needs its passphrase or key file to start.'
  return startsAtBoot === false
    ? 'Afterwards the array stays stopped until you start it.'
    : 'A reboot takes a few minutes.'
}

export default function MachineCard({ activity }: Props) {
  const serverId = useServerId()
  const name = useServer()?.name ?? 'the server'
  const disabled = !useHasSsh()
  const askToReboot = async () => {
    const question = { title: `Reboot ${name}?`, confirmLabel: 'Reboot', outlook: afterReboot(activity.status) }
    if ((await confirmInterruption(question, activity)) && (await reboot(serverId))?.ok) showToast(`${name} is back`)
  }
  const askToShutDown = async () => {
    const outlook = 'Belfry cannot switch it on again.'
    const agreed = await confirmInterruption(
      { title: `Shut down ${name}?`, confirmLabel: 'Shut down', outlook },
      activity,
    )
    if (agreed && (await shutDown(serverId))?.ok) showToast(`${name} is shutting down`)
  }
  return (
    <SectionCard endsInButtons icon="power" title="Power">
      <Text color="supporting">A reboot or shutdown first stops the containers, VMs and array cleanly.</Text>
      <ActionRow
        resource="power"
        id="power"
        state="on"
        actions={{
          reboot: { label: 'Reboot', tone: 'amber', disabled, onPress: askToReboot },
          shutDown: { label: 'Shut down', tone: 'red', disabled, onPress: askToShutDown },
        }}
      />
    </SectionCard>
  )
}
