import { packingList } from '@broodbook/domain/needs'
import { describe, expect, it } from 'vitest'
import { clearFoulbrood, readSuspicions, restockHive, startAct } from '@/core/data'
import { readWishes } from '@/features/packing/queries'
import { aColony, on } from './colony'

describe('suspected foulbrood', () => {
  const SUSPECT = { healthSigns: ['suspectedFoulbrood'] }
  const clear = (colony) =>
    colony.write((writer) => clearFoulbrood(writer, colony.hive.id, '2027-05-20'))

  it('outlasts months and clean inspections', async () => {
    const colony = await aColony()
    await colony.inspect('05-09', SUSPECT)
    await colony.inspect('09-01', {})

    expect(await colony.reasonsOn('09-02')).toEqual(['foulbrood'])
  })

  it('goes when the keeper clears it, however often it was seen', async () => {
    const colony = await aColony()
    await colony.inspect('05-09', SUSPECT)
    await colony.inspect('05-12', SUSPECT)
    await clear(colony)

    expect(await colony.reasonsOn('05-20')).toEqual([])
  })

  it('comes back with a finding that is entered later, under an earlier date', async () => {
    const colony = await aColony()
    await colony.inspect('05-09', SUSPECT)
    await clear(colony)
    await colony.inspect('05-18', SUSPECT)

    expect(await colony.reasonsOn('05-21')).toEqual(['foulbrood'])
  })

  it('still holds up the apiary once the colony is dead', async () => {
    const colony = await aColony()
    await colony.inspect('05-09', SUSPECT)
    await colony.write((writer) => writer.update('hive', colony.hive.id, { status: 'dead' }))

    expect([...(await colony.read((db) => readSuspicions(db))).keys()]).toEqual([colony.hive.id])
  })

  it('is not lifted by new bees in the same box', async () => {
    const colony = await aColony()
    await colony.inspect('05-09', SUSPECT)
    await colony.write(async (writer) => {
      await writer.update('hive', colony.hive.id, { status: 'dead' })
      await restockHive(startAct(writer), colony.hive.id, { at: on('06-01'), origin: 'swarm' })
    })

    expect((await colony.viewOn('06-02')).reasons).toEqual(['foulbrood'])
  })
})

describe('stores', () => {
  it.each([
    [0, ['lowStores']],
    [1.5, ['lowStores']],
    [2, []],
  ])('of %d frames give %j', async (framesOfStores, expected) => {
    const colony = await aColony()
    await colony.inspect('05-09', { framesOfStores })
    await colony.inspect('05-12', {})

    expect(await colony.reasonsOn('05-13')).toEqual(expected)
  })

  it.each([
    ['05-10', 'fondant', []],
    ['05-09', 'honey', []],
    ['05-08', 'heavySyrup', ['lowStores']],
    ['05-10', 'pollenPatty', ['lowStores']],
    ['05-10', 'Brand X', ['lowStores']],
  ])('counted low on 9 May, with a feed on %s of %s, give %j', async (day, feedType, expected) => {
    const colony = await aColony()
    await colony.inspect('05-09', { framesOfStores: 1 })
    await colony.add('event', { at: on(day), kind: 'feeding', feedType, amountKg: 2 })

    expect(await colony.reasonsOn('05-11')).toEqual(expected)
  })

  it('are no longer low after a better count', async () => {
    const colony = await aColony()
    await colony.inspect('05-09', { framesOfStores: 1 })
    await colony.inspect('05-16', { framesOfStores: 4 })

    expect(await colony.reasonsOn('05-16')).toEqual([])
  })
})

describe('eggs', () => {
  it.each([
    [[true, false], []],
    [[false, false], ['noEggs']],
    [[false, null, false, null], ['noEggs']],
    [[false, true, false], []],
    [[false, false, true], []],
  ])('seen as %j give %j', async (checks, expected) => {
    const colony = await aColony()
    for (const [visit, eggsSeen] of checks.entries())
      await colony.inspect(`05-1${visit}`, { eggsSeen })

    expect(await colony.reasonsOn('05-20')).toEqual(expected)
  })

  it.each([
    ['north', 52, '03-15', ['02-20', '03-10', '03-20', '03-28']],
    ['south', -41, '09-15', ['08-20', '09-10', '09-20', '09-28']],
  ])('count only from the end of a winter rest in the %s', async (_where, lat, until, days) => {
    const colony = await aColony({
      lat,
      lon: 0,
      winterRest: true,
      winterRestUntil: `2027-${until}`,
    })
    const reasons = []
    for (const day of days) {
      await colony.inspect(day, { eggsSeen: false })
      reasons.push(await colony.reasonsOn(day))
    }

    expect(reasons).toEqual([[], [], [], ['noEggs']])
  })
})

it('lets low stores and a lack of eggs lapse after 60 days', async () => {
  const colony = await aColony()
  await colony.inspect('05-01', { eggsSeen: false, framesOfStores: 1 })
  await colony.inspect('05-09', { eggsSeen: false })

  expect(await colony.reasonsOn('06-30')).toEqual(['lowStores', 'noEggs'])
  expect(await colony.reasonsOn('07-01')).toEqual([])
})

describe('the packing list', () => {
  const listOf = async ({ read, apiary }) =>
    packingList(await read((db) => readWishes(db, apiary.id))).map(({ thing }) => thing)

  it('keeps feed that is wanted after a feed at the same visit', async () => {
    const colony = await aColony()
    await colony.inspect('05-09', { bring: ['feed', 'super'] })
    await colony.add('event', { at: on('05-09'), kind: 'feeding', amountKg: 2 })

    expect(await listOf(colony)).toEqual(['super', 'feed'])
  })

  it('drops what has been brought since', async () => {
    const colony = await aColony()
    await colony.inspect('05-09', { bring: ['feed', 'super', 'frames'] })
    await colony.add('event', { at: on('05-10'), kind: 'feeding', amountKg: 2 })
    await colony.add('boxChange', { at: on('05-10'), supersAdded: 1 })

    expect(await listOf(colony)).toEqual(['frames'])
  })

  it('starts afresh at the next inspection', async () => {
    const colony = await aColony()
    await colony.inspect('05-09', { bring: ['frames'] })
    await colony.inspect('05-16', {})

    expect(await listOf(colony)).toEqual([])
  })
})
