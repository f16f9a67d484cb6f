import { beforeEach, expect, it, vi } from 'vitest'
import { retrying } from './retrying'

beforeEach(() => {
  vi.useFakeTimers({ now: 0 })
  return () => vi.useRealTimers()
})

function failingJob() {
  const seconds: number[] = []
  const closing = new AbortController()
  const reportError = vi.fn()
  const ask = retrying(
    async () => {
      seconds.push(Date.now() / 1000)
      throw new Error('No signal')
    },
    closing.signal,
    reportError,
  )
  return { seconds, closing, ask, reportError }
}

it('waits twice as long after each failure, up to five minutes', async () => {
  const { seconds, ask } = failingJob()

  ask()
  await vi.advanceTimersByTimeAsync(1_200_000)

  expect(seconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110])
})

it('runs once more, however often it is asked during a run', async () => {
  const { seconds, ask } = failingJob()

  for (let times = 0; times < 5; times++) ask()
  await vi.advanceTimersByTimeAsync(1000)

  expect(seconds).toEqual([0, 0])
})

it('stops trying once the account is closed', async () => {
  const { seconds, closing, ask } = failingJob()

  ask()
  closing.abort()
  await vi.advanceTimersByTimeAsync(60_000)

  expect(seconds).toEqual([0])
})

it('reports why a run failed', async () => {
  const { ask, reportError } = failingJob()

  ask()
  await vi.advanceTimersByTimeAsync(1000)

  expect(reportError.mock.calls).toEqual([['sync', new Error('No signal')]])
})

it('lets one who asks during a run wait for the run after it', async () => {
  const { seconds, ask } = failingJob()

  void ask()
  await ask()

  expect(seconds).toEqual([0, 0])
})
