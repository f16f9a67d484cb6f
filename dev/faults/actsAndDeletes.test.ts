import { afterAll, expect, it } from 'vitest'
import { editInAct, moveHives, readAct, startAct, undoAct } from '@/core/data'
import { retryFailures } from '@/core/sync'
import { split } from '../acts/doings'
import { noonOf } from '../acts/yard'
import { startServer } from '../testing/server'
import { phoneOf, twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

/** Both phones know that H1 was split on 14 May, and that its queen went to the new hive. */
async function afterSplit() {
  const phones = await twoPhones(server)
  const { home, h1, syncBoth } = phones
  const queen = await home.add('queen', { hiveId: h1.id })
  const ref = await home.write(async (writer) => {
    const act = startAct(writer)
    await split(act, h1, noonOf('2026-05-14'))
    return { actId: act.actId }
  })
  await syncBoth()
  const readMade = async () => (await home.read((db) => readAct(db, ref))).made
  return { ...phones, queen, ref, readMade, made: await readMade() }
}

it('gives the queen back when a refused undo ends with "Delete anyway" on the new hive', async () => {
  const { home, yard, queen, ref, made, syncBoth } = await afterSplit()
  await home.add('queenObservation', { queenId: made.queen[0].id })
  await yard.write((writer) => undoAct(writer, ref))
  await syncBoth()

  await yard.write((writer) => retryFailures(writer, [{ id: made.hive[0].id, kind: 'deletion' }]))
  await syncBoth()

  expect(await home.find('queen', queen.id)).toMatchObject({ endedOn: null, endActId: null })
})

it('gives a hive whose delete is refused the date that its act got meanwhile', async () => {
  const { home, yard, h1, made, readMade, syncBoth } = await afterSplit()
  const entry = made.event.find(({ hiveId }) => hiveId === h1.id)
  const at = noonOf('2026-05-10')
  await home.add('inspection', { hiveId: made.hive[0].id })
  await yard.write((writer) => writer.remove('hive', made.hive[0].id))
  await yard.write((writer) => editInAct(writer, 'event', entry, { at }))

  await syncBoth()

  expect(await readMade()).toMatchObject({
    event: [{ at }, { at }],
    queen: [{ startedOn: '2026-05-10' }],
  })
})

it('keeps a hive’s new name when the undo of its queen’s arrival is refused', async () => {
  const { home, yard, ref, made, syncBoth } = await afterSplit()
  const hiveId = made.hive[0].id
  await home.add('queenObservation', { queenId: made.queen[0].id })
  await yard.add('inspection', { hiveId })
  await yard.write((writer) => writer.update('hive', hiveId, { name: 'Linden' }))
  await yard.write((writer) => undoAct(writer, ref))

  await syncBoth()

  expect(await home.find('hive', hiveId)).toMatchObject({ name: 'Linden', status: 'active' })
})

it('keeps a name that a third phone typed between an undo and its refusal', async () => {
  const { keeper, home, yard, h1, syncBoth } = await twoPhones(server)
  const third = await phoneOf(server, keeper)
  const ref = await home.write(async (writer) => {
    const act = startAct(writer)
    await moveHives(act, [{ id: h1.id, name: 'Oak' }], h1.apiaryId, { at: noonOf('2026-05-14') })
    return { actId: act.actId }
  })
  await syncBoth()
  await third.sync()
  const [entry] = (await home.read((db) => readAct(db, ref))).made.event
  await yard.write((writer) => undoAct(writer, ref))
  await home.write((writer) => editInAct(writer, 'event', entry, { at: noonOf('2026-05-10') }))
  await home.sync()
  await third.sync()
  await third.write((writer) => writer.update('hive', h1.id, { name: 'Linden' }))

  await yard.sync()
  await third.sync()

  expect(await third.find('hive', h1.id)).toMatchObject({ name: 'Linden' })
})
