import Button from '@/components/Button'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'

interface Props {
  message: string
  onEdit(): void
  onRetry(): void
  onClose(): void
}

export default function LoginRefusedSheet({ message, onEdit, onRetry, onClose }: Props) {
  return (
    <Sheet title="SSH login refused" onClose={onClose}>
      <Text>{message}</Text>
      <Text color="supporting">Belfry does not try again by itself, so that the server does not lock you out.</Text>
      <Button variant="filled" label="Edit login" onPress={onEdit} />
      <Button label="Retry" onPress={onRetry} />
    </Sheet>
  )
}
