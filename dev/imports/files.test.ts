import { MAX_SHEET_MB, MAX_SHEET_ROWS } from '@broodbook/domain/spreadsheet'
import { expect, it } from 'vitest'
import { read } from './read'

const HEADER = 'Hive,Date,Queen seen,Weight (kg),Notes'
const ROW = 'Änne,2026-05-14,yes,48.2,"Calm, busy"'

it.each(
  Object.entries({
    'a clean file': `${HEADER}\n${ROW}`,
    'a byte-order mark and Windows line ends': `\ufeff${HEADER}\r\n${ROW}\r\n`,
    'a sep= line and a title': `sep=,\nMy bees; 2026\n\n${HEADER}\n${ROW}`,
    'empty rows and a repeated header': `${HEADER}\n,,,,\n  \n${HEADER}\n${ROW}`,
    'a row of units and a total': `Hive,Date,Queen,Weight,Notes\n,,-,kg,\n${ROW}\nTotal,,,48.2,`,
    'stray spaces and capitals': `${HEADER.toUpperCase()} \n Änne , 2026-05-14, YES, 48.2, "Calm, busy" `,
    'accents as macOS stores them': `${HEADER}\n${ROW.normalize('NFD')}`,
    'more empty rows than the limit': `${HEADER}\n${ROW}${'\n,,,,'.repeat(2 * MAX_SHEET_ROWS)}`,
    'Excel’s plain CSV': Buffer.from(`${HEADER}\n${ROW}`, 'latin1'),
    'Excel’s Unicode text': Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le'),
    'a header of two rows': `Hive,Date,Findings,,\n,,Queen seen,Weight,Notes\n${ROW}`,
    'the names of the fields': `hive,at,queenSeen,weightKg,note\n${ROW}`,
    German: 'Volk;Datum;Königin gesehen;Gewicht in kg;Notizen\nÄnne;14.05.2026;ja;48,2;Calm, busy',
    French: 'Ruche\tDate\tReine vue\tPoids\tRemarques\nÄnne\t14 mai 2026\tx\t48,2 kg\tCalm, busy',
    Spanish: 'Colmena;Fecha;¿Reina vista?;Peso [g];Notas\nÄnne;14/5/26;sí;48200;Calm, busy',
  }),
)('reads %s', async (_form, content) => {
  const { rows, problems } = await read(content)

  expect(problems).toEqual([])
  expect(rows).toEqual([
    { hive: 'Änne', at: '2026-05-14', queenSeen: 'yes', weightKg: 48.2, note: 'Calm, busy' },
  ])
})

it.each(['utf8', 'latin1'] as const)(
  'finds the one accent at the end of a long %s file',
  async (encoding) => {
    const prose = 'H1,2026-05-14,the queen was on the third frame and the bees were calm\n'.repeat(
      500,
    )

    const { rows } = await read(
      Buffer.from(`Hive,Date,Notes\n${prose}H1,2026-05-21,20 °C`, encoding),
    )

    expect(rows.at(-1)).toMatchObject({ note: '20 °C' })
  },
)

it.each([
  ['an old .xls file', 'notText', Buffer.from('d0cf11e0a1b11ae10000000000', 'hex')],
  ['an empty file', 'noRows', ''],
  ['a header alone', 'noRows', HEADER],
  ['rows alone', 'noHeader', `${ROW}\n${ROW}`],
  ['an open quote', 'badQuotes', `${HEADER}\n${ROW.slice(0, -1)}\nH2,2026-05-14`],
  ['too many bytes', 'tooLarge', Buffer.alloc(MAX_SHEET_MB * 1e6 + 1)],
  ['too many rows', 'tooLarge', `Hive\n${'H\n'.repeat(MAX_SHEET_ROWS + 100)}`],
  ['a column for each day', 'datesAcross', 'Hive,3 May,17 May\nH1,31,34'],
  [
    'a block for each day',
    'datesAcross',
    'On 2025-05-03,,On 2025-05-17\nHive,kg,Hive,kg\nH1,31,H1,34',
  ],
  ['cards side by side', 'sideBySide', 'Date,Notes,Date,Notes\n2025-05-03,a,2025-05-04,b'],
  [
    'a scale’s log',
    'scaleReadings',
    'Time,Weight,Temp\n2025-05-03 10:00,31,18\n2025-05-03 10:30,32,19\n2025-05-03 11:00,32,20',
  ],
])('refuses %s as %s', async (_form, reason, content) => {
  await expect(read(content)).rejects.toThrow(reason)
})

it('does not take a round with the day’s temperature for a scale’s log', async () => {
  const visits = ['1,2025-05-03 10:00,18', '2,2025-05-03 10:15,18', '3,2025-05-03 10:30,19']

  expect((await read(`Hive,Date,Temp\n${visits.join('\n')}`)).rows).toHaveLength(3)
})

it('reads a second table by its own header', async () => {
  const { rows } = await read(
    'Hive,Date,Weight\nH1,2025-05-03,31\n\nHive,Date,Honey\nH1,2025-07-20,12',
  )

  expect(rows).toMatchObject([{ weightKg: 31 }, { kind: 'harvest', honeyKg: 12 }])
})
