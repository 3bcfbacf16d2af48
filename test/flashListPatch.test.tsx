import { Text } from 'react-native'
import { FlashList } from '@shopify/flash-list'
import { render, screen } from '@testing-library/react-native'

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(800),
    measureFirstChildLayout: measuring(0),
    measureItemLayout: measuring(100),
  }
})

test('a row that reports its layout after the list has shrunk is ignored', () => {
  jest.useFakeTimers()
  const list = (data) => <FlashList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
  render(list(['plex', 'sonarr', 'radarr']))
  let row = screen.getByText('radarr')
  while (!row.props.onLayout) row = row.parent
  const { onLayout } = row.props

  screen.rerender(list(['plex']))
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 100 } } })).not.toThrow()
})
