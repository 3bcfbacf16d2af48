import { fireEvent, render, screen } from '@testing-library/react-native'
import { actOnNotification } from '@/queries/notifications/actions'
import { ServerScope } from '@/queries/server'
import { useConnectionStore } from '@/stores/connectionStore'
import NotificationRow from './NotificationRow'

jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () =>
    ({ children }) =>
      children,
)
jest.mock('@/queries/notifications/actions', () => ({
  ...jest.requireActual('@/queries/notifications/actions'),
  actOnNotification: jest.fn(),
}))

function showRow(notification, answering) {
  useConnectionStore.setState({ tower: { answering } })
  render(
    <ServerScope value="tower">
      <NotificationRow notification={notification} now={0} swiped={false} onSwipe={jest.fn()} onOpen={jest.fn()} />
    </ServerScope>,
  )
  return screen.getByRole('button')
}

const NOTICE = { id: 'a.notify', event: '', subject: 'Disk 1 is hot', description: '', archived: false }

test.each([
  [false, true, ['Archive', 'Delete']],
  [true, true, ['Unarchive', 'Delete']],
  [false, false, []],
])('archived %s, answering %s: a screen reader is offered %j', (archived, answering, labels) => {
  const row = showRow({ ...NOTICE, archived }, answering)
  expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual(labels)
})

test("a screen reader's choice is carried out", () => {
  fireEvent(showRow(NOTICE, true), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
  expect(actOnNotification).toHaveBeenCalledWith('tower', NOTICE, 'delete')
})
