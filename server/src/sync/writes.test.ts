import { creation } from '@broodbook/dev/testing/records'
import { range } from 'es-toolkit'
import { expect, it, onTestFinished, vi } from 'vitest'
import { applyWrites } from './writes'

it('pauses on the database between the changes of a slow batch', async () => {
  let now = 0
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => (now += 500))
  onTestFinished(() => clock.mockRestore())
  // All are refused, so nothing is saved.
  const writes = range(10).map((index) => ({ ...creation('apiary'), fields: {}, index }))

  const query = vi.fn(async () => [])

  await applyWrites({ sql: { query } }, new Map(), writes, {})

  expect(query).toHaveBeenCalledTimes(10)
})
