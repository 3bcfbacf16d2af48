import { useState } from 'react'
import Field from '@/components/Field'
import Sheet from '@/components/Sheet'
import SwitchRow from '@/components/SwitchRow'
import type { VncState } from '@/types/vnc'

function complaint(wrong: 'typed' | 'saved', password: string): string {
  if (wrong === 'saved') return 'The saved password no longer works.'
  return `Wrong password. ${password === password.trim() ? 'Try again.' : 'It starts or ends with a space.'}`
}

interface Props {
  asked: VncState & { step: 'askPassword' }
  onSubmit(password: string, save: boolean): void
  onCancel(): void
}

export default function PasswordSheet({ asked, onSubmit, onCancel }: Props) {
  const [password, setPassword] = useState('')
  const [save, setSave] = useState(asked.wrong === 'saved')
  const [tried, setTried] = useState('')
  function submit() {
    setTried(password)
    if (password) onSubmit(password, save)
  }
  return (
    <Sheet
      title="VNC password"
      onClose={onCancel}
      submit={{ label: 'Connect', onPress: submit, disabled: !password, busy: asked.checking }}
    >
      <Field
        secret
        autoFocus
        label="Password"
        hint="The VM Console Password set in Unraid, not the guest's own login."
        error={asked.wrong && password === tried ? complaint(asked.wrong, password) : undefined}
        value={password}
        onChangeText={(text) => setPassword(text.replace(/[\r\n]/g, ''))}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <SwitchRow label="Save password" hint="Kept in this device's secure store." value={save} onChange={setSave} />
    </Sheet>
  )
}
