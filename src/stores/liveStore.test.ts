import { addSample, markCached, useLiveStore } from './liveStore'

const of = (serverId) => useLiveStore.getState()[serverId]

test('each server keeps its own last 60 CPU samples', () => {
  for (let cpuPct = 1; cpuPct <= 70; cpuPct++) addSample('a', { cpuPct })
  addSample('b', { cpuPct: 5 })
  expect(of('a').cpuHistory).toEqual(Array.from({ length: 60 }, (_, at) => at + 11))
  expect(of('b').cpuHistory).toEqual([5])
})

test('a figure that stops coming becomes unknown', () => {
  addSample('c', { cpuPct: 1, rxBps: 9 })
  for (let count = 0; count < 7; count++) addSample('c', { cpuPct: 2 })
  expect(of('c').latest).toEqual({ cpuPct: 2 })
})

test('cached figures do not pass for fresh ones', () => {
  markCached('d', { cpuPct: 80, rxBps: 9 })
  expect(of('d').latest).toEqual({ cpuPct: 80, rxBps: 9 })
  addSample('d', { cpuPct: 3 })
  expect(of('d').latest).toEqual({ cpuPct: 3 })
})
