import { BEFORE_ANY_EDIT } from '@broodbook/domain/sync'
import { range } from 'es-toolkit'
import { afterAll, describe, expect, it } from 'vitest'
import { endColony, moveHives, readAct, readHiveSummaries, startAct, undoAct } from '@/core/data'
import { retryFailures } from '@/core/sync'
import { requeen, split } from '../acts/doings'
import { noonOf } from '../acts/yard'
import { startServer } from '../testing/server'
import { twoPhones, type Phone } from './phones'

const server = await startServer()
afterAll(() => server.stop())

const DOINGS = {
  split: (act, hive, day) => split(act, hive, noonOf(day)),
  requeening: (act, hive, day) => requeen(act, hive.id, day),
  death: (act, hive, day) => endColony(act, hive.id, 'dead', { at: noonOf(day) }),
  sale: (act, hive, day) => endColony(act, hive.id, 'sold', { at: noonOf(day) }),
  renaming: (act, { id, apiaryId }, day) =>
    moveHives(act, [{ id, name: day }], apiaryId, { at: noonOf(day) }),
}

function enter(phone: Phone, doing, hive, day) {
  return phone.write(async (writer) => {
    const act = startAct(writer)
    await DOINGS[doing](act, hive, day)
    return { actId: act.actId }
  })
}

describe.each([
  ['split', 'death'],
  ['split', 'requeening'],
  ['requeening', 'death'],
  ['requeening', 'requeening'],
  ['renaming', 'renaming'],
])('a %s and a later %s, each undone on a phone of its own', (first, second) => {
  it.each(['earlier', 'later'])(
    'leave the hive as before, the %s undo arriving first',
    async (leads) => {
      const { home, yard, h1, syncBoth } = await twoPhones(server)
      const queen = await home.add('queen', { hiveId: h1.id })
      const earlier = await enter(home, first, h1, '2026-05-14')
      const later = await enter(home, second, h1, '2026-06-20')
      await syncBoth()
      await home.write((writer) => undoAct(writer, leads === 'earlier' ? earlier : later))
      await yard.write((writer) => undoAct(writer, leads === 'earlier' ? later : earlier))

      await syncBoth()
      const refusedUndos = (await yard.failures()).filter(({ kind }) => kind === 'deletion')
      await yard.write((writer) => retryFailures(writer, refusedUndos))
      await syncBoth()

      expect(await home.read(readHiveSummaries)).toMatchObject([
        { name: 'H1', status: 'active', queen: { year: queen.year } },
        { name: 'H2' },
      ])
    },
  )
})

it('brings the queen back though the phone with the later undo is pages behind', async () => {
  const { home, yard, apiary, h1, syncBoth } = await twoPhones(server)
  const queen = await home.add('queen', { hiveId: h1.id })
  const earlier = await enter(home, 'split', h1, '2026-05-14')
  const death = await enter(home, 'death', h1, '2026-06-20')
  await syncBoth()
  const fields = { apiaryId: apiary.id, at: noonOf('2026-06-21'), note: 'Long. '.repeat(1500) }
  await home.write((writer) =>
    writer.createMany(
      'apiaryNote',
      range(300).map(() => ({ fields })),
    ),
  )
  await home.sync()
  await yard.write((writer) => undoAct(writer, death))
  await home.write((writer) => undoAct(writer, earlier))

  await syncBoth()

  expect((await home.find('queen', queen.id)).endedOn).toBeNull()
})

it.each([BEFORE_ANY_EDIT, 'now'])(
  'keeps a sale that release 1.0 sends back bare, stamped %s',
  async (stamp) => {
    const { keeper, home, h1, syncBoth } = await twoPhones(server)
    const sale = await enter(home, 'sale', h1, '2026-05-14')
    await syncBoth()
    const [{ id, at }] = (await home.read((db) => readAct(db, sale))).made.event
    const fields = { hiveId: h1.id, at, kind: 'colonyChange', change: null }
    const updatedAt = stamp === 'now' ? new Date().toISOString() : stamp

    await keeper.sync([{ type: 'event', id, updatedAt, fields }])
    await syncBoth()

    expect(await home.find('event', id)).toMatchObject({ change: 'sold', ...sale })
  },
)
