import fc from 'fast-check'
import { afterAll, expect, it } from 'vitest'
import { history, SEED } from './history'
import { playerOn } from './play'
import { brokenIn } from './promises'
import { startQuickServer } from './server'

const server = await startQuickServer()
afterAll(() => server.stop())

const play = await playerOn(server)
const histories = fc.sample(history, { seed: SEED, numRuns: 80 })

it.for(histories)('keeps every promise in history %$', async (steps) => {
  expect(brokenIn(await play(steps)), JSON.stringify(steps)).toEqual([])
})
