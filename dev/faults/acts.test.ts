import { dayOf } from '@broodbook/domain/dates'
import { afterAll, describe, expect, it } from 'vitest'
import { editInAct, readAct, readHiveSummaries, startAct, undoAct } from '@/core/data'
import { events } from '@/core/journal'
import { retryFailures } from '@/core/sync'
import { mergeHive } from '@/features/events/colonyChanges'
import { localTime } from '../testing/records'
import { startServer } from '../testing/server'
import { twoPhones, type Phone } from './phones'

const server = await startServer()
afterAll(() => server.stop())

const BEFORE = ['H1 active 2024', 'H2 active none']
const MERGED = ['H2 active 2024', 'H1 merged none']

const hivesOn = async (phone: Phone) =>
  (await phone.read(readHiveSummaries)).map(
    ({ name, status, queen }) => `${name} ${status} ${queen?.year ?? 'none'}`,
  )

/** Both phones know that H1 went into H2 on 14 May, with its queen. */
async function afterMerge() {
  const phones = await twoPhones(server)
  const { home, h1, h2, syncBoth } = phones
  const queen = await home.add('queen', { hiveId: h1.id })
  const actId = await home.write(async (writer) => {
    const act = startAct(writer)
    const details = { at: localTime('2026-05-14T12:00'), note: '', photoKeys: [] }
    await mergeHive(act, h1.id, { ...details, otherHiveId: h2.id, queenGoes: true })
    return act.actId
  })
  await syncBoth()
  const [entry] = (await home.read((db) => readAct(db, { actId }))).made.event
  return {
    ...phones,
    herEnd: async () => (await home.find('queen', queen.id))?.endedOn,
    undo: (phone: Phone) => phone.write((writer) => undoAct(writer, { actId })),
    redate: (phone: Phone, time: string) =>
      phone.write((writer) => editInAct(writer, 'event', entry, { at: localTime(time) })),
  }
}

it('lists nothing when both phones undo one act', async () => {
  const { home, yard, undo, syncBoth } = await afterMerge()
  await undo(home)
  await undo(yard)

  await syncBoth()

  expect([await hivesOn(home), await yard.failures()]).toEqual([BEFORE, []])
})

it('gives all of an act the later of two new dates, even if that kept the day', async () => {
  const { home, yard, redate, herEnd, syncBoth } = await afterMerge()
  await redate(home, '2026-05-10T12:00')
  await redate(yard, '2026-05-14T08:00')

  await syncBoth()

  const [{ at }] = await home.read((db) => db.select().from(events))
  expect(await herEnd()).toBe(dayOf(at))
})

it('brings the queen back although another phone goes on to re-date the undone act', async () => {
  const { home, yard, undo, redate, syncBoth } = await afterMerge()
  await undo(home)
  await home.sync()
  await redate(yard, '2026-05-10T12:00')

  await syncBoth()

  expect(await hivesOn(home)).toEqual(BEFORE)
})

describe('an undo of an act that another phone has re-dated unseen', () => {
  async function afterRefusal() {
    const phones = await afterMerge()
    await phones.redate(phones.home, '2026-05-10T12:00')
    await phones.home.sync()
    await phones.undo(phones.yard)
    await phones.syncBoth()
    return phones
  }

  it('leaves the act whole, with its new date', async () => {
    const { home, herEnd } = await afterRefusal()

    expect([await hivesOn(home), await herEnd()]).toEqual([MERGED, '2026-05-10'])
  })

  it('is done whole by one "Delete anyway"', async () => {
    const { home, yard, syncBoth } = await afterRefusal()
    const [failure] = await yard.failures()

    await yard.write((writer) => retryFailures(writer, [failure]))
    await syncBoth()

    expect([await hivesOn(home), await yard.failures()]).toEqual([BEFORE, []])
  })
})
