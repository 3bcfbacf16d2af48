import { Profiler } from 'react'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { runContainerCommand } from '@/queries/containerActions'
import { ServerScope } from '@/queries/server'
import { useConnectionStore } from '@/stores/connectionStore'
import { showStats } from '@/stores/containerStatsStore'
import ContainerRow from './ContainerRow'

jest.mock('@/queries/containerActions', () => ({ runContainerCommand: jest.fn() }))
jest.useFakeTimers()

const wrapper = ({ children }) => <ServerScope value="tower">{children}</ServerScope>
const row = (name, rank) => (
  <ContainerRow container={{ id: name, name, state: 'running' }} hasUpdate={false} rank={rank} />
)
const showCpu = (percents) =>
  act(() => showStats('tower', new Map(Object.entries(percents).map(([id, cpuPct]) => [id, { cpuPct }]))))

beforeEach(() => useConnectionStore.setState({ tower: { status: 'live', answering: true, ssh: 'none' } }))

test('new stats redraw only the row whose figures changed', () => {
  const drawn = []
  const rows = ['plex', 'redis'].map((name) => (
    <Profiler key={name} id={name} onRender={() => drawn.push(name)}>
      {row(name)}
    </Profiler>
  ))
  render(<>{rows}</>, { wrapper })
  showCpu({ plex: 1, redis: 2 })
  drawn.length = 0
  showCpu({ plex: 50, redis: 2.01 })
  expect(drawn).toEqual(['plex'])
  expect(screen.getByText(/CPU 50.0%/)).toBeOnTheScreen()
})

test('a press on a row that has just moved under the finger does nothing', () => {
  render(row('plex', 3), { wrapper })
  jest.advanceTimersByTime(1000)
  screen.rerender(row('plex', 0))
  fireEvent.press(screen.getByRole('button', { name: 'Stop plex' }))
  expect(runContainerCommand).not.toHaveBeenCalled()
  jest.advanceTimersByTime(1000)
  fireEvent.press(screen.getByRole('button', { name: 'Stop plex' }))
  expect(runContainerCommand).toHaveBeenCalledTimes(1)
})
