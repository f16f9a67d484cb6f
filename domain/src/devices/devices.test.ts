import { describe, expect, it } from 'vitest'
import { hasGapBetween, isSilent, latestWeight, reassign, weightChange } from '.'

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

describe('an assignment', () => {
  const onH1 = reassign([], 'H1', at(1))

  it('gives the first hive the whole history', () => {
    expect(onH1).toEqual([{ hiveId: 'H1', from: null, until: null }])
  })

  it('leaves the earlier readings behind on a move', () => {
    expect(reassign(onH1, 'H2', at(2))).toEqual([
      { hiveId: 'H1', from: null, until: at(2) },
      { hiveId: 'H2', from: at(2), until: null },
    ])
  })

  it('gives no hive the time that a device spent in the shed', () => {
    const inShed = reassign(onH1, null, at(2))

    expect(reassign(inShed, 'H2', at(5))).toMatchObject([{ until: at(2) }, { from: at(5) }])
  })

  it('does not change when it is made twice', () => {
    expect(reassign(onH1, 'H1', at(2))).toEqual(onH1)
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
