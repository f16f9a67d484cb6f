import { LIMITS } from '@broodbook/domain/records'
import { describe, expect, it } from 'vitest'
import { read, readOne } from './read'

it.each([
  ['Weight;Frames of bees', '1,234;9,5', { weightKg: 1.234 }],
  ['Weight (lbs)', '22', { weightKg: expect.closeTo(9.979) }],
  ['weight_lb', '2.2E+01', { weightKg: expect.closeTo(9.979) }],
  ['Weight (kg)', '22 lb', { weightKg: expect.closeTo(9.979) }],
  ['Frames of bees', '0', { framesOfBees: 0 }],
  ['Stores;Brood frames', '2½;6 1/2 frames', { framesOfStores: 2.5, framesOfBrood: 6.5 }],
  ['Brood boxes;Supers', '2;none', { broodBoxes: 2, supers: 0 }],
  [
    'Swarm signs;Stage of cells',
    'charged;capped',
    { swarmSigns: 'chargedCells', cellStage: 'sealed' },
  ],
  ['Brutbild (1 bis 5)', '4', { broodPattern: 4 }],
  ['Brood pattern', '4/5', { broodPattern: 4 }],
  ['Temper (1 = calm, 5 = hot)', '4', { temperament: 2 }],
  ['Temper', 'Gentle', { temperament: 5, note: 'Temper: Gentle' }],
  ['Eggs', '√', { eggsSeen: true }],
  ['Eggs', '1.0', { eggsSeen: true }],
  ['Disease', 'SHB / DWV', { healthSigns: ['smallHiveBeetle', 'deformedWings'] }],
  ['Disease', 'AFB 7/30', { healthSigns: ['suspectedFoulbrood'], note: 'Disease: AFB 7/30' }],
  ['Disease', 'no DWV, chalk', { healthSigns: ['chalkbrood'], note: 'Disease: no DWV, chalk' }],
  ['Queen;Queen found', 'Maud;true', { queenSeen: 'yes', note: 'Queen: Maud' }],
  ['Remarks;Remarks', 'Calm;Wasps', { note: 'Calm\nRemarks: Wasps' }],
])('reads %s: %s', async (headers, cells, fields) => {
  expect((await readOne(headers, cells)).rows).toMatchObject([fields])
})

it('leaves n/a unchecked', async () => {
  expect((await readOne('Frames of bees', 'n/a')).rows).toEqual([{ hive: 'H1', at: '2026-08-01' }])
})

it.each([
  ['Weight', '1,234', 'Which number is “1,234” on line 2?'],
  ['Weight', '1.234', 'Which number is “1.234” on line 2?'],
  ['Miel (livres)', '22', 'Which unit is “Miel (livres)” in?'],
])('asks about %s: %s', async (header, cell, question) => {
  expect((await readOne(header, cell)).asked).toEqual([question])
})

