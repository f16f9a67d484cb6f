import { expect, it } from 'vitest'
import { datesWhatHappened, dayItHappened, futureFields, RECORD_TYPES, recordSchemas } from '.'

const noon = new Date(2026, 5, 10, 12)
const at = (hour: number, minute = 0) => new Date(2026, 5, 10, hour, minute).toISOString()

it.each([
  ['an inspection later tonight', { at: at(23, 30) }, 'at'],
  ['a queen of a year to come', { year: 2072 }, 'year'],
  ['a hive established tomorrow', { establishedOn: '2026-06-11' }, 'establishedOn'],
  ['an old queen who leaves tomorrow', { previous: { endedOn: '2026-06-11' } }, 'previous.endedOn'],
])('finds %s', (_what, values, path) => {
  expect(futureFields(values, noon)).toEqual([path])
})

it('takes this moment, this day and this year', () => {
  expect(futureFields({ at: at(12), startedOn: '2026-06-10', year: 2026 }, noon)).toEqual([])
})

it('lets a task fall due and a treatment end in the future', () => {
  expect(futureFields({ dueAt: at(18), lastDayOn: '2026-07-22' }, noon)).toEqual([])
})

it('knows of every date whether it may lie ahead: list a new one here, or else in PLANNED', () => {
  const names = RECORD_TYPES.flatMap((type) => Object.keys(recordSchemas[type].shape))

  expect([...new Set(names)].filter(datesWhatHappened).sort()).toEqual([
    'at',
    'createdAt',
    'date',
    'doneAt',
    'endedOn',
    'establishedOn',
    'extractedOn',
    'foulbroodClearedOn',
    'purchasedOn',
    'startedOn',
  ])
})

it('dates a treatment by when it was given, not bought', () => {
  expect(dayItHappened({ purchasedOn: '2026-01-05', at: at(9) })).toBe('2026-06-10')
})
