import { describe, expect, it } from 'vitest'
import { addSupers, carryBoxes, changeIn, describeBoxes, UNKNOWN_BOXES } from '.'

const supersAfter = (records, id) => carryBoxes(UNKNOWN_BOXES, records).get(id).after.supers

describe('supers', () => {
  it('carry forward through a visit that leaves them alone', () => {
    const records = [
      { id: 'a', at: '05-01', supers: 2 },
      { id: 'b', at: '05-08', supers: null },
    ]

    expect(supersAfter(records, 'b')).toBe(2)
  })

  it('add up by their dates, whichever was entered first', () => {
    const records = [
      { id: 'b', at: '05-08', supersAdded: 1 },
      { id: 'a', at: '05-01', supers: 2 },
    ]

    expect(supersAfter(records, 'b')).toBe(3)
  })

  it('are not taken off twice when the same visit also counts them', () => {
    const records = [
      { id: 'a', at: '05-01', supers: 2 },
      { id: 'b', at: '05-01', supersAdded: -1 },
      { id: 'c', at: '05-08' },
    ]

    expect(supersAfter(records, 'c')).toBe(2)
  })

  it('never fall below none', () => {
    expect(addSupers(1, -3)).toBe(0)
  })

  it('stay unknown when some are taken off a hive with no count', () => {
    expect(addSupers(null, -1)).toBeNull()
  })
})

it.each([
  [1, 2, '+1'],
  [3, 1, '−2'],
  [2, 2, undefined],
  [null, 2, undefined],
])('shows the step from %s to %s supers as %s', (from, to, shown) => {
  const step = { before: { broodBoxes: 1, supers: from }, after: { broodBoxes: 1, supers: to } }

  expect(changeIn(step, 'supers')).toBe(shown)
})

it('says how many supers were taken off', () => {
  expect(describeBoxes({ ...UNKNOWN_BOXES, supersAdded: -2 }, 'en')).toBe('2 supers taken off')
})
