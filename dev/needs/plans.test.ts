import { dayOf, shiftDay } from '@broodbook/domain/dates'
import { range } from 'es-toolkit'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import {
  addSightedQueen,
  completeTask,
  editPlan,
  NO_PLAN,
  readAct,
  readOpenTasksOfHive,
  readQueens,
  redateAct,
  startAct,
  undoAct,
} from '@/core/data'
import { splitWithPlans } from '@/features/events/splitPlans'
import { readSurroundings } from '@/features/events/surroundings'
import { readEntries } from '@/features/timeline/entries'
import { aColony, on, plainWording } from './colony'

beforeEach(() => vi.useFakeTimers({ now: new Date(on('05-09')), toFake: ['Date'] }))
afterEach(() => vi.useRealTimers())

/** Charged cells and a split on 9 May, in which the queen goes to the new hive. */
async function splitColony(leftWith, { reminders = true, queenGoes = true } = {}) {
  const colony = await aColony({}, 14)
  await colony.add('queen', { origin: 'purchased' })
  await colony.inspect('05-09', { queenSeen: 'yes', eggsSeen: true, swarmSigns: 'chargedCells' })
  const plan = { ...NO_PLAN, leftWith, reminders }
  const split = {
    ...{ at: on('05-09'), note: '', photoKeys: [], queenGoes, plan, otherPlan: plan },
    ...{ otherHiveId: 'new', name: 'N1', apiaryId: colony.apiary.id, otherQueenStays: null },
  }
  const act = await colony.write(async (writer) => {
    const started = startAct(writer)
    await splitWithPlans(
      started,
      await readSurroundings(writer.db, colony.hive.id),
      split,
      plainWording,
    )
    return readAct(writer.db, started)
  })
  const openTasks = () => colony.read((db) => readOpenTasksOfHive(db, colony.hive.id))
  return {
    ...colony,
    act,
    openTasks,
    dueDays: async () => (await openTasks()).map(({ dueAt }) => dayOf(dueAt).slice(5)),
    async doWhatIsDue(day) {
      for (const { id, dueAt } of await openTasks()) {
        if (dayOf(dueAt) <= dayOf(on(day)))
          await colony.write((writer) => completeTask(writer, id, new Date(on(day))))
      }
    },
  }
}

it.each([
  ['eggs', ['05-17', '06-06', '06-13']],
  ['openCells', ['05-16', '06-06', '06-13']],
  ['sealedCell', ['05-09', '05-14', '05-30', '06-06']],
  ['virgin', ['05-23', '05-30']],
  ['cagedQueen', ['05-13', '05-19', '05-23']],
])('gives a colony left with %s on 9 May tasks on %j', async (leftWith, days) => {
  expect(await (await splitColony(leftWith)).dueDays()).toEqual(days)
})

it('shows the queen leaving with the split, after the inspection that saw her', async () => {
  const colony = await splitColony(null)

  const entries = await colony.read((db) =>
    readEntries(db, { hiveId: colony.hive.id, filter: 'all', limit: 3, miteLimits: true }),
  )

  expect(entries.find(({ type }) => type === 'end')?.at).toBe(on('05-09'))
})

it('raises no alarm through its last step, and does the day after', async () => {
  const colony = await splitColony('openCells', { reminders: false })
  const days = range(36).map((day) => shiftDay('2027-05-09', day).slice(5))
  const views = await Promise.all(days.map((day) => colony.viewOn(day)))

  expect(views.flatMap(({ reasons }) => reasons)).toEqual([])
  expect(await colony.reasonsOn('06-14')).toEqual(['planOverdue', 'queenless', 'inspectionDue'])
})

it('pauses nothing with no plan', async () => {
  expect(await (await splitColony(null)).reasonsOn('05-10')).toEqual(['queenless', 'chargedCells'])
})

it('answers the cells of the half that keeps the queen, and no more', async () => {
  const colony = await splitColony('openCells', { queenGoes: false })

  expect(await colony.reasonsOn('05-24')).toEqual(['inspectionDue'])
})

it('stops asking for a missed step once the young queen may be out', async () => {
  const colony = await splitColony('openCells')

  expect(await colony.reasonsOn('05-19')).toEqual(['overdueTask'])
  expect(await colony.reasonsOn('05-20')).toEqual([])
})

it('makes no task for a step that a back-dated split has missed', async () => {
  vi.setSystemTime(on('05-26'))

  expect(await (await splitColony('openCells')).dueDays()).toEqual(['06-06', '06-13'])
})

it('waits five days for a test frame', async () => {
  const colony = await splitColony('openCells')
  await colony.doWhatIsDue('06-13')

  expect(await colony.reasonsOn('06-17')).toEqual([])
  expect(await colony.reasonsOn('06-18')).toContain('planOverdue')
})

it('still warns of low stores', async () => {
  const colony = await splitColony('virgin')
  await colony.inspect('05-10', { framesOfStores: 1 })

  expect(await colony.reasonsOn('05-11')).toEqual(['lowStores'])
})

