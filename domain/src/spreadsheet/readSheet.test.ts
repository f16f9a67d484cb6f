import { describe, expect, it } from 'vitest'
import {
  describeProblem,
  MAX_SHEET_MB,
  MAX_SHEET_ROWS,
  readSheet,
  readTable,
  suggestChoices,
  unreadColumns,
  type Choices,
} from '.'

function read(text: string, chosen: Partial<Choices> = {}) {
  const table = readTable(Buffer.from(text))
  const choices = { ...suggestChoices(table.headers, 'kg'), ...chosen }
  const sheet = readSheet(table, choices, 'en')
  return {
    ...sheet,
    kind: choices.kind,
    rows: sheet.rows.map(({ line, ...row }) => row),
    problems: sheet.problems.map((problem) => `${problem.line} ${describeProblem(problem, 'en')}`),
    unread: unreadColumns(table, choices).map((place) => table.headers[place]),
  }
}

/** Reads one dated row of H1 with more columns. */
function readOne(headers: string, cells: string, chosen?: Partial<Choices>) {
  return read(`Hive;Date;${headers}\nH1;2026-08-01;${cells}`, chosen)
}

describe('files as people save them', () => {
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
      'a second column of notes': `HIVE,AT,QUEENSEEN,WEIGHTKG,Remarks,Note\n${ROW},checked`,
      'the names of the fields': `hive,at,queenSeen,weightKg,note\n${ROW}`,
      German:
        'Volk;Datum;Königin gesehen;Gewicht in kg;Notizen\nÄnne;14.05.2026;ja;48,2;Calm, busy',
      French: 'Ruche\tDate\tReine vue\tPoids\tRemarques\nÄnne\t14 mai 2026\tx\t48,2 kg\tCalm, busy',
      Spanish: 'Colmena;Fecha;¿Reina vista?;Peso [g];Notas\nÄnne;14/5/26;sí;48200;Calm, busy',
    }),
  )('reads %s', (_form, text) => {
    const { rows, problems } = read(text)

    expect(problems).toEqual([])
    expect(rows).toEqual([
      { hive: 'Änne', at: '2026-05-14', queenSeen: 'yes', weightKg: 48.2, note: 'Calm, busy' },
    ])
  })

  it.each([
    ['Windows-1252', 'notUtf8', Buffer.from(`${HEADER}\n${ROW}`, 'latin1')],
    ['UTF-16', 'notUtf8', Buffer.from(`${HEADER}\nH1,2026-05-14`, 'utf16le')],
    ['a header alone', 'noRows', Buffer.from(HEADER)],
    ['rows alone', 'noHeader', Buffer.from(`${ROW}\n${ROW}`)],
    ['an open quote', 'badQuotes', Buffer.from(`${HEADER}\n${ROW.slice(0, -1)}\nH2,2026-05-14`)],
    ['too many bytes', 'tooLarge', Buffer.alloc(MAX_SHEET_MB * 1e6 + 1)],
    ['too many rows', 'tooLarge', Buffer.from(`Hive\n${'H\n'.repeat(MAX_SHEET_ROWS + 100)}`)],
  ])('refuses %s as %s', (_form, reason, bytes) => {
    expect(() => readTable(bytes)).toThrow(reason)
  })
})

describe('dates', () => {
  const readDates = (dates: string[], chosen?: Partial<Choices>) =>
    read(`Hive;Date\n${dates.map((date) => `H1;${date}`).join('\n')}`, chosen)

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
    ['14.03.2026 9:05', '2026-03-14T09:05:00'],
    ['3/14/2026 12:30:15 AM', '2026-03-14T00:30:15'],
    ['2026-03-14T09:05:00.000Z', '2026-03-14T09:05:00.000Z'],
    ['2026-03-14T09:05:00+02:00', '2026-03-14T07:05:00.000Z'],
  ])('reads %s as %s', (written, at) => {
    expect(readDates([written]).rows).toEqual([{ hive: 'H1', at }])
  })

  it.each(['31/04/2026', '14 May', 'May 2026', '3-4 May 2026', '14 jui 2026', '2026-03-14 25:00'])(
    'does not take %s for a date',
    (written) => {
      expect(readDates([written]).problems).toEqual([
        `2 Date: “${written}” is not a date with a day, month and year.`,
      ])
    },
  )

  it('asks where day and month cannot be told apart', () => {
    expect(readDates(['01/02/2026'])).toMatchObject({
      rows: [],
      waitingFor: ['Which date is “01/02/2026” on line 2?'],
      questions: [{ options: [{ label: '1 Feb 2026' }, { label: '2 Jan 2026' }] }],
    })
  })

  it('follows the answer', () => {
    expect(readDates(['01/02/2026'], { dates: 'monthFirst' }).rows[0]?.at).toBe('2026-01-02')
  })

  it('lets a later row settle an earlier one', () => {
    expect(readDates(['01/02/2026', '14/02/2026']).rows[0]?.at).toBe('2026-02-01')
  })

  it('asks when the other rows contradict each other', () => {
    expect(readDates(['01/02/2026', '14/02/2026', '02/15/2026']).waitingFor).toHaveLength(1)
  })

  it('asks whether 26-05-14 begins with its year', () => {
    expect(readDates(['26-05-14']).questions[0]?.options).toMatchObject([
      { label: '26 May 2014' },
      { label: '14 May 2026' },
    ])
  })

  it('takes the time from a column of its own', () => {
    expect(readOne('Heure', '14h30').rows[0]?.at).toBe('2026-08-01T14:30:00')
  })
})

