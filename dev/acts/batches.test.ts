import type { Act } from '@broodbook/domain/acts'
import { dayOf } from '@broodbook/domain/dates'
import { and, eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import {
  addWork,
  editWork,
  emptyWork,
  endColony,
  isOpenTask,
  moveHives,
  placeName,
  readTasks,
  workOf,
  type Scope,
  type Work,
} from '@/core/data'
import { tasks } from '@/core/journal'
import { strips } from './doings'
import { newYard, noonOf, type Yard } from './yard'
import { TASK_TITLES } from '../testing/series'

const later = { at: noonOf('2026-08-20') }

let yard: Yard
let batch: Act

beforeEach(async () => {
  yard = await newYard()
  const treatment = { ...strips(noonOf('2026-08-01')), keepsLength: false }
  batch = await yard.act((act) => addWork(act, yard.hives.slice(0, 3), treatment, TASK_TITLES))
})

function edit(index: number, scope: Scope, changes: Partial<Work>) {
  const opened = batch.made.event[index]
  return yard.write((writer) => editWork(writer, opened, { ...workOf(opened), ...changes }, scope))
}

async function valuesOf(field: string) {
  return Promise.all(
    batch.made.event.map(async ({ id }) => (await yard.find('event', id))?.[field]),
  )
}

it.each([
  ['one', ['2 strips', null, null]],
  ['all', ['2 strips', '2 strips', '2 strips']],
] as const)('corrects the dose for %s', async (scope, doses) => {
  await edit(0, scope, { dose: '2 strips' })

  expect(await valuesOf('dose')).toEqual(doses)
})

it('keeps a hive’s own note when all get another', async () => {
  await edit(1, 'one', { note: 'Fierce' })

  await edit(0, 'all', { note: 'Warm day' })

  expect(await valuesOf('note')).toEqual(['Warm day', 'Fierce', 'Warm day'])
})

describe('syrup whose strength is corrected', () => {
  beforeEach(async () => {
    const feed: Work = {
      ...emptyWork('feeding'),
      feedType: 'heavySyrup',
      volume: 2,
      volumeUnit: 'L',
    }
    batch = await yard.act((act) => addWork(act, yard.hives.slice(0, 2), feed, TASK_TITLES))
    await edit(1, 'one', { volume: 4 })
  })

  it('keeps a volume that was corrected since the form was opened', async () => {
    await edit(1, 'one', { feedType: 'lightSyrup' })

    expect(await valuesOf('amountKg')).toEqual([2 * 1.33, 4 * 1.23])
  })

  it('keeps each hive’s own volume when it is corrected for all', async () => {
    await edit(0, 'all', { feedType: 'lightSyrup' })

    expect(await valuesOf('volume')).toEqual([2, 4])
    expect(await valuesOf('amountKg')).toEqual([2 * 1.23, 4 * 1.23])
  })
})

it('no longer moves a hive that was given a date of its own', async () => {
  const [own, shared] = [noonOf('2026-08-03'), noonOf('2026-07-30')]
  await edit(1, 'one', { at: own })

  await edit(0, 'all', { at: shared })

  expect(await valuesOf('at')).toEqual([shared, own, shared])
})

describe('the task to take it out', () => {
  async function takeOuts() {
    const open = await yard.read((db) =>
      readTasks(db, and(isOpenTask, eq(tasks.title, 'Take out Strips'))),
    )
    return open.map((task) => [placeName(task), dayOf(task.dueAt), task.note])
  }

  it('follows the last day', async () => {
    await edit(0, 'all', { lastDayOn: '2026-09-20' })

    expect(await takeOuts()).toEqual([['Orchard', '2026-09-20', 'H1, H2, H3']])
  })

  it('is parted when one hive gets another last day', async () => {
    await edit(0, 'one', { lastDayOn: '2026-09-20' })

    expect(await takeOuts()).toEqual([
      ['Orchard', '2026-09-12', 'H2, H3'],
      ['H1 · Orchard', '2026-09-20', ''],
    ])
  })

  it('goes when the last day is cleared', async () => {
    await edit(0, 'all', { lastDayOn: null })

    expect(await takeOuts()).toEqual([])
  })

  it('follows the hives that move, with what the keeper wrote in it', async () => {
    await yard.write((writer) =>
      writer.update('task', batch.made.task[0].id, { note: 'H1, H2, H3\nBring gloves' }),
    )

    await yard.act((act) => moveHives(act, yard.hives.slice(0, 2), yard.home.id, later))

    expect(await takeOuts()).toEqual([
      ['Home', '2026-09-12', 'H1, H2\nBring gloves'],
      ['H3 · Orchard', '2026-09-12', 'Bring gloves'],
    ])
  })

  it('leaves out a hive whose treatment is deleted', async () => {
    await yard.undo(batch, batch.made.event[0].id)

    expect(await takeOuts()).toEqual([['Orchard', '2026-09-12', 'H2, H3']])
  })

  it('leaves out a hive that is sold', async () => {
    await yard.act((act) => endColony(act, yard.hives[1].id, 'sold', later))

    expect(await takeOuts()).toEqual([['Orchard', '2026-09-12', 'H1, H3']])
  })
})
