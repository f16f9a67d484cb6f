import { strToU8, zipSync } from 'fflate'
import { expect, it } from 'vitest'
import { JPEG } from '../testing/otherApps'
import { importZip } from './importZip'

const PLACES = {
  apiary: 'id,name,address,lat,lng\na,Moor,By the gate,51.5,-3\nb,Orchard,,0,0',
  hive: 'id,apiary_id,name,type,status,created_at\nh,a,Thyme,1,1,2025-03-01',
}

function importTables(tables: Record<string, string>) {
  const files = Object.entries({ ...PLACES, ...tables }).map(([name, csv]) => [
    `${name}.csv`,
    strToU8(csv),
  ])
  return importZip(zipSync(Object.fromEntries(files)))
}

const ofThyme = (headers: string, ...rows: string[]) =>
  [`id,hive_id,${headers}`, ...rows.map((cells, index) => `r${index},h,${cells}`)].join('\n')

it('names apiaries and hives, and takes 0, 0 for no position', async () => {
  expect(await importTables({})).toMatchObject({
    apiary: [{ name: 'Moor', lat: 51.5, lon: -3, notes: 'By the gate' }, { lat: null }],
    hive: [{ name: 'Thyme', type: 'zander', establishedOn: '2025-03-01' }],
  })
})

it.each([
  [
    'temperament,stores',
    '5,4',
    { inspection: [{ temperament: 1, framesOfStores: null, note: 'Stores: none' }] },
  ],
  [
    'temperament,frames,weight_kg',
    '0,0,0',
    { inspection: [{ temperament: null, framesOfBees: null, weightKg: null, note: '' }] },
  ],
  [
    'frames,brood_frames,queen_cells',
    ',0,0',
    { inspection: [{ framesOfBrood: 0, swarmSigns: 'none' }] },
  ],
  [
    'fed_kg,super_added',
    '2.5,1',
    { inspection: [{ note: 'Super added' }], event: [{ amountKg: 2.5 }] },
  ],
])('reads a visit with %s of %s', async (headers, cells, records) => {
  const inspection = ofThyme(`date,${headers}`, `2025-05-10,${cells}`)

  expect(await importTables({ inspection })).toMatchObject(records)
})

it('makes one weighing of a scale’s readings of a day', async () => {
  const inspection = ofThyme(
    'date,weight_kg,temp_hive',
    '2025-05-10T09:00,40,34',
    '2025-05-10T21:00,41,',
  )

  expect(await importTables({ inspection })).toMatchObject({
    inspection: [],
    weighing: [
      { weightKg: 41, note: '09:00, Weight: 40 kg, Temp hive: 34 °C\n21:00, Weight: 41 kg' },
    ],
  })
})

it('reads a treatment with its withdrawal', async () => {
  const treatment = ofThyme(
    'date,product,withdrawal_until,reason',
    '2025-08-03,Gel,2025-09-14T00:00:00Z,varroa',
  )

  expect((await importTables({ treatment })).event).toMatchObject([
    { withdrawalEndsOn: '2025-09-14', note: 'Reason: varroa' },
  ])
})

it('makes a move of two placements', async () => {
  const { apiary, event } = await importTables({
    placement: ofThyme('apiary_id,start_at', 'a,2025-07-01', 'b,2025-03-01'),
  })

  expect(event).toMatchObject([
    { change: 'moved', fromApiaryId: apiary[1]?.id, toApiaryId: apiary[0]?.id },
  ])
})

it('reads queens, and gives a personal task to the first apiary', async () => {
  const { apiary, queen, task } = await importTables({
    queen: ofThyme('year,marking,origin,introduced_at,active', '2024,4,bought,2025-03-01,1'),
    task: 'id,title,due_at,done,recurrence,created_at\nt,Buy jars,,0,FREQ=MONTHLY,2025-04-01',
  })

  expect(queen).toMatchObject([{ markColor: 'green', origin: 'purchased', endedOn: null }])
  expect(task).toMatchObject([{ apiaryId: apiary[0]?.id, repeat: 'monthly', doneAt: null }])
})

it('keeps the records of a deleted hive, which does not come back to life', async () => {
  expect(
    await importTables({ harvest: 'id,apiary_id,hive_id,date,amount_kg\nx,a,gone,2025-07-20,12' }),
  ).toMatchObject({
    hive: [{ name: 'Thyme' }, { name: 'Hive 1', status: 'merged' }],
    event: expect.arrayContaining([expect.objectContaining({ honeyKg: 12 })]),
  })
})

it('reads the backup, with the photos of visits and of hives', async () => {
  const data = {
    apiary: [{ id: 'a', name: 'Moor' }],
    hive: [{ id: 'h', apiary_id: 'a', name: 'Thyme', status: 1 }],
    inspection: [{ id: 'i', hive_id: 'h', date: '2025-05-10', queen_seen: true, source: 1 }],
    photo: [
      { id: 'p', owner_id: 'i' },
      { id: 'q', owner_id: 'h', created_at: '2025-05-11' },
    ],
  }
  const zip = zipSync({
    'openbeehive-export.json': strToU8(JSON.stringify({ data })),
    photos: { 'p.jpg': JPEG, 'q.jpg': JPEG },
  })

  const { account, inspection, event } = await importZip(zip)

  const [ofVisit, ofHive] = account.jpegs.keys()
  expect(inspection).toMatchObject([{ queenSeen: 'yes', photoKeys: [ofVisit] }])
  expect(event).toMatchObject([{ kind: 'note', photoKeys: [ofHive] }])
})
