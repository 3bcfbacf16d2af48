import { useRef, useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native'
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema'
import { useForm } from 'react-hook-form'
import Button from '@/components/Button'
import Divider from '@/components/Divider'
import { askToDelete } from '@/components/servers/askToDelete'
import Sheet from '@/components/Sheet'
import HostKeySheet from '@/components/ssh/HostKeySheet'
import { serverFormSchema } from '@/lib/serverForm/formSchema'
import { typedAddress, typedServer } from '@/lib/serverForm/formValues'
import { SPACE } from '@/lib/theme'
import { confirm } from '@/stores/confirmStore'
import type { ServerDraft } from '@/stores/serverDraft'
import { closeServerForm } from '@/stores/serverFormStore'
import { hostKeyPin, type HostKeyFailure } from '@/stores/sshTrust'
import type { Offer } from '@/types/serverTest'
import AddressFields from './AddressFields'
import ApiKeyField from './ApiKeyField'
import { AS_TYPED } from './formControl'
import FormField from './FormField'
import KeyNotice from './KeyNotice'
import MoreOptions from './MoreOptions'
import SshFields from './SshFields'
import TestAnswer from './TestAnswer'
import { useTestAndSave } from './useTestAndSave'

/** From this height there is room to keep Test in view, even above a keyboard. */
const TALL_WINDOW = 700

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
}

interface Props {
  draft: ServerDraft
  startAtSsh: boolean
}

export default function ServerForm({ draft, startAtSsh }: Props) {
  const { saved, stored } = draft
  const form = useForm({
    resolver: standardSchemaResolver(serverFormSchema),
    defaultValues: typedServer(saved, stored),
  })
  const { isDirty, isSubmitted } = form.formState
  const { busy, reports, start } = useTestAndSave(form, draft)
  const [hostKey, setHostKey] = useState<HostKeyFailure>()
  const isTall = useWindowDimensions().height >= TALL_WINDOW
  const scroll = useRef<ScrollView>(null)

  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) =>
    scroll.current?.scrollTo({ y: nativeEvent.layout.y - SPACE.row })

  const cancel = async () => {
    if (!(isDirty || draft.hasNewTrust) || (await confirm(DISCARD))) closeServerForm()
  }

  const take = (offer: Offer) => {
    setHostKey(offer.kind === 'hostKey' ? offer.failure : undefined)
    if (offer.kind === 'hostKey') return
    if (offer.kind === 'trust') draft.trust(offer.secrets)
    else form.setValue(offer.place, typedAddress(offer.address), AS_TYPED)
    start('test')
  }

  const testButton = (
    <Button label="Test" busy={busy === 'test'} disabled={busy === 'save'} onPress={() => start('test')} />
  )

  return (
    <>
      <Sheet
        title={saved ? 'Edit server' : 'Add server'}
        onClose={cancel}
        submit={{ label: 'Save', onPress: () => start('save'), busy: busy === 'save' }}
        footer={isTall && testButton}
        scrollRef={scroll}
      >
        {saved && !isSubmitted && <KeyNotice serverId={saved.id} hasKey={!!stored.apiKey} />}
        <FormField
          form={form}
          name="name"
          label="Name"
          placeholder="The server's own, if left empty"
          autoCapitalize="words"
        />
        <AddressFields form={form} place="home" />
        <ApiKeyField form={form} />
        <Divider />
        <SshFields form={form} onLayout={startAtSsh && !isDirty && !isSubmitted ? bringIntoView : undefined} />
        <Divider />
        <MoreOptions form={form} />
        {!isTall && testButton}
        {reports.length > 0 && (
          <TestAnswer reports={reports} named={form.getValues('away.inUse')} onOffer={take} onLayout={bringIntoView} />
        )}
        {saved && (
          <Button
            variant="bare"
            tone="red"
            label="Delete"
            disabled={busy === 'save'}
            onPress={() => askToDelete(saved)}
          />
        )}
      </Sheet>
      {hostKey && (
        <HostKeySheet
          failure={hostKey}
          onTrust={() => take({ kind: 'trust', secrets: hostKeyPin(hostKey) })}
          onClose={() => setHostKey(undefined)}
        />
      )}
    </>
  )
}
