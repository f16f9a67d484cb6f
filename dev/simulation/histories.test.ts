import { memoize } from 'es-toolkit'
import fc from 'fast-check'
import { afterAll, expect, it } from 'vitest'
import { history, SEED, type Step } from './history'
import { play, startQuickServer } from './play'
import { PROMISES } from './promises'

const server = await startQuickServer()
afterAll(() => server.stop())

// One seed gives every test the same histories, so each is played once.
const endingOf = memoize((steps: Step[]) => play(server, steps), { getCacheKey: JSON.stringify })

it.each(Object.entries(PROMISES))('%s', async (_promise, brokenFor) => {
  const holds = fc.asyncProperty(history, async (steps) => {
    expect(brokenFor(await endingOf(steps))).toEqual([])
  })

  await fc.assert(holds, { seed: SEED, numRuns: 80 })
})
