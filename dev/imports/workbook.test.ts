import { MAX_UNPACKED_MB } from '@broodbook/domain/spreadsheet'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { describe, expect, it } from 'vitest'
import { workbookOf } from '../testing/workbook'
import { read } from './read'

const DAY = new Date('2025-02-01T00:00Z')
const SHEET = 'xl/worksheets/sheet1.xml'

const SHEETS = {
  'Read me': [['My bees'], ['Kept since 2019']],
  Visits: [
    ['Hive', 'Date', 'Eggs'],
    ['H1', DAY, true],
  ],
  Crop: [
    ['Hive', 'Date', 'Honey'],
    ['H1', DAY, 12],
  ],
}

function withSheet(change: (xml: string) => string) {
  const files = unzipSync(workbookOf({ Visits: SHEETS.Visits }))
  return zipSync(
    { ...files, [SHEET]: strToU8(change(strFromU8(files[SHEET] ?? new Uint8Array()))) },
    { level: 0 },
  )
}

it('reads dates, times and numbers with no question', async () => {
  const time = new Date('1899-12-30T10:20Z')
  const workbook = workbookOf({
    Log: [
      ['Hive', 'Date', 'Time', 'Weight', 'Stores'],
      [7, DAY, time, 1.234, 0.1 + 0.2],
    ],
  })

  expect((await read(workbook)).rows).toEqual([
    { hive: '7', at: '2025-02-01T10:20:00', weightKg: 1.234, framesOfStores: 0.3 },
  ])
})

it('keeps a formula’s error in the note', async () => {
  const workbook = withSheet((xml) => xml.replace('t="b"><v>1', 't="e"><v>#REF!'))

  expect((await read(workbook)).rows).toMatchObject([{ note: 'Eggs: #REF!' }])
})

it('preselects the sheets that hold records, and gives them one hive', async () => {
  expect(await read(workbookOf(SHEETS))).toMatchObject({
    toCheck: { sheets: '1,2' },
    plan: {
      records: {
        hive: [{ name: 'H1' }],
        inspection: [{ eggsSeen: true }],
        event: [{ honeyKg: 12 }],
      },
    },
  })
})

it('reads only the chosen sheet, by the answers for it', async () => {
  const { rows } = await read(workbookOf(SHEETS), { sheets: '2', '2: unit Honey': 'g' })

  expect(rows).toMatchObject([{ honeyKg: 0.012 }])
})

it('takes a sheet for each hive', async () => {
  const card = [
    ['Date', 'Eggs'],
    [DAY, 'yes'],
  ]

  const { rows } = await read(workbookOf({ Borage: card, Clover: card }))

  expect(rows).toMatchObject([{ hive: 'Borage' }, { hive: 'Clover' }])
})

describe('"All" in one sheet', () => {
  const Register = [
    ['Apiary', 'Hive', 'Date', 'Product'],
    ['Home', 'All', '2025-08-01', 'Acid'],
  ]

  async function treatedWith(sheets: Record<string, string[][]>) {
    const { rows } = await read(workbookOf({ Register, ...sheets }))
    return rows.filter(({ product }) => product).map(({ hive }) => hive)
  }

  it('means the hives that another sheet has at that apiary', async () => {
    const Visits = [
      ['Apiary', 'Hive', 'Date', 'Eggs'],
      ['Home', 'H1', '2025-05-01', 'yes'],
      ['Moor', 'H2', '2025-05-01', 'yes'],
    ]

    expect(await treatedWith({ Visits })).toEqual(['H1'])
  })

  it('means the listed hives that held bees that day', async () => {
    const Hives = [
      ['Apiary', 'Hive', 'Established', 'Status', 'Died on'],
      ['Home', 'Old', '2024-05-01', 'Active', ''],
      ['Home', 'Young', '2025-09-01', 'Active', ''],
      ['Home', 'Died before', '2024-05-01', 'Dead', '2025-02-01'],
      ['Home', 'Died after', '2024-05-01', 'Dead', '2025-12-01'],
      ['Home', 'Died some day', '2024-05-01', 'Dead', ''],
    ]

    expect(await treatedWith({ Hives })).toEqual(['Old', 'Died after'])
  })

  it('leaves out a colony that had died, unless the hive had bees again', async () => {
    const Changes = [
      ['Apiary', 'Hive', 'Date', 'Change'],
      ['Home', 'H1', '2025-02-01', 'Died'],
      ['Home', 'H2', '2025-02-01', 'Died'],
      ['Home', 'H2', '2025-06-01', 'New bees'],
    ]

    expect(await treatedWith({ Changes })).toEqual(['H2'])
  })
})

it('lists a sheet that it cannot read, and reads the others', async () => {
  const workbook = workbookOf({
    Visits: SHEETS.Visits,
    Weights: [
      ['Hive', DAY, DAY],
      ['H1', 30, 31],
    ],
  })

  expect(await read(workbook)).toMatchObject({
    rows: [{ eggsSeen: true }],
    problems: [expect.stringContaining('The dates run across the top')],
  })
})

it.each([
  [
    'unpacks to more than the limit',
    'workbookTooLarge',
    (xml: string) => xml + ' '.repeat(MAX_UNPACKED_MB * 1e6),
  ],
  [
    'has a cell in its farthest corner',
    'workbookTooLarge',
    (xml: string) => xml.replace('"C2"', '"XFD1048576"'),
  ],
  ['is damaged', 'damagedWorkbook', (xml: string) => xml.replace('t="b"', 't="?"')],
])('refuses a workbook that %s', async (_what, reason, change) => {
  await expect(read(withSheet(change))).rejects.toThrow(reason)
})
