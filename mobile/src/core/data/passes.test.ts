import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import {
  givePass,
  inAugust,
  readPlan,
  startSeries,
  taskOfPass,
} from '@broodbook/dev/testing/series'
import { describe, expect, it } from 'vitest'
import { events, tasks } from '@/core/journal'
import * as data from '.'

const AS_PLANNED = ['08-06 Pass 2', '08-11 Pass 3', '08-16 Pass 4', '08-30 Recount']

/** North Field with three hives, of which the first `treated` have had the first pass. */
async function yard(treated = 2) {
  const { read, write } = await emptyJournal()
  const add = (type, given) => write((writer) => adder(writer)(type, given))
  const { id: apiaryId } = await add('apiary', { name: 'North Field' })
  const hives = await Promise.all(['H1', 'H2', 'H3'].map((name) => add('hive', { name, apiaryId })))
  const firstActId = await write((writer) => startSeries(writer, hives.slice(0, treated)))
  return {
    ...{ read, write, add, hives, apiaryId, firstActId },
    act: (work) => write((writer) => work(data.startAct(writer))),
    give: (pass, day, some = hives.slice(0, treated)) =>
      write((writer) => givePass(writer, pass, some, { at: inAugust(day) })),
    undo: (actId) => write((writer) => data.undoAct(writer, { actId })),
    plan: async () => (await read(readPlan)).map((line) => line.replace(', North Field', '')),
    awaiting: async (pass) =>
      (await read(data.readCourseTasks)).find((task) => task.pass === pass).hiveIds.length,
    async isRestricted(day) {
      const harvest = { ...data.emptyWork('harvest'), at: inAugust(day) }
      return (await read((db) => data.hivesUnfitForHarvest(db, [hives[0]], [harvest]))).length > 0
    },
  }
}

it('makes one task for the yard for each later pass, and one for the recount', async () => {
  expect(await (await yard()).plan()).toEqual(AS_PLANNED)
})

it('lets hives that are treated one by one share those tasks', async () => {
  const { write, hives, plan, awaiting } = await yard(1)

  await write((writer) => startSeries(writer, [hives[1]]))

  expect(await plan()).toEqual(AS_PLANNED)
  expect(await awaiting(2)).toBe(2)
})

it('gives each hive the dose of its own last pass', async () => {
  const { read, write, give } = await yard()
  const [first] = await read((db) => db.select().from(events))
  await write((writer) => writer.update('event', first.id, { dose: '1 g' }))

  await give(2, 6)

  const given = await read((db) => data.readPasses(db, first.courseId))
  expect(given.filter(({ dose }) => dose === '1 g')).toMatchObject([
    { hiveId: first.hiveId, pass: 1 },
    { hiveId: first.hiveId, pass: 2, passes: 4, product: 'Oxalic acid' },
  ])
})

it('refuses a pass dated before the one before it', async () => {
  const { give } = await yard()
  await give(2, 8)

  await expect(give(3, 7)).rejects.toMatchObject({ fields: { at: 'before_last_pass' } })
})

describe('the later tasks', () => {
  it('move with a late pass', async () => {
    const { give, plan } = await yard()

    await give(2, 8)

    expect(await plan()).toEqual(['08-13 Pass 3', '08-18 Pass 4', '09-01 Recount'])
  })

  it('move back when that pass is undone, and it can be recorded again', async () => {
    const { give, undo, plan, read } = await yard()

    await undo(await give(2, 8))
    expect(await plan()).toEqual(AS_PLANNED)

    await give(2, 6)
    expect(await read((db) => db.$count(events))).toBe(4)
  })

  it('keep a day that the keeper chose, while the passes are on time', async () => {
    const { read, write, give, plan } = await yard()
    const last = await read((db) => taskOfPass(db, 4))
    await write((writer) => data.editTask(writer, last, { dueAt: inAugust(17) }))

    await give(2, 6)

    expect(await plan()).toEqual(['08-11 Pass 3', '08-17 Pass 4', '08-31 Recount'])
  })

  it('follow a corrected date of the first pass', async () => {
    const { write, firstActId, plan } = await yard()
    const change = { from: inAugust(1), to: inAugust(2) }

    await write((writer) => data.redateAct(writer, firstActId, change, 'at'))

    expect(await plan()).toEqual(['08-07 Pass 2', '08-12 Pass 3', '08-17 Pass 4', '08-31 Recount'])
  })

  it('are deleted with the only pass', async () => {
    const { undo, firstActId, read } = await yard()

    await undo(firstActId)

    expect(await read((db) => db.$count(tasks))).toBe(0)
  })
})

describe('a harvest', () => {
  it.each([
    [5, true],
    [18, true],
    [19, false],
  ])('on %s August is restricted: %s', async (day, restricted) => {
    expect(await (await yard()).isRestricted(day)).toBe(restricted)
  })

  it('between two passes stays restricted once the series is over', async () => {
    const { give, isRestricted } = await yard()
    for (const pass of [2, 3, 4]) await give(pass, pass * 5 - 4)

    expect(await isRestricted(5)).toBe(true)
  })

  it('is free sooner, and the recount due sooner, when the series is ended early', async () => {
    const { read, write, give, isRestricted, plan } = await yard()
    await give(2, 6)
    const rest = await read(async (db) => data.readRestOfSeries(db, await taskOfPass(db, 3)))

    await write((writer) => data.skipPasses(writer, rest))

    expect([await isRestricted(8), await isRestricted(9)]).toEqual([true, false])
    expect(await plan()).toEqual(['08-20 Recount'])
  })
})

describe('between passes', () => {
  const details = { at: inAugust(3) }

  it('a hive that dies drops out, and new bees in its box do not take its place', async () => {
    const { act, hives, awaiting } = await yard()

    await act((one) => data.endColony(one, hives[0].id, 'dead', details))
    await act((one) => data.restockHive(one, hives[0].id, { at: inAugust(4), origin: 'swarm' }))

    expect(await awaiting(2)).toBe(1)
  })

  it('a hive that moves gets the tasks in its new apiary, until the move is undone', async () => {
    const { add, act, undo, hives, plan } = await yard()
    const heath = await add('apiary', { name: 'Heath' })

    const moveId = await act(async (one) => {
      await data.moveHives(one, [hives[0]], heath.id, details)
      return one.actId
    })
    expect(await plan()).toEqual(AS_PLANNED.flatMap((line) => [`${line}, Heath`, line]))

    await undo(moveId)
    expect(await plan()).toEqual(AS_PLANNED)
  })

  it('a hive that joins is awaited for the later passes', async () => {
    const { give, hives, awaiting } = await yard(1)

    await give(2, 6, hives)

    expect(await awaiting(3)).toBe(3)
  })

  it('a hive that misses one is still awaited for the next', async () => {
    const { give, hives, awaiting } = await yard()

    await give(2, 6, [hives[0]])

    expect(await awaiting(3)).toBe(2)
  })
})
