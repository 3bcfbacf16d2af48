import { useState } from 'react'
import Banner from '@/components/Banner'
import DetailRow from '@/components/DetailRow'
import Field from '@/components/Field'
import Sheet from '@/components/Sheet'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import Text from '@/components/Text'
import { hostAndPort } from '@/lib/address'
import { isPort, PORT_PROBLEM, tidy } from '@/lib/serverForm/hostInput'
import type { VncState } from '@/types/vnc'

interface Props {
  asked: VncState & { step: 'askDirect' }
  onAgree(port: number): void
  onCancel(): void
}

export default function DirectSheet({ asked: { why, host, port, portKnown }, onAgree, onCancel }: Props) {
  const [text, setText] = useState(port ? String(port) : '')
  const [tried, setTried] = useState(false)
  // Unraid's VM page writes it as "VNC:5900".
  const typed = tidy(text).replace(/^(vnc)?\s*:\s*/i, '')
  const submit = () => (isPort(typed) ? onAgree(Number(typed)) : setTried(true))
  return (
    <Sheet title="Connect directly?" onClose={onCancel} submit={{ label: 'Connect', onPress: submit }}>
      <Text color="supporting">{why}</Text>
      <Banner
        tone="amber"
        title="A direct connection is not encrypted"
        message="Anyone on the way can see the screen and all that you type. Use it only on a network or VPN that you trust."
      />
      {port && portKnown ? (
        <DetailRow last mono label="Address" value={hostAndPort({ host, port })} />
      ) : (
        <Field
          label="VNC port"
          hint={`On ${host}. Unraid's VMs page shows it under Graphics, such as VNC:5900. It can change at each start.`}
          error={tried && !isPort(typed) ? PORT_PROBLEM : undefined}
          keyboardType="number-pad"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      )}
      <NeedsSsh what="An encrypted connection" />
    </Sheet>
  )
}
