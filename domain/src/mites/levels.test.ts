import { a, localTime } from '@broodbook/dev/testing/records'
import { describe, expect, it } from 'vitest'
import { isOverLimit, levelOf, levelsOf, limitOn, miteWording, outcomeOf, tooManyMites } from '.'

const NORTH = { courses: [], hemisphere: 'north', miteLimits: true }
const noon = (day) => localTime(`2027-${day}T12:00`)
const board = (day, perDay) => a('varroaCount', { at: noon(day), days: 7, perDay })
const wash = (day, mites, bees = 300) => a('miteWash', { at: noon(day), mites, bees })
const treatment = (first, last) =>
  a('event', { kind: 'treatment', at: noon(first), lastDayOn: last && `2027-${last}` })
const say = miteWording('en')
const thymol = treatment('08-08', '09-05')

it.each([
  ['02-28', 0.5, 1],
  ['03-01', 3, 1],
  ['05-31', 3, 1],
  ['06-01', 8, 2],
  ['07-01', 10, 2],
  ['09-30', 10, 2],
  ['10-01', 1, 2],
  ['11-30', 1, 2],
  ['12-01', 0.5, 1],
])('on %s the northern limits are %s a day and %s per 100 bees', (day, drop, percent) => {
  expect(limitOn('varroaCount', `2027-${day}`, 'north')).toBe(drop)
  expect(limitOn('miteWash', `2027-${day}`, 'north')).toBe(percent)
})

it.each([
  ['07-15', 'north', false],
  ['11-15', 'north', true],
  ['05-15', 'south', true],
  ['01-15', 'south', false],
])('2.6 a day on %s in the %s is over the limit: %s', (day, hemisphere, isOver) => {
  expect(isOverLimit(levelOf(board(day, 2.6), { ...NORTH, hemisphere }))).toBe(isOver)
})

it.each([
  ['04-10', 3, 'low'],
  ['04-10', 4, 'moderate'],
  ['08-10', 6, 'low'],
  ['08-10', 7, 'moderate'],
  ['08-10', 9, 'high'],
])('a wash on %s with %s mites in 300 bees is %s', (day, mites, severity) => {
  expect(levelOf(wash(day, mites), NORTH).severity).toBe(severity)
})

it.each([
  ['08-07', null],
  ['08-09', 'during'],
  ['09-12', 'during'],
  ['09-13', 'after'],
  ['09-25', 'after'],
  ['09-26', null],
])('a week’s board taken out on %s, around thymol from 8 August to 5 September: %s', (day, is) => {
  expect(levelOf(board(day, 5), { ...NORTH, courses: [thymol] }).treated).toBe(is)
})

it('never rounds a count down to the limit that it is over', () => {
  expect(say.amount(levelOf(board('01-15', 7 / 13), NORTH))).toBe('0.54 a day')
})

describe('too many mites', () => {
  const high = board('08-01', 14)
  const alarm = (counts, today, { courses = [], miteLimits = true } = {}) =>
    tooManyMites(levelsOf(counts, { ...NORTH, courses, miteLimits }), courses, `2027-${today}`)

  it('holds for 60 days', () => {
    expect(alarm([high], '09-30')?.id).toBe(high.id)
    expect(alarm([high], '10-01')).toBeNull()
  })

  it('ends with a later count of either kind', () => {
    expect(alarm([high, wash('08-03', 2)], '08-04')).toBeNull()
  })

  it('ends with a treatment, whose own heavy drop raises no alarm', () => {
    expect(alarm([high, board('08-15', 90)], '08-16', { courses: [thymol] })).toBeNull()
  })

  it('comes back with a high wash after the treatment', () => {
    expect(alarm([high, wash('09-08', 9)], '09-09', { courses: [thymol] })?.value).toBe(3)
  })

  it.each([
    ['a treatment comes out', thymol, 3],
    ['a single dose is given', treatment('09-05'), undefined],
    ['a series gets its last pass', { ...thymol, pass: 1 }, undefined],
  ])('judges a high wash on the day that %s', (_day, course, percent) => {
    expect(alarm([wash('09-05', 9)], '09-06', { courses: [course] })?.value).toBe(percent)
  })

  it.each([
    ['that has most of its time to come', '08-21', thymol, undefined],
    ['that has had half of its time', '08-22', thymol, 3],
    ['with a pass to come', '09-01', { ...thymol, pass: 1 }, undefined],
  ])('judges a high wash during a treatment %s', (_when, day, course, percent) => {
    expect(alarm([wash(day, 9)], day, { courses: [course] })?.value).toBe(percent)
  })

  it('is never raised with the limits off', () => {
    expect(alarm([high], '08-02', { miteLimits: false })).toBeNull()
  })
})

describe('whether a treatment worked', () => {
  const outcome = (counts, courses = [thymol]) =>
    say.outcome(outcomeOf(thymol, levelsOf(counts, { ...NORTH, courses }), courses))

  it('compares the last natural drop before with the first one after', () => {
    const counts = [board('07-01', 6), board('08-01', 14), board('09-15', 30), board('09-26', 1.4)]

    expect(outcome(counts)).toBe('14 → 1.4 a day, within the limit')
  })

  it('prefers the recount that has its like before', () => {
    const counts = [wash('08-08', 15), board('09-26', 1.4), wash('09-28', 9)]

    expect(outcome(counts)).toBe('5% → 3%, over the limit')
  })

  it('takes a wash on the day that it comes out as the recount', () => {
    expect(outcome([wash('08-08', 15), wash('09-05', 9)])).toBe('5% → 3%, over the limit')
  })

  it('never compares a wash with a board', () => {
    expect(outcome([board('08-01', 14), wash('09-20', 3)])).toBe('Afterwards 1%, within the limit')
  })

  it('claims nothing that a later treatment may have done', () => {
    const counts = [wash('08-01', 15), wash('09-28', 1)]

    expect(outcome(counts, [thymol, treatment('09-20')])).toBeNull()
  })
})
