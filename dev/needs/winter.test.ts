import { isAtTarget } from '@broodbook/domain/winter'
import { describe, expect, it } from 'vitest'
import { undoAct } from '@/core/data'
import { findRecord } from '@/core/journal'
import { findSite, readHivesAt, readStores } from '@/features/winter/queries'
import { closeOffer, readOffer, startRest } from '@/features/winter/restOffers'
import { setHiveFigures, weighYard } from '@/features/winter/saveWeights'
import { aColony, on } from './colony'

async function storesOn({ read, apiary }, day) {
  const [found] = await read(async (db) =>
    readStores(db, await findSite(db, apiary.id), await readHivesAt(db, apiary), `2027-${day}`),
  )
  return found
}

const setHive = (colony, fields) =>
  colony.write((writer) => writer.update('hive', colony.hive.id, fields))

describe('stores from 7 National frames on 10 September', () => {
  async function counted() {
    const colony = await aColony()
    await colony.inspect('09-10', { framesOfStores: 7 })
    return colony
  }

  it('are 6 kg short of 20', async () => {
    expect(await storesOn(await counted(), '09-26')).toMatchObject({
      stores: { kg: 14 },
      shortKg: 6,
    })
  })

  it.each([
    [{ feedType: 'heavySyrup', amountKg: 5.32, volume: 4, volumeUnit: 'L' }, 17.4],
    [{ feedType: 'lightSyrup', amountKg: 10 }, 18.5],
    [{ feedType: 'fondant', amountKg: 2.5 }, 16.25],
    [{ feedType: 'fondant', amountKg: 2.5, at: on('09-09') }, 14],
  ])('and the feed %j come to %d kg', async (feed, kg) => {
    const colony = await counted()
    await colony.add('event', { kind: 'feeding', at: on('09-10'), ...feed })

    expect((await storesOn(colony, '09-26')).stores.kg).toBeCloseTo(kg)
  })

  it('leave out a feed with no figure, and name it', async () => {
    const colony = await counted()
    await colony.add('event', {
      kind: 'feeding',
      at: on('09-12'),
      feedType: 'Brand X',
      amountKg: 9,
    })

    expect((await storesOn(colony, '09-26')).stores).toMatchObject({ kg: 14, leftOut: ['Brand X'] })
  })

  it('hold for 29 days', async () => {
    const colony = await counted()

    expect((await storesOn(colony, '10-09')).shortKg).toBe(6)
    expect((await storesOn(colony, '10-10')).stores).toBe('nothingRecent')
  })

  it.each([
    ['event', { kind: 'harvest', honeyKg: 8 }],
    ['honeyTake', {}],
  ])('are not known after a later harvest, entered as a %s', async (type, given) => {
    const colony = await counted()
    await colony.add(type, { ...given, at: on('09-12') })

    expect((await storesOn(colony, '09-26')).stores).toBe('takenSince')
  })

  it('give way to a later weight, less the hive and 4 kg', async () => {
    const colony = await counted()
    await setHive(colony, { emptyKg: 15 })
    await colony.add('weighing', { at: on('09-20'), weightKg: 41 })

    expect(await storesOn(colony, '09-26')).toMatchObject({ stores: { kg: 22 }, shortKg: 0 })
  })

  it('are not guessed for a top-bar hive', async () => {
    const colony = await counted()
    await setHive(colony, { type: 'topBar' })

    expect((await storesOn(colony, '09-26')).stores).toBe('frameKg')
  })
})

