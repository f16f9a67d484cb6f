import { expect, it } from 'vitest'
import { importFile } from '../testing/imports'
import { emptyJournal } from '../testing/journal'
import { read, readOne, recordsIn } from './read'

it.each([
  ['Mittel;Menge', 'Thymol;2', { kind: 'treatment', quantity: '2' }],
  [
    'Arzneimittel;Menge pro Volk;Art der Anwendung;Chargen-Nr.',
    'Ameisensäure;200 ml;Schwammtuch;A22',
    { quantity: '200 ml', method: 'Schwammtuch', batchNumber: 'A22' },
  ],
  ['Product;Dose (ml)', 'Oxalic acid;50', { dose: '50 ml' }],
  [
    'Product;Duration;Withdrawal period',
    'Strips;43;10 days',
    { lastDayOn: '2026-09-12', withdrawalEndsOn: '2026-09-22' },
  ],
  [
    'Product;Duration;Withdrawal',
    'Gel;2 weeks;nil',
    { lastDayOn: '2026-08-14', withdrawalDays: 0 },
  ],
  [
    'Product;Withdrawal;Withdrawal until',
    'Gel;0;2026-09-01',
    { withdrawalEndsOn: '2026-09-01', note: 'Withdrawal: 0' },
  ],
  ['Product;Last day', 'Gel;2026-07-31', { product: 'Gel', note: 'Last day: 2026-07-31' }],
  ['Product;Dose;Notes', ';5 ml;Cold', { kind: 'note', note: 'Dose: 5 ml\nCold' }],
  ['Treatment', 'none', { kind: 'note', note: 'Treatment: none' }],
  [
    'Feed;Amount (l)',
    '2:1;3',
    { feedType: 'heavySyrup', amountKg: 3.99, volume: 3, volumeUnit: 'L' },
  ],
  ['Feed;Amount', '1:1;1 gal', { amountKg: expect.closeTo(4.656), volume: 1, volumeUnit: 'gal' }],
  ['Feed;Amount', 'Syrup;2 l', { kind: 'note', note: 'Feed: Syrup\nAmount: 2 l' }],
  ['Honey;Frames', 'two buckets;9', { kind: 'note', note: 'Honey: two buckets\nFrames: 9' }],
  ['Mite drop;Days', '42;7', { finalCount: 42, perDay: 6, severity: 'moderate' }],
  ['Mites;Sample size;Method', '9;200;Sugar shake', { mites: 9, bees: 200, washMethod: 'sugar' }],
  ['Mite count;Mites per 100 bees', '10;2', { mites: 10, bees: 500 }],
  ['Mites per 100 bees', '2%', { mites: 6, bees: 300 }],
  ['Supers taken;Honey lot', '2;L7', { supersTaken: 2, note: 'Honey lot: L7' }],
  ['Honey;Estimate', '12;yes', { honeyKg: 12, isEstimate: true }],
  ['Honey;Honey lot;Variety;Water (%)', '12;L7;Lime;17', { kind: 'harvest', honeyKg: 12 }],
  ['Frames', '9', { note: 'Frames: 9' }],
  ['Supers added', '-1', { supersAdded: -1 }],
  ['Task;Done', 'Fit mouse guard;yes', { title: 'Fit mouse guard', doneAt: expect.any(String) }],
])('reads %s: %s', async (headers, cells, fields) => {
  expect((await readOne(headers, cells)).rows).toMatchObject([fields])
})

it('takes "-", "n/a" and "?" for no legal details', async () => {
  const { rows } = await readOne('Product;Quantity;Supplier;Vet', 'Gel;-;N/A;?')

  expect(rows).toEqual([{ hive: 'H1', at: '2026-08-01', kind: 'treatment', product: 'Gel' }])
})

it('weighs a syrup once the keeper has said which it is', async () => {
  const { rows } = await readOne('Feed;Amount', 'Syrup;2 l', { 'syrup Syrup': 'lightSyrup' })

  expect(rows).toMatchObject([{ feedType: 'lightSyrup', amountKg: 2.46 }])
})

it('takes rows with nothing but a weight for weighings', async () => {
  const { plan, toCheck } = await readOne('Weight;Notes', '31;Hefted')

  expect(plan.records).toMatchObject({ weighing: [{ weightKg: 31 }], inspection: [] })
  expect(toCheck).toEqual({})
})

it('asks whether a weight beside unknown columns was an inspection', async () => {
  expect((await readOne('Weight;Mood', '31;Busy')).toCheck).toEqual({ kind: 'inspections' })
})

it('adds no weighing for a row that came in as an inspection before', async () => {
  const [journal, file] = [await emptyJournal(), 'Hive,Date,Weight\nH1,2025-11-02,31']
  await importFile(journal, file, { answers: { kind: 'inspections' } })

  expect(await importFile(journal, file)).toBe(0)
})

it('takes no name for a ditto mark in one of the app’s own sheets', async () => {
  const { rows } = await read('Apiary,Hive,Date,Supers added\nMoor,Same,2025-05-01,1')

  expect(rows).toMatchObject([{ hive: 'Same' }])
})

it('asks how long the boards were in', async () => {
  expect((await readOne('Mite drop', '42')).asked).toEqual([
    'For how many days were the boards in?',
  ])
})

it('puts the note of a board count beside it', async () => {
  const { plan } = await readOne('Mite drop;Days;Notes', '42;7;Ants on the board')

  expect(plan.records.event).toMatchObject([{ kind: 'note', note: 'Ants on the board' }])
})

it('takes a list with no dates for hives, and keeps the rest as their notes', async () => {
  const { plan } = await read('Hive,Hive type,Health\nH1,National,Good\nH2,Skep,')

  expect(plan.records).toMatchObject({
    hive: [{ type: 'national' }, { type: 'other' }],
    event: [{ note: 'Health: Good' }, { note: 'Hive type: Skep' }],
  })
})

it('gives a task with no hive to its apiary', async () => {
  const { records } = (
    await read('Apiary,Hive,Task,Due\nMoor,H1,Feed,2125-05-01\nMoor,,Mow,2125-05-02')
  ).plan

  expect(records.task[1]).toMatchObject({ hiveId: null, apiaryId: records.apiary[0]?.id })
})

const [HIVE, APIARY] = [
  '11111111-2222-4333-8444-555555555555',
  '66666666-7777-4888-8999-000000000000',
]
const OPENBEEHIVE = `hive_id,date,temperament,stores,calmness,youngest_larva\n${HIVE},2025-05-10T10:00:00.000Z,5,4,,`

it('knows the scales of Openbeehive', async () => {
  const { records } = (await read(OPENBEEHIVE)).plan

  expect(records.inspection).toMatchObject([
    { temperament: 1, framesOfStores: null, note: 'stores: 4' },
  ])
})

it('numbers a hive that has only an id, and finds it by that id in the next file', async () => {
  const journal = await emptyJournal()
  await importFile(journal, OPENBEEHIVE)

  await importFile(journal, `apiary_id,hive_id,date,product\n${APIARY},${HIVE},2025-08-03,Gel`)

  expect(await recordsIn(journal)).toMatchObject({
    apiary: [{}],
    hive: [{ name: 'Hive 1' }],
    event: [{ product: 'Gel' }],
  })
})
