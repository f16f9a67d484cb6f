import { expect, it } from 'vitest'
import { moveHives, startAct } from '@/core/data'
import { readDeclaration } from '@/features/declarations/queries'
import { findYardHistory } from '@/features/yardHistory/queries'
import { extraction, noon } from './yard'

async function afterMigration() {
  const yard = await extraction()
  const { journal, add, hives, home } = yard
  await journal.write((writer) =>
    moveHives(startAct(writer), hives, home.id, { at: noon('2025-09-01') }),
  )
  return {
    ...yard,
    declared: (day) => journal.read((db) => readDeclaration(db, day)),
    seasonsAt: async ({ id }) => (await journal.read((db) => findYardHistory(db, id)))?.seasons,
    async feed(some, day) {
      for (const { id } of some)
        await add('event', { hiveId: id, kind: 'feeding', amountKg: 2, at: noon(day) })
    },
    change: (change, day) =>
      add('event', { hiveId: hives[0].id, kind: 'colonyChange', change, at: noon(day) }),
  }
}

it('keeps an apiary’s work and honey after its hives have left', async () => {
  const { seasonsAt, feed, hives, moor } = await afterMigration()
  await feed(hives, '2025-08-01')

  expect(await seasonsAt(moor)).toMatchObject([
    {
      honey: { kg: 90, isEstimate: false },
      entries: [{ type: 'departure' }, { type: 'work' }, { type: 'honey' }],
    },
  ])
})

it('shows the new apiary neither their past nor the work on one hive', async () => {
  const { seasonsAt, feed, hives, home } = await afterMigration()
  await feed(hives, '2025-08-01')
  await feed([hives[0]], '2025-09-10')

  expect(await seasonsAt(home)).toMatchObject([
    { honey: { kg: 0 }, entries: [{ type: 'arrival' }] },
  ])
})

it.each([
  ['2025-08-31', 'Moor'],
  ['2025-09-01', 'Home'],
])('counts the colonies of %s at %s', async (day, name) => {
  const { declared } = await afterMigration()

  expect((await declared(day)).apiaries).toMatchObject([{ name, colonies: 3 }])
})

it('finds the year’s highest number, which no single count need show', async () => {
  const { journal, declared, add, change, hives, home } = await afterMigration()
  await add('hive', { apiaryId: home.id, name: 'Swarm', establishedOn: '2025-05-20' })
  await change('died', '2025-10-01')
  await journal.write((writer) => writer.update('hive', hives[0].id, { status: 'dead' }))

  expect(await declared('2025-12-31')).toMatchObject({
    colonies: 3,
    highest: { colonies: 4, firstOn: '2025-05-20' },
  })
})

it('counts one colony in a hive that is restocked on the day of a death', async () => {
  const { declared, change } = await afterMigration()
  await change('died', '2025-10-01')
  await change('restocked', '2025-10-01')

  expect((await declared('2025-12-31')).highest.colonies).toBe(3)
})

it('lists no empty box among the movements', async () => {
  const { journal, declared, change, hives } = await afterMigration()
  await change('died', '2025-08-01')
  await journal.write((writer) => writer.update('hive', hives[0].id, { status: 'dead' }))

  expect((await declared('2025-12-31')).movements).toMatchObject([
    {
      day: '2025-09-01',
      from: { name: 'Moor' },
      to: { name: 'Home' },
      hives: [{ name: 'H2' }, { name: 'H3' }],
    },
  ])
})

it.each([
  ['this season and the last', '2027-05-01', ['2026']],
  ['all of it, if those two are empty', '2029-05-01', ['2026', '2025']],
])('opens an apiary’s timeline with %s', async (_what, today, names) => {
  const { journal, add, moor } = await extraction()
  await add('apiaryNote', { apiaryId: moor.id, at: noon('2026-01-01') })

  const history = await journal.read((db) => findYardHistory(db, moor.id, today))

  expect(history?.seasons.map(({ season }) => season.name)).toEqual(names)
})

it('declares one colony in a hive that got new bees with no end to the old ones', async () => {
  const { declared, change, journal, hives } = await afterMigration()
  await change('restocked', '2025-09-10')
  await change('died', '2025-10-10')
  await journal.write((writer) => writer.update('hive', hives[0].id, { status: 'dead' }))

  expect(await declared('2025-11-01')).toMatchObject({ colonies: 2, highest: { colonies: 3 } })
})
