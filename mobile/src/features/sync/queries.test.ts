import { deletionOf } from '@broodbook/dev/testing/changes'
import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { creation } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { draftKeyOf, moveDraft, outbox, readStrandedDrafts, writeLocal } from '@/core/journal'
import { discardedWith, takeRecords } from '@/core/sync'
import { readFailed } from './queries'

/** H1 has a queen with an unsent observation, and then another phone deletes it. */
async function loseHive() {
  const journal = await emptyJournal()
  const { hive, queen } = await journal.write(async (writer) => {
    const add = adder(writer)
    const hive = await add('hive', { name: 'H1' })
    const queen = await add('queen', { hiveId: hive.id })
    await writer.db.delete(outbox)
    await add('queenObservation', { queenId: queen.id })
    await add('inspection', { hiveId: hive.id })
    await writer.db.update(outbox).set({ refusal: { code: 'missing_parent' } })
    await takeRecords(writer.db, [deletionOf(creation('hive', hive))])
    await takeRecords(writer.db, [deletionOf(creation('queen', queen))])
    return { hive, queen }
  })
  const keep = (key: string, values: object) =>
    journal.write(({ db }) => writeLocal(db, key, values))
  return { journal, hive, queen, keep }
}

it('names the deleted hive of each refused record, also through its queen', async () => {
  const { journal } = await loseHive()

  const { records } = await journal.read(readFailed)

  expect(records.map(({ place }) => place)).toEqual(['H1', 'H1'])
})

it('lists the drafts of any form under a deleted hive, and no others', async () => {
  const { journal, hive, queen, keep } = await loseHive()
  await keep(`draft count ${hive.id}`, { finalCount: 12 })
  await keep(draftKeyOf('event', hive.id, 'treatment'), { product: 'Apivar' })
  await keep(draftKeyOf('queenObservation', queen.id), { text: 'Limping' })
  await keep(draftKeyOf('task', 'an-edited-task'), { hiveId: hive.id })
  await keep(draftKeyOf('inspection', 'another-hive'), { note: 'Calm' })

  const { drafts } = await journal.read(readFailed)

  expect(drafts.map(({ type, place }) => `${type} ${place.name}`).sort()).toEqual([
    'event H1',
    'queenObservation H1',
    'task H1',
    'varroaCount H1',
  ])
})

it('does not move a draft over another', async () => {
  const { journal, hive, keep } = await loseHive()
  await keep(draftKeyOf('inspection', hive.id), { note: 'Stranded' })
  await keep(draftKeyOf('inspection', 'another-hive'), { note: 'Calm' })
  const [draft] = await journal.read(readStrandedDrafts)

  const isMoved = await journal.write(({ db }) => moveDraft(db, draft, 'another-hive'))

  expect([isMoved, await journal.read(readStrandedDrafts)]).toEqual([false, [draft]])
})

it('looks at each of many failures once to find what goes with them all', () => {
  let looks = 0
  const failures = Array.from({ length: 500 }, (_, index) => ({
    id: String(index),
    type: 'inspection',
    kind: 'creation',
    get fields() {
      looks += 1
      return { hiveId: 'gone' }
    },
  }))

  for (const failure of failures) discardedWith(failure, failures)

  expect(looks).toBe(500)
})
