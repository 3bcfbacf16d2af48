import { useState } from 'react'
import Button from '@/components/Button'
import Field from '@/components/Field'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { passphraseProblem } from '@/lib/powerRules'
import { useAnswering } from '@/queries/server'

interface Props {
  /** What else the owner should know before the array starts. */
  notice?: string
  /** The server may hold a key file. Only SSH could tell. */
  mayHaveKeyFile: boolean
  onStart(passphrase?: string): void
  onClose(): void
}

export default function PassphraseSheet({ notice, mayHaveKeyFile, onStart, onClose }: Props) {
  const disabled = !useAnswering()
  const [typed, setTyped] = useState('')
  const [tried, setTried] = useState(false)
  // Spaces may be part of it. A line break can only have come along with a paste.
  const passphrase = typed.replace(/^[\r\n]+|[\r\n]+$/g, '')
  const problem = passphraseProblem(passphrase)
  const submit = () => (problem || disabled ? setTried(true) : onStart(passphrase))
  return (
    <Sheet title="Unlock the array" onClose={onClose} submit={{ label: 'Start', onPress: submit, disabled }}>
      <Field
        label="Passphrase"
        hint="Sent once to your server. Belfry does not keep it."
        error={tried ? problem : undefined}
        secret
        autoFocus
        importantForAutofill="no"
        returnKeyType="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      {!!notice && <Text color="supporting">{notice}</Text>}
      {mayHaveKeyFile && (
        <Button label="Use the server's key file instead" disabled={disabled} onPress={() => onStart()} />
      )}
    </Sheet>
  )
}
