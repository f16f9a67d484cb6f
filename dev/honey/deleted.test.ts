import { describeLotWeight, honeyTotal } from '@broodbook/domain/honey'
import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { describe, expect, it } from 'vitest'
import { readPortions, removeHive } from '@/core/data'
import { readWholeJournal } from '@/core/journal'
import { findLotTrace } from '@/features/honey/queries'
import { readSeasonRecords } from '@/features/season/queries'
import { accountWith } from '../archives/account'
import { everywhere, honeyOnScreens, SEASON } from './screens'
import { extraction, noon } from './yard'

async function remove(journal, hives) {
  for (const { id } of hives) await journal.write((writer) => removeHive(writer, id))
}

async function honeyOf(journal, hive) {
  return honeyTotal(await journal.read((db) => readPortions(db, { hiveIds: [hive.id] })))
}

async function uncountedLots(journal) {
  const { now } = await journal.read((db) => readSeasonRecords(db, { now: SEASON, before: SEASON }))
  return now.uncountedLots
}

it('takes a deleted hive’s share out of every total, and says so', async () => {
  const { journal, hives, lot } = await extraction()

  await remove(journal, [hives[2]])

  expect(await journal.read(honeyOnScreens)).toEqual(everywhere(45))
  expect(await uncountedLots(journal)).toBe(1)
  expect(await journal.read((db) => findLotTrace(db, lot.id))).toMatchObject({
    lot: { lotKg: 90 },
    warnings: ['hiveDeleted'],
  })
})

it('leaves the last hive of a lot its own share, as an estimate', async () => {
  const { journal, hives } = await extraction()

  await remove(journal, hives.slice(1))

  expect(await honeyOf(journal, hives[0])).toMatchObject({ kg: 15, isEstimate: true })
})

it('gives nobody a deleted hive’s harvest, even when the lot is weighed again', async () => {
  const { journal, add, hives, lot } = await extraction()
  const harvest = { kind: 'harvest', hiveId: hives[2].id, at: noon('2025-07-01') } as const
  await add('event', { ...harvest, honeyKg: 30, lotId: lot.id })

  await remove(journal, [hives[2]])
  await journal.write((writer) => writer.update('honeyLot', lot.id, { lotKg: 150 }))

  expect(await honeyOf(journal, hives[0])).toMatchObject({ kg: 20 })
})

it('tells the season of a lot that has lost all of its takes', async () => {
  const { journal, takes } = await extraction()
  expect(await uncountedLots(journal)).toBe(0)

  for (const { id } of takes) await journal.write((writer) => writer.remove('honeyTake', id))

  expect(await uncountedLots(journal)).toBe(1)
})

describe('a lot with no weight of its own', () => {
  async function unweighedLot() {
    const yard = await extraction()
    await yard.journal.write((writer) => writer.update('honeyLot', yard.lot.id, { lotKg: null }))
    return yard
  }

  async function weightShown(journal, lot) {
    const trace = await journal.read((db) => findLotTrace(db, lot.id))
    return describeLotWeight(trace, DEFAULT_PREFERENCES)
  }

  it('still weighs what a deleted hive’s harvest did', async () => {
    const { journal, add, hives, lot } = await unweighedLot()
    await add('event', { kind: 'harvest', hiveId: hives[0].id, honeyKg: 10, lotId: lot.id })
    await add('event', { kind: 'harvest', hiveId: hives[2].id, honeyKg: 20, lotId: lot.id })

    await remove(journal, [hives[2]])

    expect(await weightShown(journal, lot)).toMatch(/^30\skg so far$/)
  })

  it('still waits for the weight of deleted hives’ takes', async () => {
    const { journal, hives, lot } = await unweighedLot()

    await remove(journal, hives)

    expect(await weightShown(journal, lot)).toBe('Not weighed yet')
  })
})

describe('an archive', () => {
  async function accountWithLot() {
    const { journal } = await extraction()
    const account = await accountWith(await journal.read(readWholeJournal))
    async function removeH3() {
      const { hive } = await account.records()
      await remove(account.journal, [hive.find(({ name }) => name === 'H3')])
    }
    return { ...account, removeH3 }
  }

  async function restoreH3() {
    const account = await accountWithLot()
    const zip = await account.exportZip()
    await account.removeH3()
    await account.restore(zip)
    return account
  }

  it('keeps a deleted hive’s part from the others', async () => {
    const account = await accountWithLot()
    await account.removeH3()
    const other = await accountWith()

    await other.restore(await account.exportZip())

    expect(await other.journal.read(honeyOnScreens)).toEqual(everywhere(45))
  })

  it('makes the lot whole when it brings the hive back', async () => {
    const { journal } = await restoreH3()

    expect(await journal.read(honeyOnScreens)).toEqual(everywhere(90))
    expect(await uncountedLots(journal)).toBe(0)
  })

  it('leaves one part out when that hive is deleted again', async () => {
    const { journal, removeH3 } = await restoreH3()

    await removeH3()

    expect(await journal.read(honeyOnScreens)).toEqual(everywhere(45))
  })
})
