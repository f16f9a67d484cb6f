import { adderTo, emptyJournal } from '@broodbook/dev/testing/journal'
import { inDays } from '@broodbook/dev/testing/records'
import { fromSummary, scopeOf, SENT_SERIES, toSummary } from '@broodbook/domain/assistant'
import { dayOf } from '@broodbook/domain/dates'
import { cutoffFor } from '@broodbook/domain/hives'
import { expect, it } from 'vitest'
import { chooseRecords } from './chooseRecords'
import { readExtract } from './readExtract'

async function yard() {
  const journal = await emptyJournal()
  const add = adderTo(journal)
  const apiary = await add('apiary', { lat: 52.0625, lon: -2.71875, notes: 'Behind the church' })
  const h1 = await add('hive', { apiaryId: apiary.id, name: 'H1' })
  const h10 = await add('hive', { apiaryId: apiary.id, name: 'H10' })
  async function summarise(question = 'How are they?') {
    const extract = await journal.read((db) =>
      readExtract(db, (all) => scopeOf(question, all), new Date()),
    )
    return toSummary(extract)
  }
  return { journal, add, h1: h1.id, h10: h10.id, summarise }
}

it('sends only the last 12 months of the hive that is named', async () => {
  const { add, h1, h10, summarise } = await yard()
  const recent = await add('inspection', {
    hiveId: h1,
    at: inDays(-364),
    eggsSeen: false,
    framesOfBees: 0,
  })
  await add('inspection', { hiveId: h1, at: inDays(-367) })
  await add('inspection', { hiveId: h10, at: inDays(-1) })

  const { records } = fromSummary(await summarise('How is H1?'))

  expect(records).toMatchObject({ hive: [{ name: 'H1' }], inspection: [recent] })
})

it('sends no coordinates, directions or photos', async () => {
  const { add, h1, summarise } = await yard()
  await add('inspection', { hiveId: h1, at: inDays(-1), photoKeys: [crypto.randomUUID()] })

  expect(JSON.stringify(await summarise())).not.toMatch(/52\.0625|2\.71875|church|photo/i)
})

it('sends a hive as queenless when its last queen is too long gone to be sent', async () => {
  const { add, h1, summarise } = await yard()
  await add('queen', { hiveId: h1, endedOn: dayOf(inDays(-400)) })

  const { records } = fromSummary(await summarise('H1'))

  expect(records).toMatchObject({ hive: [{ status: 'queenless' }], queen: [] })
})

it('sends an old treatment only while its withdrawal still runs', async () => {
  const { add, h1, summarise } = await yard()
  const old = { hiveId: h1, kind: 'treatment', product: 'Strips', at: inDays(-400) } as const
  const running = await add('event', { ...old, withdrawalDays: 500 })
  await add('event', { ...old, withdrawalDays: 30 })

  expect(fromSummary(await summarise()).records.event).toEqual([running])
})

it('drops the oldest records past 5,000, but keeps each hive’s latest', async () => {
  const { journal, add, h1, h10, summarise } = await yard()
  const onlyVisit = await add('inspection', { hiveId: h10, at: inDays(-300) })
  await add('inspection', { hiveId: h1, at: inDays(-200) })
  await add('inspection', { hiveId: h1, at: inDays(-100) })
  const recent = Array(4996).fill({ fields: { hiveId: h1, at: inDays(-1) } })
  await journal.write((writer) => writer.createMany('inspection', recent))

  const summary = await summarise()

  expect(summary.records).toHaveLength(5000)
  expect(summary.leftOut).toEqual({ count: 2, through: dayOf(inDays(-100)) })
  expect(JSON.stringify(summary)).toContain(onlyVisit.id)
})

it('drops a recent note before an old open task or a reigning queen', async () => {
  const { journal, add, h1 } = await yard()
  const queen = await add('queen', { hiveId: h1, startedOn: dayOf(inDays(-900)) })
  const task = await add('task', { hiveId: h1, dueAt: inDays(-500) })
  await add('task', { hiveId: h1, dueAt: inDays(30) })
  await add('event', { hiveId: h1, at: inDays(-1), note: 'Wasps' })
  const reach = {
    hiveIds: [h1],
    apiaryIds: [],
    series: SENT_SERIES,
    since: cutoffFor(365, new Date()),
    today: dayOf(new Date()),
  }

  const { idsOf, leftOut } = await journal.read((db) => chooseRecords(db, { ...reach, room: 2 }))

  expect([...idsOf.values()].flat()).toEqual([queen.id, task.id])
  expect(leftOut).toEqual({ count: 2, through: dayOf(inDays(-1)) })
})
