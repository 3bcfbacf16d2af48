import {
  createContext,
  memo,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { SPACE } from '@/lib/theme'

interface Props {
  enabled: boolean
  /** Its actions are showing. It closes when this ends, also on being recycled for another item. */
  swiped: boolean
  onSwipe(swiped: boolean): void
  actions: ReactNode
  children: ReactNode
}

const Content = createContext<Partial<Props>>({})
const Face = () => use(Content).children
const Actions = () => <View style={styles.actions}>{use(Content).actions}</View>

interface MechanismProps {
  ref: Ref<SwipeableMethods>
  enabled: boolean
  report: RefObject<Props['onSwipe']>
}

// Swipeable sets its gestures up again whenever it is drawn. The content comes by context, so scrolling never draws it.
const Mechanism = memo(function Mechanism({ ref, enabled, report }: MechanismProps) {
  return (
    <Swipeable
      ref={ref}
      enabled={enabled}
      overshootRight={false}
      renderRightActions={() => <Actions />}
      onSwipeableOpenStartDrag={() => report.current(true)}
      onSwipeableClose={() => report.current(false)}
    >
      <Face />
    </Swipeable>
  )
})

export default function SwipeRow({ enabled, swiped, onSwipe, actions, children }: Props) {
  const swipeable = useRef<SwipeableMethods>(null)
  const report = useRef(onSwipe)
  useLayoutEffect(() => {
    report.current = (next) => next !== swiped && onSwipe(next)
  })
  useEffect(() => (swiped && enabled ? swipeable.current?.close : undefined), [swiped, enabled])
  return (
    <Content value={{ children, actions: swiped && actions }}>
      <Mechanism ref={swipeable} enabled={enabled} report={report} />
    </Content>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', width: 176, gap: SPACE.inline, paddingLeft: SPACE.inline },
})
