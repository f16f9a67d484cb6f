import { randomUUID } from 'node:crypto'
import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { expect, it } from 'vitest'
import { lostTexts } from '@/core/journal'
import { readUnsentWork } from './leaving'

it('counts an unsent record once however often it was edited, and each of its photos', async () => {
  const journal = await emptyJournal()
  const photoKeys = [randomUUID(), randomUUID()]
  const { id } = await journal.write((writer) => adder(writer)('inspection', { photoKeys }))
  await journal.write((writer) => writer.update('inspection', id, { note: 'Calm' }))

  expect(await journal.read(readUnsentWork)).toEqual({ records: 1, photos: 2 })
})

it('counts a text that lost to another phone’s, which the server does not have', async () => {
  const journal = await emptyJournal()
  await journal.write(({ db }) =>
    db
      .insert(lostTexts)
      .values({ type: 'inspection', id: randomUUID(), field: 'note', text: 'Calm' }),
  )

  expect(await journal.read(readUnsentWork)).toEqual({ records: 1, photos: 0 })
})
