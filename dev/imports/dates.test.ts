import type { Answers } from '@broodbook/domain/importing'
import { describe, expect, it } from 'vitest'
import { read, readOne } from './read'

async function readDates(dates: string[], answers?: Answers) {
  const found = await read(`Hive;Date\n${dates.map((date) => `H1;${date}`).join('\n')}`, answers)
  return { ...found, days: found.rows.map(({ at }) => at) }
}

it.each([
  ['2026/3/14', '2026-03-14'],
  ['20260314', '2026-03-14'],
  ['3/14/26', '2026-03-14'],
  ['14. 3. 2026', '2026-03-14'],
  ['14-Mar-26', '2026-03-14'],
  ['March 14th, 2026', '2026-03-14'],
  ['Sa., 14. März 2026', '2026-03-14'],
  ['1er août 2026', '2026-08-01'],
  ['martes, 3 de marzo de 2026', '2026-03-03'],
  ['46095', '2026-03-14'],
  ['46095.4270833333', '2026-03-14T10:15:00'],
  ['14.03.2026 9:05', '2026-03-14T09:05:00'],
  ['3/14/2026 12:30:15 AM', '2026-03-14T00:30:15'],
  ['2026-03-14T09:05:00.000Z', '2026-03-14T09:05:00.000Z'],
  ['2026-03-14T09:05:00+02:00', '2026-03-14T07:05:00.000Z'],
])('reads %s as %s', async (written, at) => {
  expect((await readDates([written])).days).toEqual([at])
})

it.each(['31/04/2026', 'May 2026', '3-4 May 2026', '14 jui 2026', '2026-03-14 25:00'])(
  'does not take %s for a date',
  async (written) => {
    expect((await readDates([written])).problems).toEqual([
      `2 leftOut: Date: “${written}” is not a date with a day, month and year.`,
    ])
  },
)

it('leaves out a row that is dated in the future', async () => {
  const { problems, plan } = await readDates(['15/08/2162'])

  expect(problems).toEqual(['2 leftOut: Date: “15 Aug 2162” is in the future.'])
  expect(plan.records.hive).toEqual([])
})

it('takes the time from a column of its own', async () => {
  expect((await readOne('Heure', '14h30')).rows).toMatchObject([{ at: '2026-08-01T14:30:00' }])
})

it('finds a column of dates under a name that it does not know', async () => {
  expect(await read('Hive,Kontrolltag\nH1,14.05.2025')).toMatchObject({
    rows: [{ at: '2025-05-14' }],
    toCheck: { 'column 1': 'at' },
  })
})

it('takes the day of all rows from the title', async () => {
  const { rows } = await read('Round of 14 May 2025\nHive,Eggs,Stores,Supers\nH1,yes,3,1')

  expect(rows).toMatchObject([{ at: '2025-05-14' }])
})

describe('the order of day and month', () => {
  it.each(['01/02/2026', '26-05-14'])('is asked with nothing preselected for %s', async (date) => {
    expect(await readDates([date])).toMatchObject({
      rows: [],
      asked: [`Which date is “${date}” on line 2?`],
    })
  })

  it('is settled by a later row', async () => {
    expect((await readDates(['01/02/2026', '14/02/2026'])).days[0]).toBe('2026-02-01')
  })

  it('can be changed even then', async () => {
    const { days } = await readDates(['01/02/2026', '14/02/2026'], { dates: 'monthFirst' })

    expect(days).toEqual(['2026-01-02', '2026-02-14'])
  })

  it('is not turned by one stray date', async () => {
    expect(await readDates(['07/06/2025', '11/06/2025', '06/21/2025', '02/07/2025'])).toMatchObject(
      {
        days: ['2025-06-07', '2025-06-11', '2025-06-21', '2025-07-02'],
        toCheck: { dates: 'dayFirst' },
      },
    )
  })

  it('is asked when the other rows contradict each other', async () => {
    expect((await readDates(['01/02/2026', '14/02/2026', '02/15/2026'])).asked).toHaveLength(1)
  })
})

describe('dates with no year', () => {
  it('ask for it once', async () => {
    expect((await readDates(['3 May', '17-May'])).asked).toEqual(['Which year is “3 May” in?'])
  })

  it('take the answer', async () => {
    const { days } = await readDates(['3 May', 'May 17 10:30', '24.5.'], { year: '2024' })

    expect(days).toEqual(['2024-05-03', '2024-05-17T10:30:00', '2024-05-24'])
  })

  it('go on into the next year', async () => {
    const { days } = await readDates(['20 Nov', '28 Dec', '15 Feb'], { year: '2024' })

    expect(days).toEqual(['2024-11-20', '2024-12-28', '2025-02-15'])
  })

  it('stay in the year when a second hive’s season follows the first', async () => {
    const { days } = await readDates(['20 Mar', '28 Oct', '15 Mar', '28 Oct'], { year: '2024' })

    expect(days[2]).toBe('2024-03-15')
  })

  it('take the year of the full date above', async () => {
    const { days } = await readDates(['14/05/2023', '21/05', '16/04/2024', '23/04'])

    expect(days).toEqual(['2023-05-14', '2023-05-21', '2024-04-16', '2024-04-23'])
  })

  it('take the year from its own column', async () => {
    const { rows } = await read('Year,Date,Hive\n2023,3 May,H1\n2024,3 May,H1')

    expect(rows).toMatchObject([{ at: '2023-05-03' }, { at: '2024-05-03' }])
  })

  it('have no 29 February in an ordinary year', async () => {
    expect((await readDates(['29 Feb'], { year: '2025' })).problems).toEqual([
      expect.stringContaining('leftOut'),
    ])
  })
})
