import { expect, it } from 'vitest'
import { emptyWork } from '@/core/data'
import { shareOf } from './shares'

const sharesOf = (total) =>
  [0, 1, 2].map((index) => shareOf({ ...emptyWork('harvest'), ...total }, index, 3))

it('shares frames so that they add up to the total', () => {
  expect(sharesOf({ frames: 10 }).map(({ frames }) => frames)).toEqual([4, 3, 3])
})

it('leaves empty what was not entered', () => {
  expect(sharesOf({ honeyKg: 30 })[0]).toMatchObject({ honeyKg: 10, frames: null })
})
