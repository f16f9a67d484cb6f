import { a, localTime } from '@broodbook/dev/testing/records'
import { describe, expect, it } from 'vitest'
import { repeatTreatment, restrictsHarvestOn, withdrawalEnd, withdrawalEndToStore } from '.'

const strips = a('event', {
  kind: 'treatment',
  at: localTime('2026-08-01T12:00'),
  product: 'Strips',
  batchNumber: 'B7',
  lastDayOn: '2026-09-12',
  withdrawalDays: 10,
})

describe('withdrawal', () => {
  it('counts from the last day', () => {
    expect(withdrawalEnd(strips)).toBe('2026-09-22')
  })

  it('counts from the day itself for a treatment given once', () => {
    expect(withdrawalEnd({ ...strips, lastDayOn: null })).toBe('2026-08-11')
  })

  it('stores no end that a change of date would make wrong', () => {
    expect(withdrawalEndToStore({ ...strips, lastDayOn: null })).toBeNull()
  })
})

describe('a harvest', () => {
  it.each([
    ['2026-07-31', false],
    ['2026-08-01', true],
    ['2026-09-22', true],
    ['2026-09-23', false],
  ])('on %s is restricted: %s', (day, restricted) => {
    expect(restrictsHarvestOn(strips, day)).toBe(restricted)
  })

  it('is restricted by a zero-day product still in the hive', () => {
    expect(restrictsHarvestOn({ ...strips, withdrawalDays: 0 }, '2026-09-12')).toBe(true)
  })
})

describe('a product used again', () => {
  it('keeps its details and lasts as long', () => {
    expect(repeatTreatment(strips, '2027-03-01')).toMatchObject({
      product: 'Strips',
      batchNumber: 'B7',
      lastDayOn: '2027-04-12',
      withdrawalDays: 10,
    })
  })

  it('waits as long when its withdrawal was entered as a date', () => {
    const dated = { ...strips, withdrawalDays: null, withdrawalEndsOn: '2026-09-26' }

    expect(repeatTreatment(dated, '2027-03-01').withdrawalDays).toBe(14)
  })
})
