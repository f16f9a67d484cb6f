import { describe, expect, it } from 'vitest'
import { hivePalInspection, hivePalZip, JPEG } from '../testing/otherApps'
import { importZip } from './importZip'

const date = '2025-05-10T00:00:00.000Z'
const at = new Date(2025, 4, 10, 12).toISOString()

const action = (type: string, data: object | null, more = {}) => ({
  id: type,
  date,
  type,
  details: data && { data },
  ...more,
})

it.each<[Parameters<typeof hivePalInspection>[0], object]>([
  [
    { queen_seen: true, strength: 9, eggs_frames: 1, capped_brood_frames: 4, honey_frames: 2 },
    { at, queenSeen: 'yes', eggsSeen: true, framesOfBees: 9, framesOfBrood: 5, framesOfStores: 2 },
  ],
  [
    { strength: 7, honey_stores: 9, queen_seen: null },
    {
      queenSeen: null,
      framesOfBees: null,
      framesOfStores: null,
      note: 'Strength: 7/10\nHoney stores: 9/10',
    },
  ],
  [
    { brood_pattern: 'solid', additional_defensive: true, additional_wax_moths: true },
    {
      broodPattern: 5,
      temperament: 2,
      healthSigns: ['waxMoth'],
      note: 'Brood pattern: solid\nDefensive',
    },
  ],
  [
    { queen_cells: 2, supersedure_cells: true },
    { swarmSigns: 'chargedCells', cellPurpose: 'supersedure' },
  ],
  [
    { strength: 44, smell: 'sour' },
    { framesOfBees: null, note: 'Frames of bees: 44\nSmell: sour' },
  ],
])('reads the observations %j', async (seen, fields) => {
  const { inspection } = await importZip(hivePalZip({ inspections: [hivePalInspection(seen)] }))

  expect(inspection).toMatchObject([fields])
})

it('makes a task of an inspection that is only planned', async () => {
  const inspections = [hivePalInspection({}, { status: 'SCHEDULED' })]

  expect(await importZip(hivePalZip({ inspections }))).toMatchObject({
    inspection: [],
    task: [{ dueAt: at }],
  })
})

it.each([
  [
    'FEEDING',
    { feedTypeId: 'SYRUP_2_1', amount: 500, unit: 'ml', amountG: 665 },
    { event: [{ feedType: 'heavySyrup', amountKg: 0.665, volume: 0.5 }] },
  ],
  ['HARVEST', { amount: 22, unit: 'lb' }, { event: [{ honeyKg: expect.closeTo(9.979) }] }],
  [
    'TREATMENT',
    { product: 'Gel', quantity: 50, unit: 'g', duration: 14, prescriptionNumber: 'P1' },
    {
      event: [
        {
          quantity: '50 g',
          lastDayOn: '2025-05-23',
          note: expect.stringContaining('Prescription number: P1'),
        },
      ],
    },
  ],
  [
    'VARROA_COUNT',
    { method: 'NATURAL_DROP', mites: 12, days: 3 },
    { varroaCount: [{ perDay: 4 }], event: [] },
  ],
  [
    'VARROA_COUNT',
    { method: 'NATURAL_DROP', mites: 12, days: 30 },
    { varroaCount: [], event: [{ note: expect.stringContaining('Mites: 12\nDrop days: 30') }] },
  ],
  [
    'VARROA_COUNT',
    { method: 'CO2', mites: 3, sampleSize: 250 },
    { miteWash: [{ mites: 3, bees: 250, note: 'Method: CO2' }] },
  ],
  [
    'MAINTENANCE',
    { component: 'BOTTOM_BOARD' },
    { event: [{ note: 'Maintenance\nComponent: Bottom board' }] },
  ],
])('reads the action %s with %j', async (type, data, records) => {
  expect(await importZip(hivePalZip({ actions: [action(type, data)] }))).toMatchObject(records)
})

it('takes a hive’s share of a harvest once, as a plain harvest', async () => {
  const actions = [action('HARVEST', { amount: 8, unit: 'kg' }, { harvestId: 'x' })]
  const harvests = [
    {
      id: 'x',
      date,
      status: 'COMPLETED',
      lotNumber: 'L9',
      harvestHives: [{ hiveId: 'h', framesTaken: 5, honeyAmount: 8 }],
    },
  ]

  const { event } = await importZip(hivePalZip({ actions }, { harvests }))

  expect(event).toMatchObject([{ honeyKg: 8, frames: 5, lotId: null, note: 'Lot number: L9' }])
})

