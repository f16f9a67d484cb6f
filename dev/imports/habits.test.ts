import { describe, expect, it } from 'vitest'
import { adder, emptyJournal } from '../testing/journal'
import { addApiary, read, type Found } from './read'

const placesOf = ({ rows }: Found) =>
  rows.map(({ apiary, hive }) => [apiary, hive].filter(Boolean).join(' '))

describe('what is written once for a group of rows', () => {
  it('tells two hives of one name apart by the apiary above', async () => {
    const found = await read('Apiary,Hive,Date\nMoor,1,2025-05-14\n,2,\nGarden,1,2025-05-15\n,2,')

    expect(placesOf(found)).toEqual(['Moor 1', 'Moor 2', 'Garden 1', 'Garden 2'])
    expect(found.rows[3]).toMatchObject({ at: '2025-05-15' })
  })

  it('takes it from a heading row', async () => {
    const { rows } = await read('Apiary,Hive,Date,Eggs\nMoor,,,\n,H1,,\n,,2025-05-14,yes')

    expect(rows).toEqual([{ apiary: 'Moor', hive: 'H1', at: '2025-05-14', eggsSeen: true }])
  })

  it('reads a ditto mark', async () => {
    expect((await read('Hive,Date\nH1,2025-05-14\nH2,""""')).rows[1]).toMatchObject({
      at: '2025-05-14',
    })
  })

  it('carries no hive into the next apiary', async () => {
    const { problems } = await read('Apiary,Hive,Date\nMoor,1,2025-05-14\nGarden,,2025-05-15')

    expect(problems).toEqual(['3 leftOut: Hive is empty.'])
  })

  it.each([',,30', 'Total honey,,30', 'Printed by the bee club,,'])(
    'makes no record of a last row %s',
    async (last) => {
      expect(
        (await read(`Hive,Date,Honey\nH1,2025-07-20,10\nH2,2025-07-20,20\n${last}`)).rows,
      ).toHaveLength(2)
    },
  )
})

describe('several hives in a cell', () => {
  const treated = (...cells: string[]) =>
    `Hive;Date;Product\n${cells.map((cell) => `${cell};2025-08-15;Gel`).join('\n')}`

  it.each([
    ['H1, H2', ['H1', 'H2']],
    ['1 and 3', ['1', '3']],
    ['H8-H10', ['H8', 'H9', 'H10']],
    ['H1/H2', ['H1', 'H2']],
    ['Tom & Jo', ['Tom & Jo']],
    ['24/1', ['24/1']],
    ['1.2E+01', ['12']],
    ['１２', ['12']],
    ['23-25', ['23-25']],
  ])('takes %s for %j', async (cell, hives) => {
    expect(placesOf(await read(treated(cell)))).toEqual(hives)
  })

  it('splits names that the file has alone, unless the keeper says that they are one', async () => {
    const file = treated('Tom', 'Tom & Jo')

    expect(placesOf(await read(file))).toEqual(['Tom', 'Tom', 'Jo'])
    expect(placesOf(await read(file, { 'hives tom & jo': 'oneName' }))).toEqual(['Tom', 'Tom & Jo'])
  })

  it('takes "All" for the hives that the file has by that year', async () => {
    const found = await read(
      'Hive,Date,Product\nAll,2024-01-05,Acid\nH1,2024-08-01,Gel\nH2,2025-08-01,Gel',
    )

    expect(placesOf(found)).toEqual(['H1', 'H1', 'H2'])
  })

  it('shares a harvest between them', async () => {
    const { rows } = await read('Hive;Date;Honey\nH1, H2;2025-07-20;30')

    expect(rows).toMatchObject([
      { honeyKg: 15, note: 'Hive: H1, H2\nHoney: 30' },
      { honeyKg: 15, isEstimate: true },
    ])
  })
})

describe('a file with no column of hives', () => {
  const VISITS = 'Yard,Date,Product\nMoor,2025-08-15,Gel'

  it.each([
    ['Record card for hive 7', '7'],
    ['Apiary:,Moor,Hive:,Old Tom', 'Moor Old Tom'],
  ])('takes the hive from the title %s', async (title, place) => {
    expect(placesOf(await read(`${title}\nDate,Eggs,Notes\n2025-05-14,yes,`))).toEqual([place])
  })

  it('reads cards that stand one below the other', async () => {
    const card = (name: string) => `Hive ${name}\nDate,Eggs\n2025-05-14,yes\n`

    expect(placesOf(await read(card('A1') + card('A2')))).toEqual(['A1', 'A2'])
  })

  it.each([
    [{ 'no hive': 'oneHive', hive: 'Borage' }, 'Borage'],
    [{ 'no hive': '0' }, 'B4'],
  ])('asks, and takes %j', async (answers, hive) => {
    const file = 'Box,Date\nB4,2025-05-14'

    expect((await read(file)).asked).toEqual(['Which hive are the rows of?'])
    expect(placesOf(await read(file, answers))).toEqual([hive])
  })

  it('gives a yard’s row to the colonies that stood there on its day', async () => {
    const journal = await emptyJournal()
    const [, late] = await addApiary(
      journal,
      'Moor',
      { name: 'Living' },
      { name: 'Died later', status: 'dead' },
      { name: 'Died before', status: 'dead' },
      { name: 'New', establishedOn: '2026-05-01' },
    )
    await addApiary(journal, 'Garden', { name: 'Elsewhere' })
    await journal.write((writer) =>
      adder(writer)('event', {
        hiveId: late?.id,
        kind: 'colonyChange',
        change: 'died',
        at: '2026-02-01T12:00:00Z',
      }),
    )

    expect(placesOf(await read(VISITS, {}, journal))).toEqual(['Moor Living', 'Moor Died later'])
  })

  it('says so when the yard has no hives', async () => {
    expect((await read(VISITS, { 'no hive': 'wholeApiary' })).problems).toEqual([
      expect.stringContaining('an apiary that has none'),
    ])
  })
})
