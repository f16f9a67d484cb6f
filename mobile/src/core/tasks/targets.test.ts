import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { expect, it } from 'vitest'
import { placeName } from '@/core/data'
import { readTargets, searchTargets } from './targets'

async function found(search: string) {
  const journal = await emptyJournal()
  await journal.write(async (writer) => {
    const add = adder(writer)
    const orchard = await add('apiary', { name: 'Orchard' })
    const garden = await add('apiary', { name: 'Garden' })
    await add('hive', { apiaryId: garden.id, name: 'H1', status: 'dead' })
    await add('hive', { apiaryId: orchard.id, name: 'H10' })
    await add('hive', { apiaryId: orchard.id, name: 'H2' })
  })
  return searchTargets(await journal.read(readTargets), search).map(placeName)
}

it('offers apiaries, then living hives as people count, and no dead ones', async () => {
  expect(await found('')).toEqual(['Garden', 'Orchard', 'H2 · Orchard', 'H10 · Orchard'])
})

it('finds a hive by words from its own name and its apiary’s', async () => {
  expect(await found('orch h1')).toEqual(['H10 · Orchard'])
})
