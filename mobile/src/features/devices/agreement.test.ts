import { hiveOnScale } from '@broodbook/dev/testing/hiveOnScale'
import { flow, meansOf } from '@broodbook/dev/testing/scale'
import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { dayOf } from '@broodbook/domain/dates'
import { signedWeight } from '@broodbook/domain/devices'
import { formatsFor } from '@broodbook/domain/language'
import { subDays, subMinutes } from 'date-fns'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { readMonitoring } from './monitoring'

const NOW = new Date(2026, 6, 1, 15)
const formats = formatsFor(DEFAULT_PREFERENCES)

/** Back from now, with pauses, drift, steps, outliers and an empty scale. */
const anyReadings = fc
  .array(
    fc.record({
      pauseMinutes: fc.constantFrom(30, 30, 60, 360, 360, 720, 1440, 1440, 20_000),
      kg: fc.constantFrom(0, 0.1, -0.2, 0.7, 1.5, -2.2, 3, 4.5, -12),
      misread: fc.option(fc.constantFrom(0, 43, 250), { freq: 2 }),
    }),
    { minLength: 20, maxLength: 200, size: 'max' },
  )
  .map((moves) => {
    let [minutesAgo, weightKg] = [0, 60]
    return moves
      .map(({ pauseMinutes, kg, misread }, index) => {
        minutesAgo += pauseMinutes
        weightKg -= kg
        const at = subMinutes(NOW, minutesAgo).toISOString()
        return { at, minutes: 30, weightKg: index % 5 === 0 ? (misread ?? weightKg) : weightKg }
      })
      .reverse()
  })

it('gives Monitoring and the assistant one figure for any series of readings', async () => {
  const agree = fc.asyncProperty(anyReadings, fc.constantFrom(7, 30, 90), async (means, days) => {
    const { journal, hiveId, receive, ask } = await hiveOnScale()
    await receive(means)
    const since = subDays(NOW, days)

    const { change } = await journal.read((db) => readMonitoring(db, hiveId, since.toISOString()))
    const answer = await ask({ measure: 'weight', operation: 'trend', from: dayOf(since) }, NOW)

    expect(answer.match(/H1: (.*?) ·/)?.[1] ?? null).toBe(
      change && signedWeight(formats, change.kg),
    )
  })

  await fc.assert(agree, { seed: 25, numRuns: 60 })
})

it.each([
  ['gains 4.5 kg a day', (hour: number) => 40 + flow(4.5, hour), /H1: \+31.5\skg/],
  [
    'only got a 3.5 kg super',
    (hour: number) => (hour < 80 ? 40 : 43.5),
    /I found no matching record/,
  ],
])('tells whether a hive that %s is gaining', async (_what, kgAt, answer) => {
  const { receive, ask } = await hiveOnScale()
  await receive(meansOf(kgAt, { start: subDays(NOW, 7).toISOString(), days: 7, minutes: 30 }))

  expect(await ask({ measure: 'weight', operation: 'rising' }, NOW)).toMatch(answer)
})
