import { adderTo, emptyJournal } from '@broodbook/dev/testing/journal'
import { expect, it } from 'vitest'
import { InvalidFields } from '@/core/journal'
import { readLastUses, readTreatments } from './events'

const noon = (day) => `${day}T12:00:00.000Z`

async function hive() {
  const journal = await emptyJournal()
  const add = adderTo(journal)
  const { id: hiveId } = await add('hive')
  const given = { hiveId, kind: 'treatment', product: 'Strips', at: noon('2024-01-01') }
  return { journal, hiveId, treat: (fields) => add('event', { ...given, ...fields }) }
}

it.each([
  [{}, 0],
  [{ lastDayOn: '2026-05-01' }, 1],
  [{ withdrawalDays: 1000 }, 1],
  [{ withdrawalEndsOn: '2026-05-01' }, 1],
  [{ lastDayOn: '2026-04-01', withdrawalDays: 30 }, 1],
  [{ lastDayOn: '2026-04-01', withdrawalDays: 20 }, 0],
])('reads an old treatment only if it lasts until the day: %o', async (fields, count) => {
  const { journal, hiveId, treat } = await hive()
  await treat(fields)

  expect(await journal.read((db) => readTreatments(db, [hiveId], '2026-05-01'))).toHaveLength(count)
})

it.each(['at', 'lastDayOn', 'withdrawalEndsOn'])(
  'keeps the word “now”, which SQLite cannot index, out of %s',
  async (field) => {
    const { journal, treat } = await hive()
    const { id } = await treat({})

    await expect(
      journal.write((writer) => writer.update('event', id, { [field]: 'now' })),
    ).rejects.toThrow(InvalidFields)
  },
)

it('offers the products of one kind, newest first and however they are capitalised', async () => {
  const { journal, treat } = await hive()
  await treat({ product: 'strips' })
  await treat({ product: 'Acid', at: noon('2025-01-01') })
  await treat({ product: 'Strips', at: noon('2026-01-01') })
  await treat({ kind: 'feeding', product: null, feedType: 'fondant', amountKg: 1 })

  expect(await journal.read((db) => readLastUses(db, 'treatment'))).toMatchObject([
    { product: 'Strips' },
    { product: 'Acid' },
  ])
})