it('marks the shares of several hives as estimates', async () => {
  const harvestHives = [
    { hiveId: 'h', framesTaken: 5, honeyAmount: 8 },
    { hiveId: 'other', framesTaken: 10, honeyAmount: 16 },
  ]
  const harvests = [{ id: 'x', date, status: 'COMPLETED', harvestHives }]

  const { event } = await importZip(hivePalZip({}, { harvests }))

  expect(event).toContainEqual(expect.objectContaining({ honeyKg: 8, isEstimate: true }))
})

it('does not take the weight of one side for the hive’s', async () => {
  const measurements = [
    { id: 'm', metric: 'weight', value: 17, unit: 'kg', recordedAt: date, side: 'LEFT' },
    { id: 'n', metric: 'weight', value: 35, unit: 'kg', recordedAt: '2025-06-01T12:00:00.000Z' },
  ]

  expect(await importZip(hivePalZip({ measurements }))).toMatchObject({
    event: [{ note: 'Weight: 17 kg\nSide: Left' }],
    weighing: [{ weightKg: 35 }],
  })
})

it('ends a dead hive and its queen on the day of its last change', async () => {
  const queens = [{ id: 'q', name: 'Vera', status: 'ACTIVE', year: 2024, color: 'green' }]

  expect(
    await importZip(
      hivePalZip({ status: 'DEAD', queens, actions: [action('STATUS_CHANGE', null)] }),
    ),
  ).toMatchObject({
    hive: [{ status: 'dead' }],
    event: [{ change: 'died', at }],
    queen: [{ markColor: 'green', endedOn: '2025-05-10', endReason: 'died' }],
    queenObservation: [{ text: 'Name: Vera' }],
  })
})

it('lists what has a bad date, and the files that it cannot hold', async () => {
  const documents = [{ id: 'd', date, fileName: 'lease.pdf' }]

  const { problems } = await importZip(
    hivePalZip({ actions: [action('NOTE', null, { date: 'soon' })] }, { documents }),
  )

  expect(problems).toEqual([
    expect.stringContaining('“soon”'),
    expect.stringContaining('“lease.pdf”'),
  ])
})

describe('a photo', () => {
  const photos = [{ id: 'p', date, fileName: 'comb.jpg', inspectionId: 'i' }]
  const zip = () =>
    hivePalZip({ notes: 'A cast', inspections: [hivePalInspection({})] }, { photos })

  it('comes with its inspection', async () => {
    const { inspection, account } = await importZip(zip())

    expect([...account.jpegs]).toEqual([[inspection[0]?.photoKeys[0], JPEG]])
  })

  it('is kept as the phone has shrunk it', async () => {
    const small = Uint8Array.of(0xff, 0xd8)

    const { account } = await importZip(zip(), { shrinkPhoto: async () => small })

    expect([...account.jpegs.values()]).toEqual([small])
  })

  it('is left out if it is no picture', async () => {
    const shrinkPhoto = () => Promise.reject(new Error('Not a picture'))

    const imported = await importZip(zip(), { shrinkPhoto })

    expect(imported).toMatchObject({ damagedPhotos: 1, inspection: [{ photoKeys: [] }] })
  })

  it('is not called damaged because the phone is full', async () => {
    const shrinkPhoto = () => Promise.reject(new Error('No space left'))

    await expect(importZip(zip(), { shrinkPhoto })).rejects.toThrow('No space left')
  })

  it('is not added twice, and nor is anything else', async () => {
    const { account } = await importZip(zip())

    expect(await importZip(zip(), { account })).toMatchObject({ added: 0, problems: [] })
  })

  it('is left out when damaged, and added from a better copy', async () => {
    const damaged = zip()
    damaged[damaged.indexOf(JPEG)] = 0

    const first = await importZip(damaged)
    const second = await importZip(zip(), first)

    expect(first).toMatchObject({ damagedPhotos: 1, inspection: [{ photoKeys: [] }] })
    expect(second.inspection).toMatchObject([{ photoKeys: [expect.any(String)] }])
  })
})
