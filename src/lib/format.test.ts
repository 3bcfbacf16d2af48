import fc from 'fast-check'
import * as format from './format'

const GIB = 1024 ** 3

test.each([
  [format.formatSize(3907018532 * 1024), '4 TB'],
  [format.formatSize(999_960), '1 MB'],
  [format.formatSize(0), '0 B'],
  [format.formatMemory(1.2 * GIB), '1.2 GiB'],
  [format.formatMemoryUse(8 * GIB, 32 * GIB), '8 of 32 GiB'],
  [format.formatRate(1830755.7), '1.83 MB/s'],
  [format.formatTemperature(50, 'F'), '122 °F'],
  [format.formatDuration(90_000), '1 d 1 h'],
  [format.formatDuration(2550), '42 min'],
  [format.formatClock(new Date(2027, 0, 7, 9, 5).getTime()), '09:05'],
  [format.formatAge(0, 3 * 3_600_000), '3 h ago'],
  [format.counted(1200, 'error'), '1,200 errors'],
])('%s is %s', (text, expected) => expect(text).toBe(expected))

test('an unknown figure is a dash, never a zero or NaN', () => {
  const { formatSize, formatMemory, formatRate, formatPercent, formatDuration, formatTemperature } = format
  for (const show of [formatSize, formatMemory, formatRate, formatPercent, formatDuration, formatTemperature]) {
    for (const unknown of [null, undefined, NaN, Infinity]) expect(show(unknown)).toBe(format.DASH)
  }
  expect(format.formatAge('not a date', 0)).toBe(format.DASH)
})

test('a size is within one percent of its bytes, and never has four digits', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e15 }), (bytes) => {
      const [figure, unit] = format.formatSize(bytes).split(' ')
      const shown = Number(figure) * 1000 ** ['B', 'KB', 'MB', 'GB', 'TB', 'PB'].indexOf(unit)
      expect(Math.abs(shown / bytes - 1)).toBeLessThan(0.01)
      expect(Number(figure)).toBeLessThan(1000)
    }),
  )
})