describe('a hive of 50 kg that was weighed with two supers on', () => {
  async function weighed() {
    const colony = await aColony()
    await setHive(colony, { emptyKg: 15 })
    await colony.inspect('07-01', { supers: 2 })
    await colony.add('weighing', { at: on('09-10'), weightKg: 50 })
    return colony
  }

  it('is not at its target', async () => {
    expect(isAtTarget(await storesOn(await weighed(), '09-11'))).toBe(false)
  })

  it.each([
    ['boxChange', { supersAdded: -2, supers: null }],
    ['inspection', { supers: 0 }],
  ])('has unknown stores once a %s takes them off', async (type, given) => {
    const colony = await weighed()
    await colony.add(type, { ...given, at: on('09-12') })

    expect((await storesOn(colony, '09-13')).stores).toBe('takenSince')
  })

  it('keeps a later weight when one of the supers that were taken goes back on', async () => {
    const colony = await weighed()
    await colony.add('honeyTake', { at: on('09-11'), supersTaken: 2 })
    await colony.add('weighing', { at: on('09-12'), weightKg: 30 })
    await colony.inspect('09-13', { supers: 1 })

    expect((await storesOn(colony, '09-13')).stores.kg).toBe(11)
  })

  it('is at its target if it is heavy enough without them', async () => {
    const colony = await weighed()
    await colony.inspect('09-12', { supers: 0 })
    await colony.add('weighing', { at: on('09-13'), weightKg: 40 })

    expect(isAtTarget(await storesOn(colony, '09-13'))).toBe(true)
  })
})

it('takes the lower of a count and a weight from one visit', async () => {
  const colony = await aColony()
  await setHive(colony, { emptyKg: 15 })
  await colony.inspect('09-10', { framesOfStores: 7, weightKg: 30 })

  expect((await storesOn(colony, '09-11')).stores.kg).toBe(11)
})

it('does not take a weighing for an inspection', async () => {
  const colony = await aColony({}, 14)
  await colony.inspect('09-01', { weightKg: 30 })
  await colony.add('weighing', { at: on('09-20'), weightKg: 41 })

  expect((await colony.viewOn('09-21')).reasons).toEqual(['inspectionDue'])
})

describe('winter rest', () => {
  const offerOn = (colony, day) => colony.read((db) => readOffer(db, day))

  it.each([
    [52, '2027-10-31', undefined],
    [52, '2027-11-01', '2028-03-15'],
    [52, '2028-01-20', '2028-03-15'],
    [-41, '2027-05-01', '2027-09-15'],
    [-41, '2027-12-01', undefined],
    [10, '2027-12-01', undefined],
  ])('at latitude %d on %s is offered until %s', async (lat, day, until) => {
    expect((await offerOn(await aColony({ lat, lon: 0 }), day))?.usualEnd).toBe(until)
  })

  it('is offered once a winter', async () => {
    const colony = await aColony()
    const offer = await offerOn(colony, '2027-11-01')
    await colony.write((writer) => closeOffer(writer, offer))

    expect(await offerOn(colony, '2028-01-20')).toBeNull()
    expect(await offerOn(colony, '2028-11-01')).not.toBeNull()
  })

  it('ends by itself', async () => {
    const colony = await aColony()
    const offer = await offerOn(colony, '2027-01-05')
    await colony.write((writer) => startRest(writer, offer, '2027-03-15'))

    expect(await colony.reasonsOn('03-15')).toEqual([])
    expect(await colony.reasonsOn('03-16')).toEqual(['inspectionDue'])
  })
})

it.each([
  ['takes back the empty weight that it filled in', 52, null],
  ['leaves an empty weight that was corrected since', 25, 25],
])('undoing a yard’s weighing %s', async (_what, emptyKg, left) => {
  const { read, write, hive } = await aColony()
  const stored = () => read((db) => findRecord(db, 'hive', hive.id))
  const list = { at: on('09-10'), byHive: { [hive.id]: 60 }, emptyByType: { national: 52 } }
  const actId = await write((writer) => weighYard(writer, [hive], list))
  const weighed = await stored()
  await write((writer) =>
    setHiveFigures(writer, weighed, { emptyKg, frameKg: 2, winterTargetKg: null }),
  )

  await write((writer) => undoAct(writer, { actId }))

  expect((await stored()).emptyKg).toBe(left)
})
