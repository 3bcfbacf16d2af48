import Button from './Button'
import EmptyState from './EmptyState'

interface Props {
  title: string
  message: string
  onRetry(): void
}

export default function ErrorState({ title, message, onRetry }: Props) {
  return (
    <EmptyState icon="error" title={title} hint={message}>
      <Button label="Retry" onPress={() => onRetry()} />
    </EmptyState>
  )
}
