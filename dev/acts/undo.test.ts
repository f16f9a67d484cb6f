import { beforeEach, describe, expect, it } from 'vitest'
import {
  completeTask,
  endColony,
  flagHive,
  moveHives,
  readQueens,
  readUndo,
  restockHive,
} from '@/core/data'
import { readObservations } from '@/features/queens/queries'
import { requeen, split } from './doings'
import { newYard, noonOf, type Yard } from './yard'

const [MAY, JUNE] = [noonOf('2026-05-14'), noonOf('2026-06-14')]

let yard: Yard
let h1: Yard['hives'][0]

beforeEach(async () => {
  yard = await newYard()
  h1 = yard.hives[0]
})

const queensOfH1 = () => yard.read((db) => readQueens(db, h1.id))
const obstacleTo = async ({ id }) => (await yard.read((db) => readUndo(db, { actId: id }))).obstacle

describe('a split that took the queen', () => {
  const splitH1 = () => yard.act((act) => split(act, h1, MAY))

  it('gives her back after the new hive has been deleted', async () => {
    const act = await splitH1()
    await yard.write((writer) => writer.remove('hive', act.made.hive[0].id))

    await yard.undo(act)

    expect(await queensOfH1()).toMatchObject([yard.queen])
  })

  it('brings along what was seen of her there', async () => {
    const act = await splitH1()
    await yard.add('queenObservation', {
      queenId: act.made.queen[0].id,
      date: '2026-05-20',
      text: 'Limps',
    })

    await yard.undo(act)

    const seen = await yard.read((db) => readObservations(db, yard.queen.id))
    expect(seen.map(({ text }) => text)).toEqual(['Limps', 'Laying well'])
  })

  it('brings along the mark that she got there', async () => {
    const act = await splitH1()
    await yard.write((writer) => writer.update('queen', act.made.queen[0].id, { markNumber: '17' }))

    await yard.undo(act)

    expect(await queensOfH1()).toMatchObject([{ markNumber: '17' }])
  })

  it('keeps a new hive that has been inspected, now with no queen', async () => {
    const act = await splitH1()
    const [{ id: hiveId }] = act.made.hive
    await yard.add('inspection', { hiveId, at: JUNE })

    await yard.undo(act)

    expect(await yard.find('hive', hiveId)).toMatchObject({ status: 'queenless' })
  })

  it('lets her reign only until the queen who was added since', async () => {
    const act = await splitH1()
    await yard.act((later) => requeen(later, h1.id, '2026-06-14'))

    await yard.undo(act)

    expect(await yard.find('queen', yard.queen.id)).toMatchObject({
      endedOn: '2026-06-14',
      endReason: 'replaced',
    })
  })

  it('lets her die with a colony that has died since', async () => {
    const act = await splitH1()
    await yard.act((later) => endColony(later, h1.id, 'dead', { at: JUNE }))

    await yard.undo(act)

    expect(await queensOfH1()).toMatchObject([{ endedOn: '2026-06-14', endReason: 'died' }])
  })

  it('waits for the undo of a second split that took her on', async () => {
    const act = await splitH1()
    const second = await yard.act((later) => split(later, act.made.hive[0], JUNE, { name: 'H6' }))

    expect(await obstacleTo(act)).toEqual({ type: 'event', id: second.made.event[0].id })
  })
})

it('does not undo a death while new bees live in the hive', async () => {
  const death = await yard.act((act) => endColony(act, h1.id, 'dead', { at: MAY }))
  const restock = await yard.act((act) => restockHive(act, h1.id, { at: JUNE, origin: 'swarm' }))

  expect(await obstacleTo(death)).toEqual({ type: 'event', id: restock.made.event[0].id })
})

it('makes a later move start where an undone one did', async () => {
  const heath = await yard.add('apiary', { name: 'Heath' })
  const first = await yard.act((act) => moveHives(act, [h1], yard.home.id, { at: MAY }))
  const second = await yard.act((act) => moveHives(act, [h1], heath.id, { at: JUNE }))

  await yard.undo(first)

  expect(await yard.find('event', second.made.event[0].id)).toMatchObject({
    fromApiaryName: 'Orchard',
    toApiaryName: 'Heath',
  })
  expect(await yard.find('hive', h1.id)).toMatchObject({ apiaryId: heath.id })
})

it('spares a flag that was set by hand since', async () => {
  const act = await yard.act((first) => flagHive(first, h1.id, { flag: 'blue', flagNote: '' }))
  await yard.write((writer) => flagHive(writer, h1.id, { flag: 'green', flagNote: '' }))

  await yard.undo(act)

  expect(await yard.find('hive', h1.id)).toMatchObject({ flag: 'green' })
})

it('spares a task that has been done', async () => {
  const act = await yard.act((first) =>
    first.create('task', { hiveId: h1.id, title: 'Feed', dueAt: MAY }),
  )
  const [{ id }] = act.made.task
  await yard.write((writer) => completeTask(writer, id))

  await yard.undo(act)

  expect(await yard.find('task', id)).not.toBeNull()
})

it('takes all of an import but the hive and apiary that have been used since', async () => {
  const importId = crypto.randomUUID()
  const apiary = await yard.add('apiary', { name: 'Heath', importId })
  const used = await yard.add('hive', { name: 'A', apiaryId: apiary.id, importId })
  const unused = await yard.add('hive', { name: 'B', apiaryId: apiary.id, importId })
  const imported = await yard.add('inspection', { hiveId: used.id, importId })
  await yard.add('inspection', { hiveId: used.id })

  const { removals } = await yard.read((db) => readUndo(db, { importId }))

  expect(removals.map(({ record }) => record.id)).toEqual([imported.id, unused.id])
})
