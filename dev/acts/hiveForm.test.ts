import { placesOn } from '@broodbook/domain/hives'
import { seasonOf, winterLosses } from '@broodbook/domain/season'
import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { readFigures, readHiveSummaries, readLives, readYards, readLastVisits } from '@/core/data'
import { events, hives } from '@/core/journal'
import { hiveValues, type HiveValues } from '@/features/hives/hiveValues'
import { editHive, openHive } from '@/features/hives/saveHive'
import { readScreens } from './screens'
import { newYard, noonOf, type Yard } from './yard'

const DEAD = { status: 'dead', at: noonOf('2026-02-10') } as const
const MISTAKE = { status: 'active', isMistake: true } as const
const NEW_BEES = { status: 'active', isMistake: false, at: noonOf('2027-05-20') } as const

let yard: Yard
let hiveId: string

beforeEach(async () => {
  yard = await newYard()
  hiveId = yard.hives[0].id
})

function save(changes: Partial<HiveValues>, id = hiveId) {
  return yard.write(async (writer) => {
    const opened = await openHive(writer.db, id)
    if (opened) await editHive(writer, opened, { ...hiveValues(opened), ...changes })
  })
}

const summary = async () =>
  (await yard.read((db) => readHiveSummaries(db, eq(hives.id, hiveId))))[0]

async function lossesIn(...years: number[]) {
  const lives = [...(await yard.read(readLives)).values()]
  return years
    .map((year) => winterLosses(lives, seasonOf(year, 'north').winter))
    .map(({ lost, wintered }) => `${lost} of ${wintered}`)
}

describe.each(['dead', 'sold', 'merged'] as const)('a hive marked %s', (status) => {
  it('has no queen and no open task', async () => {
    await save({ ...DEAD, status })

    expect(await summary()).toMatchObject({ status, queen: null, nextTaskDueAt: null })
  })

  it('is as it was once that is called a mistake', async () => {
    const before = await yard.read(readScreens)
    await save({ ...DEAD, status })

    await save(MISTAKE)

    expect(await yard.read(readScreens)).toEqual(before)
  })
})

it('must be told why a dead hive is active again', async () => {
  await save(DEAD)

  await expect(save({ status: 'active' })).rejects.toMatchObject({
    fields: { isMistake: 'required' },
  })
})

it('counts no loss for a death that turns out to be a sale', async () => {
  await save(DEAD)

  await save({ status: 'sold' })

  expect(await lossesIn(2026)).toEqual(['0 of 4'])
})

describe('new bees', () => {
  it('leave past winters standing', async () => {
    await save(DEAD)
    await save(DEAD, yard.hives[1].id)

    await save(NEW_BEES)

    expect(await lossesIn(2026, 2027, 2028)).toEqual(['2 of 4', '0 of 2', '0 of 3'])
  })

  it('have nothing of the old colony in the overview', async () => {
    await save(DEAD)

    await save(NEW_BEES)

    expect(await summary()).toMatchObject({
      status: 'active',
      establishedOn: '2027-05-20',
      flag: 'none',
      queen: null,
      lastInspectionAt: null,
      nextTaskDueAt: null,
    })
  })

  it('have no last visit and no mites', async () => {
    await yard.add('varroaCount', { hiveId })
    await save(DEAD)

    await save(NEW_BEES)

    expect(await yard.read((db) => readLastVisits(db, hiveId, 1))).toEqual([])
    expect((await yard.read(readFigures)).get(hiveId).mites).toBeNull()
  })
})

describe('a death from release 1.0', () => {
  beforeEach(() => yard.write((writer) => writer.update('hive', hiveId, { status: 'dead' })))

  it('is taken back with its entry and its queen', async () => {
    await yard.add('event', { hiveId, at: DEAD.at, kind: 'colonyChange', change: 'died' })
    await yard.write((writer) =>
      writer.update('queen', yard.queen.id, { endedOn: '2026-02-10', endReason: 'died' }),
    )

    await save(MISTAKE)

    expect(await summary()).toMatchObject({ status: 'active', queen: { id: yard.queen.id } })
    expect(await lossesIn(2026)).toEqual(['0 of 4'])
  })

  it('that has no entry stays a loss after new bees, who do not get its queen', async () => {
    await yard.add('inspection', { hiveId, at: DEAD.at })

    await save(NEW_BEES)

    expect(await lossesIn(2026, 2027)).toEqual(['1 of 4', '0 of 3'])
    expect(await summary()).toMatchObject({ queen: null })
  })
})

describe('another name and apiary', () => {
  async function placeOn(day: string) {
    const stay = placesOn(day, await yard.read(readYards)).find(({ hive }) => hive.id === hiveId)
    return `${stay?.hiveName} at ${stay?.place.name}`
  }
  const toHome = (isCorrection: boolean) =>
    save({ name: '2', apiaryId: yard.home.id, at: noonOf('2026-05-14'), isCorrection })

  it('hold from the day of a move', async () => {
    await toHome(false)

    expect([await placeOn('2026-05-13'), await placeOn('2026-05-14')]).toEqual([
      'H1 at Orchard',
      '2 at Home',
    ])
  })

  it('have always held after a correction', async () => {
    await toHome(true)

    expect(await placeOn('2026-05-13')).toBe('2 at Home')
  })

  it('correct where the last move went', async () => {
    await toHome(false)

    await save({ apiaryId: (await yard.add('apiary', { name: 'Heath' })).id, isCorrection: true })

    expect(await yard.read((db) => db.select().from(events))).toMatchObject([
      { toApiaryName: 'Heath' },
    ])
  })
})
