import type { Act } from '@broodbook/domain/acts'
import { dayOf, shiftDay } from '@broodbook/domain/dates'
import { isLiving } from '@broodbook/domain/hives'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { editInAct, editPlan, readHiveSummaries } from '@/core/data'
import { InvalidFields } from '@/core/journal'
import { editQueen } from '@/features/queens/saveQueen'
import { plainWording } from '../needs/colony'
import { DOINGS } from './doings'
import { readScreens } from './screens'
import { newYard, noonOf, type Yard } from './yard'

const step = fc.record({
  name: fc.constantFrom(...Object.keys(DOINGS)),
  choice: fc.nat(99),
  yes: fc.boolean(),
  daysWrong: fc.constantFrom(-4, -1, 3),
})
const history = fc.noBias(fc.array(step, { minLength: 1, maxLength: 10, size: 'max' }))

const dayOfStep = (index: number) => shiftDay('2026-03-15', 10 * index)

/** Null for an act that the app refuses, such as new bees for a living hive. */
async function enter(yard: Yard, { name, choice, yes }, index: number, daysWrong = 0) {
  const everyHive = await yard.read(readHiveSummaries)
  const living = everyHive.filter(({ status }) => isLiving(status))
  if (living.length < 2) return null
  const [hive, other] = [choice, choice + 1].map((place) => living[place % living.length])
  const otherApiaryId = hive.apiaryId === yard.home.id ? yard.orchard.id : yard.home.id
  const at = noonOf(shiftDay(dayOfStep(index), daysWrong))
  const picks = { at, hive, other, everyHive, otherApiaryId, newName: `N${index}`, yes }
  return yard
    .act((act) => DOINGS[name](act, picks))
    .catch((error) => {
      if (error instanceof InvalidFields) return null
      throw error
    })
}

/** Changes the date on one of the forms that show it. */
function correct(yard: Yard, { id, made, changed }: Act, at: string, choice: number) {
  return yard.write(async (writer) => {
    const forms = [
      ...made.event.map((one) => () => editInAct(writer, 'event', one, { at })),
      ...made.inspection.map((one) => () => editInAct(writer, 'inspection', one, { at })),
      ...made.weighing.map((one) => () => editInAct(writer, 'weighing', one, { at })),
      ...made.miteWash.map((one) => () => editInAct(writer, 'miteWash', one, { at })),
      ...made.queenPlan.map((one) => () => editPlan(writer, one, { ...one, at }, plainWording)),
      ...made.queen.map((one) => () => editQueen(writer, one, { ...one, startedOn: dayOf(at) })),
      ...changed.queen
        .filter(({ endActId }) => endActId === id)
        .map((one) => () => editQueen(writer, one, { ...one, endedOn: dayOf(at) })),
    ]
    await forms[choice % forms.length]?.()
  })
}

it('leaves every screen as it was after an act and its undo', async () => {
  const holds = fc.asyncProperty(history, async (steps) => {
    const yard = await newYard()
    for (const [index, one] of steps.entries()) {
      const before = await yard.read(readScreens)
      const act = await enter(yard, one, index)
      if (!act) continue

      await yard.undo(act)

      expect(await yard.read(readScreens)).toEqual(before)
      await enter(yard, one, index)
    }
  })
  await fc.assert(holds, { seed: 1814, numRuns: 25 })
})

it('shows the same for a corrected date as for the right one', async () => {
  const holds = fc.asyncProperty(history, async (steps) => {
    const [right, corrected] = [await newYard(), await newYard()]
    for (const [index, one] of steps.entries()) {
      await enter(right, one, index)
      const act = await enter(corrected, one, index, one.daysWrong)
      if (act) await correct(corrected, act, noonOf(dayOfStep(index)), one.choice)
    }

    expect(await corrected.read(readScreens)).toEqual(await right.read(readScreens))
  })
  await fc.assert(holds, { seed: 1851, numRuns: 25 })
})
