import { describe, expect, it } from 'vitest'
import { lackedPhotos, withMarks, withoutPhoto, withTypedTotal } from './total'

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
})

describe('what the total lacks', () => {
  const failed = { ...photo('c', 0), isReliedOn: true }
  const refused = [{ left: 0, top: 0, width: 0.5, height: 0.5 }]

  it('is each photo, or part of one, that nobody counted', () => {
    const photos = [first, failed, { ...failed, detected: 0, refused }]

    expect(lackedPhotos(photos)).toEqual({ whole: [2], part: [3] })
  })

  it('is not a part that the keeper marked', () => {
    expect(lackedPhotos([{ ...second, isReliedOn: true, refused }]).part).toEqual([])
  })

  it('is nothing once the keeper has typed the total', () => {
    expect(lackedPhotos(withTypedTotal([first, failed], 42).photos).whole).toEqual([])
  })
})
