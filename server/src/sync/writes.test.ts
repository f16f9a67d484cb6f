import { setImmediate as nextTurn } from 'node:timers/promises'
import { creation } from '@broodbook/dev/testing/records'
import { range } from 'es-toolkit'
import { expect, it, onTestFinished, vi } from 'vitest'
import { applyWrites } from './writes'

it('lets other requests run while it checks a slow batch', async () => {
  let now = 0
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => (now += 50))
  onTestFinished(() => clock.mockRestore())
  // All are refused, so nothing waits for the database.
  const writes = range(10).map((index) => ({ ...creation('apiary'), fields: {}, index }))

  const first = await Promise.race([
    applyWrites({}, new Map(), writes, {}),
    nextTurn('another request'),
  ])

  expect(first).toBe('another request')
})
