import { describe, expect, it } from 'vitest'
import {
  gapsIn,
  isSettled,
  withChecked,
  withFindings,
  withMarks,
  withoutPhoto,
  withTypedTotal,
} from './total'

const photo = (key: string, marks: number) => ({
  key,
  marks: Array.from({ length: marks }, () => ({ x: 0.25, y: 0.25 })),
})
const [first, second] = [photo('a', 22), photo('b', 5)]

describe('42 typed over 22 marks', () => {
  const tally = withTypedTotal([first], 42)

  it.each([
    ['one more mark', [photo('a', 23)], 43],
    ['one mark fewer', [photo('a', 21)], 41],
    ['another photo of 5', [first, second], 47],
  ])('keeps the 20 on top of %s', (_, photos, total) => {
    expect(withMarks(tally, photos).finalCount).toBe(total)
  })

  it('stays 42 when the photo is replaced by a better one', () => {
    expect(withMarks(withoutPhoto(tally, first, false), [photo('c', 39)]).finalCount).toBe(42)
  })
})

describe('10 typed over 22 marks', () => {
  it.each([
    [23, 11],
    [15, 10],
    [8, 8],
  ])('with %i marks is %i', (marks, total) => {
    expect(withMarks(withTypedTotal([first], 10), [photo('a', marks)]).finalCount).toBe(total)
  })
})

describe('25 typed before any mark', () => {
  const marked = withMarks(withTypedTotal([], 25), [first])

  it('is not added to the marks', () => {
    expect(marked.finalCount).toBe(25)
  })

  it('gives way once there are more marks', () => {
    expect(withMarks(marked, [first, second]).finalCount).toBe(27)
  })
})

it.each([null, NaN])('follows the marks again from a total of %s', (typed) => {
  expect(withMarks(withTypedTotal([first], typed), [first, second]).finalCount).toBe(27)
})

describe('removing photos', () => {
  const tally = withTypedTotal([first, second], 27)

  it('takes their marks off a new count', () => {
    expect(withoutPhoto(tally, first, false).finalCount).toBe(5)
  })

  it('leaves a new count without a total, not with zero', () => {
    expect(withoutPhoto(withoutPhoto(tally, first, false), second, false).finalCount).toBeNull()
  })

  it('leaves the total of a saved count', () => {
    expect(withoutPhoto(withoutPhoto(tally, first, true), second, true).finalCount).toBe(27)
  })

  it('does not count a saved quarter twice when it is removed and then retaken', () => {
    const without = withoutPhoto(tally, first, true)

    expect(withMarks(without, [...without.photos, photo('c', 23)]).finalCount).toBe(28)
  })

  it('does not count a saved quarter twice when it is retaken and then removed', () => {
    const both = withMarks(tally, [...tally.photos, photo('c', 23)])

    expect(withoutPhoto(both, first, true).finalCount).toBe(28)
  })
})

it('does not add a photo that is counted late to the total that was typed for it', () => {
  const tally = withTypedTotal([first, photo('b', 0)], 42)

  expect(withMarks(tally, [first, photo('b', 19)]).finalCount).toBe(42)
})

describe('the gaps in a total', () => {
  const failed = photo('c', 0)
  const doubted = { ...second, doubt: 'too_far' as const }
  const refused = [{ left: 0, top: 0, width: 0.5, height: 0.5 }]

  it('are the photos that were not counted, counted in part, or doubted', () => {
    const photos = [first, failed, { ...failed, detected: 0, refused }, doubted]

    expect(gapsIn(photos)).toEqual({ whole: [2], part: [3], doubt: [4] })
  })

  it('leave out a part that the keeper marked', () => {
    expect(isSettled([{ ...second, refused }])).toBe(true)
  })

  it('close when the keeper types the total', () => {
    expect(isSettled(withTypedTotal([doubted, failed], 42).photos)).toBe(true)
  })

  it.each([null, NaN])('open again when the total is changed to %s', (typed) => {
    const { photos } = withTypedTotal([doubted], 4)

    expect(isSettled(withTypedTotal(photos, typed).photos)).toBe(false)
  })

  it('open again when a photo that is counted late adds to a checked total', () => {
    const tally = withTypedTotal([first, photo('b', 0), failed], 22)

    expect(gapsIn(withFindings(tally, doubted).photos)).toMatchObject({ doubt: [2], whole: [3] })
  })

  it('stay closed when the typed total holds the mites of such a photo', () => {
    const tally = withTypedTotal([first, photo('b', 0)], 42)

    expect(isSettled(withFindings(tally, doubted).photos)).toBe(true)
  })

  it('stay closed when a new photo adds to a checked total', () => {
    const checked = withTypedTotal([doubted], 5)
    const tally = { ...checked, photos: [...checked.photos, photo('a', 0)] }

    expect(isSettled(withFindings(tally, first).photos)).toBe(true)
  })

  it.each([0, 3])('open again when one photo alone has more than the %i typed', (typed) => {
    const tally = withTypedTotal([photo('b', 0), failed], typed)

    expect(gapsIn(withMarks(tally, withChecked([second, failed], true)).photos).whole).toEqual([2])
  })
})