describe('what has no field', () => {
  it.each(['Stores (kg)', 'Temperament (1-10)', 'Brood', 'Weather'])(
    'keeps the column %s in the note',
    async (header) => {
      expect((await readOne(header, '4')).rows).toEqual([
        { hive: 'H1', at: '2026-08-01', note: `${header}: 4` },
      ])
    },
  )

  it.each([
    ['Brood pattern', '3.5', 'is not a whole number.'],
    ['Brood pattern', '7', 'is more than 5.'],
    ['Frames of bees', '#DIV/0!', 'is not a number.'],
    ['Frames of bees', '5-6', 'is not a number.'],
    ['Frames of stores', 'Lots', 'is not a number.'],
    ['Weight', '48¹', 'is not a number.'],
    ['Weight', '-4', 'is less than 0 kg.'],
    ['Eggs seen', 'yes?', 'is not one of: Yes, No.'],
    ['Eggs seen', '-1', 'is not one of: Yes, No.'],
    ['Time', 'noonish', 'is not a time such as 14:30.'],
  ])('keeps %s: %s in the note, and says why', async (header, cell, cause) => {
    expect(await readOne(header, cell)).toMatchObject({
      rows: [{ note: `${header}: ${cell}` }],
      problems: [`2 inNote: ${header}: “${cell}” ${cause}`],
    })
  })

  it('keeps a note that holds the separator', async () => {
    expect((await readOne('Eggs;Notes', 'yes;calm;busy')).rows).toMatchObject([
      { eggsSeen: true, note: 'calm\nbusy' },
    ])
  })

  it('reads no field from a row that a decimal comma has shifted', async () => {
    const { rows } = await read('Hive,Date,Weight,Stores,Notes\nH1,2025-05-14,48,2,6,calm')

    expect(rows).toEqual([{ hive: 'H1', at: '2025-05-14', kind: 'note', note: '48, 2, 6, calm' }])
  })

  it('spreads a text that is too long over several notes', async () => {
    const text = 'bee'.repeat(LIMITS.note / 2)

    const { records } = (await readOne('Notes', text)).plan

    expect([...records.inspection, ...records.event].map(({ note }) => note).join('')).toBe(text)
  })
})

describe('an X', () => {
  it.each([
    ['x', '', 'yes'],
    ['x', 'no', 'yes'],
    ['X', 'Y', 'no'],
    ['x', '✓', 'no'],
  ])('%s above %j is %s, to be confirmed', async (cross, other, meaning) => {
    expect(
      await read(`Hive,Date,Queen seen\nH1,2025-05-14,${cross}\nH2,2025-05-14,${other}`),
    ).toMatchObject({
      rows: [{ queenSeen: meaning }, {}],
      toCheck: { 'word queenSeen x': meaning },
    })
  })

  it('is no beside a tick in another column', async () => {
    expect((await readOne('Queen;Eggs', 'x;✓')).rows).toMatchObject([{ queenSeen: 'no' }])
  })
})

describe('the keeper’s answers', () => {
  it.each([
    ['a word', 'Stores', 'Lots', { 'word framesOfStores lots': '8' }, { framesOfStores: 8 }],
    ['a scale’s direction', 'Temper', '1', { 'scale temperament': 'down' }, { temperament: 5 }],
    [
      'a scale of ten',
      'Temper (1-10)',
      '7',
      { 'column 2': 'temperament' },
      { temperament: 4, note: 'Temper (1-10): 7' },
    ],
    [
      'a breeder’s scale of four',
      'Sanftmut (1-4)',
      '4',
      { 'column 2': 'temperament' },
      { temperament: 5, note: 'Sanftmut (1-4): 4' },
    ],
    ['the kind', 'Weight', '12', { kind: 'harvests' }, { honeyKg: 12 }],
    [
      'another column for a field',
      'Queen;Spotted',
      '1;0',
      { 'column 2': 'queenSeen', 'column 3': 'queenSeen' },
      { queenSeen: 'no', note: 'Queen: 1' },
    ],
  ])('settle %s', async (_what, headers, cells, answers, fields) => {
    expect((await readOne(headers, cells, answers)).rows).toMatchObject([fields])
  })

  it('leave a column out', async () => {
    expect((await readOne('Id', '77', { 'column 2': 'ignored' })).rows).toEqual([
      { hive: 'H1', at: '2026-08-01' },
    ])
  })

  it.each([
    ['Queen', '1', { 'column 2': 'queenSeen' }],
    ['Temper', '4', { 'scale temperament': 'up' }],
    ['Amount', '4', { kind: 'feedings' }],
    ['Treatment;Frames of bees', 'Control;8', { kind: 'inspections' }],
    ['Queen seen;Brood pattern;Notes', 'Y;4;Calm', {}],
  ])('are needed to confirm what is doubtful in %s', async (headers, cells, doubts) => {
    expect((await readOne(headers, cells)).toCheck).toEqual(doubts)
  })
})
