import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { validActions, type ActionName, type Resource } from '@/lib/actionRules'
import type { Tone } from '@/lib/theme'
import { usePendingAction } from '@/queries/actions'
import { useAnswering } from '@/queries/server'
import Button from './Button'
import LoadingState from './LoadingState'
import Row from './Row'

export interface RowAction {
  label: string
  tone: Tone
  onPress(): void
  disabled?: boolean
  /** Stays beside the spinner of another, long-running action. */
  interrupts?: boolean
}

interface Props<R extends Resource> {
  resource: R
  id: string
  state: string
  /** Ends each button's spoken name: "Stop plex". */
  subject?: string
  /** Of these, it shows those that the state allows. */
  actions: Partial<Record<ActionName<R>, RowAction | false>>
  /** In a list, buttons end the line, where a thumb reaches them. */
  atEnd?: boolean
  /** More buttons, which stay while an action is pending. */
  children?: ReactNode
}

export default function ActionRow<R extends Resource>({
  resource,
  id,
  state,
  subject,
  actions,
  atEnd,
  children,
}: Props<R>) {
  const pending = usePendingAction(resource, id)
  const answering = useAnswering()
  return (
    <Row wrap style={atEnd && styles.atEnd}>
      {pending && <LoadingState compact label={pending.label} />}
      {validActions(resource, state).map((name) => {
        const action: RowAction | false | undefined = actions[name]
        if (!action || (pending && !(action.interrupts && pending.following && pending.action !== name))) return null
        const { label, tone, disabled, onPress } = action
        return (
          <Button
            key={name}
            small
            label={label}
            aria-label={subject ? `${label} ${subject}` : label}
            tone={tone}
            disabled={disabled || !answering}
            onPress={() => onPress()}
          />
        )
      })}
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  atEnd: { justifyContent: 'flex-end' },
})
