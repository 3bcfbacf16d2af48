import { View } from 'react-native'
import DetailRow from '@/components/DetailRow'
import Sheet from '@/components/Sheet'

const GESTURES = Object.entries({
  Click: 'Tap',
  'Right click': 'Touch and hold, then lift',
  Drag: 'Touch and hold, then move',
  Scroll: 'Move two fingers',
  Zoom: 'Pinch',
  Pan: 'Move one finger, when zoomed',
  'Start menu': 'Tap Super twice',
})

interface Props {
  onClose(): void
}

export default function GesturesSheet({ onClose }: Props) {
  return (
    <Sheet title="Gestures" onClose={onClose}>
      <View>
        {GESTURES.map(([label, value], at) => (
          <DetailRow key={label} label={label} value={value} last={at === GESTURES.length - 1} />
        ))}
      </View>
    </Sheet>
  )
}
