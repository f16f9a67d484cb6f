import { describe, expect, it } from 'vitest'
import { hasGapBetween, isSilent, latestWeight, weightChange } from '.'

const at = (hour: number) => new Date(Date.UTC(2026, 5, 1, hour)).toISOString()

describe('a change in weight', () => {
  const every = (hours: number, weights: number[]) =>
    weights.map((weightKg, index) => ({ at: at(index * hours), weightKg }))

  it('adds up a flow', () => {
    expect(weightChange(every(12, [40, 42, 41.5, 44, 43.5]))).toEqual({
      kg: 3.5,
      days: 2,
      hasSteps: false,
    })
  })

  it('leaves out a super put on', () => {
    expect(weightChange(every(12, [40, 40.5, 48.5, 49, 49]))).toEqual({
      kg: 1,
      days: 2,
      hasSteps: true,
    })
  })

  it('leaves out a harvest', () => {
    expect(weightChange(every(12, [52, 40, 39.5]))?.kg).toBe(-0.5)
  })

  it('leaves out 2 kg that come within an hour', () => {
    const weighings = [...every(1, [40, 42]), { at: at(24), weightKg: 43 }]

    expect(weightChange(weighings)?.kg).toBe(1)
  })

  it('is not told from less than a day', () => {
    expect(weightChange(every(6, [40, 41, 42]))).toBeNull()
  })
})

describe('a hive’s latest weight', () => {
  const inspected = { at: at(10), weightKg: 41 }

  it.each([
    [9, 41],
    [11, 48],
  ])('is the newer of an inspection at 10:00 and a scale at %i:00', (hour, kg) => {
    expect(latestWeight(inspected, { at: at(hour), weightKg: 48 })?.weightKg).toBe(kg)
  })

  it('is the inspection’s when there is no scale', () => {
    expect(latestWeight(inspected, null)).toBe(inspected)
  })
})

it.each([
  [30, 1, false],
  [30, 4, true],
  [360, 6, false],
  [360, 12, true],
])('for means of %i minutes that are %i hours apart, a gap is %s', (minutes, hours, isGap) => {
  expect(hasGapBetween({ at: at(0), minutes }, { at: at(hours), minutes })).toBe(isGap)
})

it.each([
  [23, false],
  [24, true],
])('after %i hours with no reading, silent is %s', (hours, silent) => {
  expect(isSilent({ lastReadingAt: at(0) }, new Date(at(hours)))).toBe(silent)
})