describe('numbers and units', () => {
  it.each(['1,234', '1.234'])('asks about %s', (written) => {
    expect(readOne('Weight', written).waitingFor).toEqual([
      `Which number is “${written}” on line 2?`,
    ])
  })

  it('lets another decimal comma settle 1,234', () => {
    expect(readOne('Weight;Frames of bees', '1,234;9,5').rows[0]?.weightKg).toBe(1.234)
  })

  it.each([
    ['Weight (lbs)', '22'],
    ['weight_lb', '2.2E+01'],
    ['Weight (kg)', '22 lb'],
  ])('converts %s %s to kg', (header, cell) => {
    expect(readOne(header, cell).rows[0]?.weightKg).toBeCloseTo(9.979)
  })

  it('asks about a unit that it does not know', () => {
    expect(readOne('Miel (livres)', '22').waitingFor).toEqual(['Which unit is “Miel (livres)” in?'])
  })

  it('weighs litres by the syrup’s strength', () => {
    expect(readOne('Feed;Amount (l)', '2:1;3').rows).toMatchObject([
      { feedType: 'heavySyrup', amountKg: 3.99 },
    ])
  })

  it('keeps the unit of a dose that stands in the header', () => {
    expect(readOne('Product;Dose (ml)', 'Oxalic acid;50').rows[0]?.dose).toBe('50 ml')
  })

  it.each(['Stores (kg)', 'Temperament (1-10)', 'Temper (1 = calm, 5 = hot)', 'Brood'])(
    'does not guess at the column %s',
    (header) => {
      expect(readOne(header, '4').unread).toEqual([header])
    },
  )

  it.each([
    ['Brood pattern (1–5)', '4'],
    ['Brutbild (1 bis 5)', '4'],
    ['Brood pattern', '4/5'],
  ])('reads %s %s as a score of 4', (header, cell) => {
    expect(readOne(header, cell).rows[0]?.broodPattern).toBe(4)
  })

  it('keeps zero', () => {
    expect(readOne('Frames of bees', '0').rows[0]?.framesOfBees).toBe(0)
  })

  it('leaves n/a unchecked', () => {
    expect(readOne('Frames of bees', 'n/a').rows).toEqual([{ hive: 'H1', at: '2026-08-01' }])
  })
})

describe('ticks and crosses', () => {
  it('takes an x for yes in a file with no ticks', () => {
    expect(readOne('Queen;Eggs', 'x;').rows[0]?.queenSeen).toBe('yes')
  })

  it.each(['x', 'X', '✗'])('takes %s for no beside a tick', (cross) => {
    expect(readOne('Queen;Eggs', `${cross};✓`).rows).toMatchObject([
      { queenSeen: 'no', eggsSeen: true },
    ])
  })
})

describe('rows', () => {
  it.each([
    ['Weight', 'inspections'],
    ['Mittel;Menge', 'treatments'],
    ['Futter;Menge', 'feedings'],
    ['Honey (kg)', 'harvests'],
    ['Hive type;Status', 'hives'],
  ])('takes a file with %s for %s', (headers, kind) => {
    expect(readOne(headers, '1').kind).toBe(kind)
  })

  it('ends withdrawal 10 days after a treatment of 43 days', () => {
    expect(readOne('Product;Duration;Withdrawal period', 'Strips;43;10 days').rows).toMatchObject([
      { lastDayOn: '2026-09-12', withdrawalEndsOn: '2026-09-22' },
    ])
  })

  it.each([
    ['Brood pattern', '3.5', 'Brood pattern: “3.5” is not a whole number.'],
    ['Frames of bees', '#DIV/0!', 'Frames of bees: “#DIV/0!” is not a number.'],
    ['Weight', '48¹', 'Weight: “48¹” is not a number.'],
    ['Weight', '-4', 'Weight: “-4” is less than 0 kg.'],
    ['Eggs', 'few', 'Eggs seen: “few” is not one of: Yes, No.'],
    ['Eggs', 'yes?', 'Eggs seen: “yes?” is not one of: Yes, No.'],
    ['Honey', '', 'Honey is empty.'],
    ['Notes', 'a\0b', 'Note holds a character that cannot be saved.'],
    ['Notes', 'calm;busy', 'This row has more cells than there are columns.'],
    ['Product;Last day', 'Strips;2026-07-31', 'Last day: “2026-07-31” does not agree'],
  ])('names the line and cause when %s is %j', (headers, cells, cause) => {
    expect(readOne(headers, cells).problems).toEqual([expect.stringContaining(`2 ${cause}`)])
  })
})
