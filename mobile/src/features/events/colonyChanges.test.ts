import { adder, emptyJournal, type Add } from '@broodbook/dev/testing/journal'
import type { Hive } from '@broodbook/domain/records'
import { sortBy } from 'es-toolkit'
import { beforeEach, describe, expect, it } from 'vitest'
import { endQueen, moveHives, readHiveSummaries, readQueens, startAct } from '@/core/data'
import { events, type Journal } from '@/core/journal'
import { mergeHive, NEW_HIVE, splitHive, type Split } from './colonyChanges'

const details = { at: new Date(2026, 4, 14, 12).toISOString(), note: '', photoKeys: [] }

let journal: Journal
let hive: Hive

const add: Add = (type, given) => journal.write((writer) => adder(writer)(type, given))
const queensOf = async ({ id }: Hive) =>
  sortBy(await journal.read((db) => readQueens(db, id)), ['year'])
const allEvents = () => journal.read((db) => db.select().from(events))
const addNeighbour = () => add('hive', { name: 'H2', apiaryId: hive.apiaryId })

async function statuses() {
  const summaries = await journal.read((db) => readHiveSummaries(db))
  return Object.fromEntries(summaries.map(({ name, status }) => [name, status]))
}

beforeEach(async () => {
  journal = await emptyJournal()
  hive = await add('hive', { name: 'H1', apiaryId: (await add('apiary')).id })
})

describe('a split', () => {
  function split(given: Partial<Split>) {
    const usual = { otherHiveId: NEW_HIVE, name: 'H2', apiaryId: hive.apiaryId, queenGoes: false }
    return journal.write((writer) =>
      splitHive(startAct(writer), hive.id, { ...details, ...usual, ...given }),
    )
  }

  it('leaves the new half queenless when the queen stays', async () => {
    await split({ queenGoes: false })

    expect(await statuses()).toEqual({ H1: 'active', H2: 'queenless' })
  })

  it('leaves the old hive queenless when a queen with no profile goes', async () => {
    await split({ queenGoes: true })

    expect(await statuses()).toEqual({ H1: 'queenless', H2: 'active' })
  })

  it('keeps a queen who goes in both histories', async () => {
    const other = await addNeighbour()
    await add('queen', { hiveId: hive.id, markNumber: '17' })

    await split({ otherHiveId: other.id, queenGoes: true, otherQueenStays: false })

    expect(await queensOf(hive)).toMatchObject([{ endedOn: '2026-05-14', movedToHiveId: other.id }])
    expect(await queensOf(other)).toMatchObject([
      { markNumber: '17', startedOn: '2026-05-14', endedOn: null },
    ])
  })

  it('must be told what becomes of the queen of the other hive', async () => {
    const other = await addNeighbour()

    await expect(split({ otherHiveId: other.id })).rejects.toMatchObject({
      fields: { otherQueenStays: 'required' },
    })
  })

  it.each([
    [true, 'active'],
    [false, 'queenless'],
  ])('leaves the other hive its queen if she stays: %s', async (otherQueenStays, status) => {
    await split({ otherHiveId: (await addNeighbour()).id, otherQueenStays })

    expect(await statuses()).toEqual({ H1: 'active', H2: status })
  })

  it('is refused for a colony that has died meanwhile', async () => {
    await journal.write((writer) => writer.update('hive', hive.id, { status: 'dead' }))

    await expect(split({})).rejects.toMatchObject({ fields: { at: 'colony_gone' } })
  })

  it('links both timelines', async () => {
    await split({})

    expect(await allEvents()).toMatchObject([
      { hiveId: hive.id, direction: 'to', otherHiveName: 'H2' },
      { otherHiveId: hive.id, direction: 'from', otherHiveName: 'H1' },
    ])
  })

  it('refuses a name that the apiary has', async () => {
    await expect(split({ name: 'h1' })).rejects.toMatchObject({ fields: { name: 'name_taken' } })
  })

  it('makes no hive when it is dated before the queen came', async () => {
    await add('queen', { hiveId: hive.id, startedOn: '2026-06-01' })

    await expect(split({ queenGoes: true })).rejects.toMatchObject({
      fields: { at: 'before_queen' },
    })
    expect(await statuses()).toEqual({ H1: 'active' })
  })
})

describe('a merge', () => {
  async function mergeKeeping(year: number) {
    const other = await addNeighbour()
    await add('queen', { hiveId: hive.id, year: 2025 })
    await add('queen', { hiveId: other.id, year: 2023 })
    const merge = { ...details, otherHiveId: other.id, queenGoes: year === 2025 }
    await journal.write((writer) => mergeHive(startAct(writer), hive.id, merge))
    return other
  }

  it('ends this hive and its queen when the receiving queen stays', async () => {
    await mergeKeeping(2023)

    expect(await statuses()).toEqual({ H1: 'merged', H2: 'active' })
    expect(await queensOf(hive)).toMatchObject([{ endedOn: '2026-05-14', endReason: 'replaced' }])
  })

  it('replaces the receiving queen when this one stays', async () => {
    expect(await queensOf(await mergeKeeping(2025))).toMatchObject([
      { year: 2023, endReason: 'replaced' },
      { year: 2025, endedOn: null },
    ])
  })
})

describe('a move', () => {
  const moveTo = (apiaryId: string) =>
    journal.write((writer) => moveHives(startAct(writer), [hive], apiaryId, details))

  it('records both apiaries by name', async () => {
    await moveTo((await add('apiary', { name: 'Heath' })).id)

    expect(await allEvents()).toMatchObject([
      { fromApiaryName: 'North Field', toApiaryName: 'Heath' },
    ])
  })

  it('is refused where " h1" stands already', async () => {
    const heath = await add('apiary', { name: 'Heath' })
    await add('hive', { name: ' h1', apiaryId: heath.id })

    await expect(moveTo(heath.id)).rejects.toMatchObject({ fields: { name: 'name_taken' } })
  })
})

it('does not bring back the other of two open queens when the current one ends', async () => {
  await add('queen', { hiveId: hive.id, startedOn: '2025-06-01' })
  await add('queen', { hiveId: hive.id, startedOn: '2025-06-09' })

  await journal.write((writer) =>
    endQueen(startAct(writer), hive.id, { endedOn: '2026-03-01', endReason: 'lost' }, 'endedOn'),
  )

  expect(await queensOf(hive)).toMatchObject([
    { endedOn: '2025-06-09', endReason: 'replaced' },
    { endedOn: '2026-03-01', endReason: 'lost' },
  ])
})
