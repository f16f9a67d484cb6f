import { expect, it } from 'vitest'
import { boardPhotosOf, photoFieldsOf, toggleMark } from './marks'

const left = { x: 0.5, y: 0.5 }
const right = { x: 0.52, y: 0.5 }

const marksAfter = (marks: (typeof left)[], tap: typeof left, reach: number, aspect: number) =>
  toggleMark({ key: 'a', marks }, tap, reach, aspect).marks

it('no longer offers a maybe that is marked by hand', () => {
  const photo = { key: 'a', marks: [], maybe: [left, right] }

  expect(toggleMark(photo, left, 0.01, 1).maybe).toEqual([right])
})

it('removes only the nearest of two marks within reach', () => {
  expect(marksAfter([left, right], { x: 0.515, y: 0.5 }, 0.02, 1)).toEqual([left])
})

it('adds a mark where none is within reach', () => {
  expect(marksAfter([left], right, 0.01, 1)).toEqual([left, right])
})

it('measures reach in widths on a wide photo', () => {
  expect(marksAfter([left], { x: 0.5, y: 0.53 }, 0.02, 2)).toEqual([])
})

it('adds no mark beside the photo', () => {
  expect(marksAfter([], { x: 1.01, y: 0.5 }, 0.02, 1)).toEqual([])
})

it('gives each photo its own marks back from a saved count', () => {
  const photos = [
    { key: 'a', marks: [left] },
    { key: 'b', marks: [] },
    { key: 'c', marks: [right] },
  ]

  expect(boardPhotosOf(photoFieldsOf(photos))).toEqual(photos)
})
