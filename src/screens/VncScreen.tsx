import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Banner from '@/components/Banner'
import IconButton from '@/components/IconButton'
import { keepFocus } from '@/components/session/keepFocus'
import SessionFrame from '@/components/session/SessionFrame'
import { useEmbeddedPage } from '@/components/useEmbeddedPage'
import DirectSheet from '@/components/vnc/DirectSheet'
import GesturesSheet from '@/components/vnc/GesturesSheet'
import PasswordSheet from '@/components/vnc/PasswordSheet'
import SoftKeyboard from '@/components/vnc/SoftKeyboard'
import TouchLayer from '@/components/vnc/TouchLayer'
import VncFrame from '@/components/vnc/VncFrame'
import VncKeys from '@/components/vnc/VncKeys'
import VncNotice from '@/components/vnc/VncNotice'
import type { ScreenProps } from '@/navigation/routes'
import { useConnection } from '@/queries/server'
import { useVnc } from '@/queries/vnc'
import type { FromVncPage, ToVncPage } from '@/types/vnc'

const loadPage = () => import('@/generated/vnc.json')

export default function VncScreen({ route, navigation }: ScreenProps<'Vnc'>) {
  const { vmId, name } = route.params
  const { view, send } = useEmbeddedPage<ToVncPage, FromVncPage>({
    load: loadPage,
    label: `Screen of ${name}`,
    onMessage: (message): void => hear(message),
  })
  const { state, keys, session, keyboard, touchpad, hear } = useVnc(vmId, send)
  const { width, height } = useWindowDimensions()
  const isDown = useConnection(({ status }) => status === 'offline')
  const [typing, setTyping] = useState(false)
  const [helping, setHelping] = useState(false)
  const live = state.step === 'connected'
  if (typing && !live) setTyping(false)

  const landscape = width > height
  const close = () => navigation.goBack()
  const actions = (
    <>
      <IconButton icon="help" label="Gestures" onPress={() => setHelping(true)} />
      <IconButton
        icon="keyboard"
        label="Keyboard"
        on={typing}
        disabled={!live}
        // Taking the focus would put the keyboard away, and the press would then bring it back.
        onPointerDown={keepFocus}
        onPress={() => setTyping(!typing)}
      />
    </>
  )
  return (
    <VncFrame title={name} landscape={landscape} actions={actions} onClose={close}>
      <SessionFrame keys={<VncKeys keyboard={keyboard} {...keys} disabled={!live} oneRow={landscape} />}>
        {live && isDown && <Banner tone="amber" message="The server is not answering, so this picture may be old." />}
        <View style={styles.screen}>
          <View style={styles.page}>{view}</View>
          <TouchLayer touchpad={touchpad} />
          {typing && <SoftKeyboard keyboard={keyboard} onHide={() => setTyping(false)} />}
          {!live && <VncNotice state={state} onRetry={() => session?.connect()} onClose={close} />}
        </View>
      </SessionFrame>
      {state.step === 'askPassword' && (
        <PasswordSheet asked={state} onSubmit={(...typed) => session?.tryPassword(...typed)} onCancel={close} />
      )}
      {state.step === 'askDirect' && (
        <DirectSheet asked={state} onAgree={(port) => session?.allowDirect(port)} onCancel={close} />
      )}
      {helping && <GesturesSheet onClose={() => setHelping(false)} />}
    </VncFrame>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  page: { flex: 1, pointerEvents: 'none' },
})
