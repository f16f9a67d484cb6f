import { newKeeper, type Keeper } from '@broodbook/dev/testing/keeper'
import { inDays } from '@broodbook/dev/testing/records'
import { startServer, type TestServer } from '@broodbook/dev/testing/server'
import { aSummary } from '@broodbook/dev/testing/summary'
import type { Answer } from '@broodbook/domain/assistant'
import { afterAll, beforeAll, expect, it } from 'vitest'

let server: TestServer
let keeper: Keeper

beforeAll(async () => {
  server = await startServer()
  keeper = await newKeeper(server)
})
afterAll(() => server.stop())

const { summary, add, h1, h10, apiaryId } = aSummary()
const dead = add('hive', { apiaryId, name: 'H2', status: 'dead' })
const lastOfH1 = add('inspection', { hiveId: h1, at: inDays(-2), queenSeen: 'no' })
const earlierOfH1 = add('inspection', { hiveId: h1, at: inDays(-9), queenSeen: 'no' })
const lastOfH10 = add('inspection', {
  hiveId: h10,
  at: inDays(-2),
  queenSeen: 'no',
  note: 'A wasp got in. Queen shy.',
})
add('inspection', { hiveId: h1, at: inDays(-16), queenSeen: 'no' })
add('inspection', { hiveId: h10, at: inDays(-9), queenSeen: 'yes' })
add('inspection', { hiveId: dead, at: inDays(-2), queenSeen: 'no' })
add('inspection', { hiveId: dead, at: inDays(-9), queenSeen: 'no' })

function post(question: string, more = {}, asker = keeper) {
  return asker.http.post<Answer>('/assistant', {
    question,
    summary: { records: summary.records },
    ...more,
  })
}

async function cited(question: string, more = {}) {
  return (await post(question, more)).data.citations.map(({ recordId }) => recordId)
}

it.each([
  'Which hives had no queen seen in the last two inspections?',
  'where was the queen not spotted in the last 2 inspectons',
  '¿Dónde no vi la reina en las dos últimas visitas?',
])('cites exactly the two inspections for “%s”', async (question) => {
  expect(await cited(question)).toEqual([lastOfH1, earlierOfH1])
})

it('does not bring H10 into a question about H1', async () => {
  expect(await cited('What happened in H1 last time?')).toEqual([lastOfH1])
})

it.each(['Which hives are losing weight?', '¿Qué colmenas están perdiendo peso?'])(
  'cites no hive that gained for “%s”',
  async (question) => {
    const yard = aSummary()
    const weigh = (hiveId: string, day: number, weightKg: number) =>
      yard.add('inspection', { hiveId, at: inDays(day), weightKg })
    const falling = [weigh(yard.h10, -9, 40), weigh(yard.h10, -2, 38)]
    weigh(yard.h1, -9, 40)
    weigh(yard.h1, -2, 44)

    expect(await cited(question, { summary: yard.summary })).toEqual(falling)
  },
)

it('finds a word in the notes', async () => {
  expect(await cited('Where did I see wasps?')).toEqual([lastOfH10])
})

it('says so when no note holds the word', async () => {
  const { data } = await post('Which notes mention Bären?')

  expect(data.text).toBe('Notes (“Bären”)\nI found no matching record.')
})

it.each([
  ['a negated note', 'Which notes do not mention wasps?'],
  ['an exception', 'Which hives except H1 need attention?'],
  ['the past of a present state', 'Which hives were queenless?'],
  ['stores, not harvest', 'How much honey is in H1?'],
  ['advice', 'How do I count mites?'],
  ['an unknown name', 'When did I last inspect Rosemary?'],
  ['no words', '???'],
])('declines %s, and offers the suggestions', async (_kind, question) => {
  const { data } = await post(question)

  expect(data.citations).toEqual([])
  expect(data.text).toMatch(
    /Try one of these:.*\n• (Which hives need attention|What work is due this week)\?/s,
  )
})

it.each([
  ['When did I last inspect H99?', 'H99'],
  ['When did I last inspect hive A?', 'A'],
  ['Was the queen not seen in hive 3 at the last inspection?', '3'],
])('answers “%s” by saying that there is no such hive', async (question, name) => {
  expect((await post(question)).data.text).toContain(`no hive or apiary called “${name}”`)
})

it('gives no dose', async () => {
  expect((await post('What dose of oxalic acid for H1?')).data.text).toContain('I give no doses.')
})

it('answers in the account’s language when the request names none', async () => {
  const french = await newKeeper(server)
  await french.http.patch('/account', { locale: 'fr' })

  expect((await post('Which tasks are overdue?', {}, french)).data.text).toEqual(
    expect.stringMatching(/^En retard\n0 tâche/),
  )
})

it('passes over records that are broken or deleted', async () => {
  const inspection = (fields: object) => ({
    type: 'inspection',
    id: crypto.randomUUID(),
    fields: { hiveId: h1, ...fields },
  })
  const broken = [
    null,
    7,
    { type: 'constructor' },
    inspection({ at: 'soon' }),
    inspection({ at: inDays(0), deletedAt: inDays(0) }),
  ]
  const request = { summary: { records: [...broken, ...summary.records] } }

  expect(await cited('When did I last inspect H1?', request)).toEqual([lastOfH1])
})

it('answers in spite of a time zone that it does not know', async () => {
  const request = { timeZone: 'Mars/Olympus' }

  expect(await cited('When did I last inspect H1?', request)).toEqual([lastOfH1])
})

it('refuses more than 5,000 records', async () => {
  expect((await post('Mites?', { summary: { records: Array(5001).fill({}) } })).status).toBe(413)
})

it('refuses an empty question', async () => {
  expect(await post(' ')).toMatchObject({ status: 422, data: { fields: { question: 'required' } } })
})

it('answers an older app, which sends fewer preferences', async () => {
  const { data } = await post('How heavy is the mite load?', { preferences: { locale: 'en' } })

  expect(data.text).toBe('Mites · latest\nI found no matching record.')
})

it('offers the nearest readings of a question that asks two things', async () => {
  const { data } = await post('Eggs and mites in H1?')

  expect(data.reading?.offers.slice(0, 2)).toMatchObject([
    { label: 'H1 — Eggs seen · latest', query: { measure: 'eggs', hiveIds: [h1] } },
    { label: 'H1 — Mites · latest', query: { measure: 'mites', hiveIds: [h1] } },
  ])
})

it('asks whether “And treated?” keeps the “not” of the question before', async () => {
  const previous = { measure: 'feeding', operation: 'without' }

  const { data } = await post('And treated?', { chat: { previous } })

  expect(data.reading?.offers.slice(0, 2)).toMatchObject([
    { query: { measure: 'treatment', operation: 'without' } },
    { query: { measure: 'treatment', operation: 'with' } },
  ])
})

it('hands a question about the weather back to the phone, which knows where the hives are', async () => {
  const { data } = await post('Will it rain?', { chat: {} })

  expect(data.reading).toMatchObject({ query: { measure: 'forecast' }, next: 'answerOnPhone' })
})

it('tells release 1.0 that it did not send what a question needs', async () => {
  expect((await post('Will it rain?')).data.text).toMatch(/^Your app did not send what this needs/)
})

it('answers release 1.0 from the harvests that it sends', async () => {
  const yard = aSummary()
  yard.add('event', { hiveId: yard.h1, at: inDays(-2), kind: 'harvest', honeyKg: 12 })

  const { data } = await post('How much honey did I harvest?', { summary: yard.summary })

  expect(data.text).toContain('In all: 12 kg')
})