describe('as part of its split', () => {
  it('follows a corrected date', async () => {
    const colony = await splitColony('virgin')
    await colony.write((writer) =>
      redateAct(writer, colony.act.id, { from: on('05-09'), to: on('05-07') }, 'at'),
    )

    expect(await colony.dueDays()).toEqual(['05-21', '05-28'])
    expect((await colony.viewOn('05-09')).raising.day).toBe(2)
  })

  it('is undone whole', async () => {
    const colony = await splitColony('virgin')
    await colony.write((writer) => undoAct(writer, { actId: colony.act.id }))

    expect(await colony.dueDays()).toEqual([])
    expect(await colony.reasonsOn('05-10')).toEqual(['chargedCells'])
  })

  it('gets other tasks when what it was left with is corrected', async () => {
    const colony = await splitColony('eggs')
    const opened = { ...colony.act.made.queenPlan[0], reminders: true }
    await colony.write((writer) =>
      editPlan(writer, opened, { ...opened, leftWith: 'virgin' }, plainWording),
    )

    expect(await colony.dueDays()).toEqual(['05-23', '05-30'])
  })
})

describe('its end', () => {
  it('does not come with eggs that the old queen can have laid', async () => {
    const colony = await splitColony('openCells')
    await colony.inspect('05-12', { eggsSeen: true })

    expect(await colony.viewOn('05-12')).toMatchObject({ raising: { day: 3 }, sighting: null })
  })

  it('comes with new eggs, and leaves no task and no alarm for the cell that was kept', async () => {
    const colony = await splitColony('openCells')
    await colony.inspect('05-16', { eggsSeen: false, swarmSigns: 'chargedCells' })
    await colony.inspect('06-04', { eggsSeen: true })
    const view = await colony.viewOn('06-04')
    await colony.write((writer) => addSightedQueen(writer, view))

    expect(await colony.reasonsOn('06-04')).toEqual([])
    expect(await colony.dueDays()).toEqual([])
  })

  it.each([
    ['openCells', 'none'],
    ['cagedQueen', 'yellow'],
  ])('gives a queen from %s the mark %s', async (leftWith, markColor) => {
    const colony = await splitColony(leftWith)
    await colony.inspect('06-04', { eggsSeen: true })
    const view = await colony.viewOn('06-04')
    await colony.write((writer) => addSightedQueen(startAct(writer), view))

    expect((await colony.viewOn('06-04')).queen).toMatchObject({ markColor })
  })

  it('is taken back with the inspection that saw them', async () => {
    const colony = await splitColony('virgin')
    const { id } = await colony.inspect('05-20', { eggsSeen: true })
    await colony.write((writer) => writer.remove('inspection', id))

    expect(await colony.dueDays()).toEqual(['05-23', '05-30'])
  })

  it.each([
    ['purchased', []],
    ['ownRearing', ['planOverdue']],
  ])('with no eggs and the profile of a queen who is %s gives %j', async (origin, expected) => {
    const colony = await splitColony('openCells', { reminders: false })
    await colony.add('queen', { origin, startedOn: '2027-05-25' })
    await colony.inspect('06-10', {})

    expect(await colony.reasonsOn('06-14')).toEqual(expected)
  })

  it.each([
    [[], []],
    [['06-01'], []],
    [['06-01', '06-05'], ['noEggs']],
  ])('by a bought queen, with no eggs before her nor on %j, gives %j', async (since, expected) => {
    const colony = await splitColony('openCells', { reminders: false })
    await colony.add('queen', { origin: 'purchased', startedOn: '2027-05-25' })
    for (const day of ['05-16', '05-25', ...since]) await colony.inspect(day, { eggsSeen: false })

    expect(await colony.reasonsOn('06-05')).toEqual(expected)
  })
})

describe('a queenless hive', () => {
  it('is not offered the queen who was seen before she left', async () => {
    expect((await (await splitColony(null)).viewOn('05-10')).sighting).toBeNull()
  })

  it('gets one profile for a queen seen since, however often that is tapped', async () => {
    const colony = await splitColony(null)
    await colony.inspect('06-01', { queenSeen: 'yes' })
    const view = await colony.viewOn('06-02')
    const add = () => colony.write((writer) => addSightedQueen(writer, view))
    await add()
    const { queen } = await colony.viewOn('06-02')
    await add()

    expect(queen).toMatchObject({ year: 2027, startedOn: '2027-06-01' })
    expect(await colony.read((db) => readQueens(db, colony.hive.id))).toHaveLength(2)
  })

  it('gets her profile again after an undo', async () => {
    const colony = await splitColony(null)
    await colony.inspect('06-01', { queenSeen: 'yes' })
    const view = await colony.viewOn('06-02')
    const actId = await colony.write((writer) => addSightedQueen(writer, view))
    await colony.write((writer) => undoAct(writer, { actId }))
    expect((await colony.viewOn('06-02')).queen).toBeNull()

    await colony.write((writer) => addSightedQueen(writer, view))

    expect((await colony.viewOn('06-02')).queen).toMatchObject({ year: 2027 })
  })
})
