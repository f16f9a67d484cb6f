import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { a } from '@broodbook/dev/testing/records'
import { fieldErrors } from '@broodbook/domain/records'
import { TASK_TITLES } from '@broodbook/dev/testing/series'
import { expect, it } from 'vitest'
import { tasks } from '@/core/journal'
import { startAct } from './acts'
import { hivesUnfitForHarvest, readLastUses } from './events'
import { addWork } from './saveWork'
import { emptyWork, workSchema, type Work } from './work'

const at = new Date(2026, 7, 1, 12).toISOString()
const strips: Work = { ...emptyWork('treatment'), at, product: 'Strips', lastDayOn: '2026-09-12' }
const harvest: Work = { ...emptyWork('harvest'), at, honeyKg: 10 }
const [h1, h2] = [a('hive', { name: 'H1' }), a('hive', { name: 'H2' })]

it.each([
  [{ ...strips, product: ' ' }, { product: 'required' }],
  [{ ...strips, lastDayOn: '2026-07-31' }, { lastDayOn: 'before_first_day' }],
  [{ ...strips, withdrawalEndsOn: '2026-09-11' }, { withdrawalEndsOn: 'before_last_day' }],
  [emptyWork('harvest'), { honeyKg: 'required' }],
  [{ ...emptyWork('feeding'), volumeUnit: 'L' }, { volume: 'required' }],
  [
    { ...emptyWork('feeding'), feedType: 'heavySyrup', volume: 900, volumeUnit: 'L' },
    { volume: 'too_big' },
  ],
])('names the field that is wrong, case %#', (work, errors) => {
  expect(fieldErrors(workSchema.safeParse(work).error?.issues ?? [])).toEqual(errors)
})

it('makes one task for the apiary to take a treatment out of many hives', async () => {
  const journal = await emptyJournal()

  await journal.write((writer) =>
    addWork(startAct(writer), [h1, h2], { ...strips, takeOutTask: true }, TASK_TITLES),
  )

  expect(await journal.read((db) => db.select().from(tasks))).toMatchObject([
    { apiaryId: h1.apiaryId, note: 'H1, H2', dueAt: new Date(2026, 8, 12, 9).toISOString() },
  ])
})

it('finds only the treated hives unfit for a harvest', async () => {
  const journal = await emptyJournal()
  await journal.write((writer) => addWork(startAct(writer), [h2], strips, TASK_TITLES))

  expect(await journal.read((db) => hivesUnfitForHarvest(db, [h1, h2], [harvest]))).toEqual([h2])
})

it('finds a hive unfit for a harvest at the visit that treats it', async () => {
  const journal = await emptyJournal()

  expect(await journal.read((db) => hivesUnfitForHarvest(db, [h1], [harvest, strips]))).toEqual([
    h1,
  ])
})

it('offers each product once, as it was last used', async () => {
  const journal = await emptyJournal()
  await journal.write(async (writer) => {
    const hive = await adder(writer)('hive')
    for (const year of [2024, 2026, 2025]) {
      const use = { ...strips, at: new Date(year, 7, 1).toISOString(), dose: `as in ${year}` }
      await addWork(startAct(writer), [hive], use, TASK_TITLES)
    }
  })

  expect(await journal.read((db) => readLastUses(db, 'treatment'))).toMatchObject([
    { dose: 'as in 2026' },
  ])
})
