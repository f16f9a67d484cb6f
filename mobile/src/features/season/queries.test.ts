import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { localTime } from '@broodbook/dev/testing/records'
import { seasonOf } from '@broodbook/domain/season'
import { expect, it } from 'vitest'
import { readSeasons } from '@/core/data'
import { readSeasonRecords } from './queries'

const journal = await emptyJournal()
await journal.write(async (writer) => {
  const add = adder(writer)
  const { id: apiaryId } = await add('apiary', { lat: -41.3, lon: 173.1 })
  const { id: hiveId } = await add('hive', { apiaryId })
  const dead = await add('hive', { apiaryId, name: 'H2', status: 'dead' })
  const deleted = await add('hive', { apiaryId, name: 'H3' })
  const at = localTime('2026-08-10T12:00')

  await add('event', { hiveId, kind: 'harvest', honeyKg: 7, at: localTime('2026-06-30T23:59') })
  await add('event', { hiveId, kind: 'harvest', honeyKg: 9, at: localTime('2026-07-01T00:00') })
  await add('event', { hiveId: dead.id, kind: 'colonyChange', change: 'died', at })
  for (const id of [hiveId, dead.id, deleted.id]) {
    await add('event', { hiveId: id, kind: 'feeding', feedType: 'fondant', amountKg: 2.5, at })
  }
  await writer.remove('hive', deleted.id)
})

const seasons = { now: seasonOf(2026, 'south'), before: seasonOf(2025, 'south') }
const { now, before } = await journal.read((db) => readSeasonRecords(db, seasons))

it('offers a southern keeper each season since the first harvest', async () => {
  const offered = await journal.read((db) => readSeasons(db, '2027-01-08'))

  expect(offered.map((both) => both.now.name)).toEqual(['2026/27', '2025/26'])
})

it('parts two seasons at the keeper’s own midnight', () => {
  expect([before.harvests, now.harvests]).toMatchObject([[{ kg: 7 }], [{ kg: 9 }]])
})

it('adds up the feed of dead hives too, and not of deleted ones', () => {
  expect(now.feeds).toEqual([{ feedType: 'fondant', kg: 5 }])
})

it('counts a death in August as a southern winter loss', () => {
  expect(now.losses).toEqual({ wintered: 2, lost: 1 })
})
