import { expect, it } from 'vitest'
import { isSecondTap } from './doubleTaps'

const first = { x: 200, y: 800, atMs: 1000 }

it('takes a quick tap on nearly the same spot for a second one', () => {
  expect(isSecondTap(first, { x: 210, y: 790, atMs: 1300 })).toBe(true)
})

it('takes a quick tap on the next button as meant', () => {
  expect(isSecondTap(first, { x: 248, y: 800, atMs: 1100 })).toBe(false)
})

it('takes a tap on the same spot half a second later as meant', () => {
  expect(isSecondTap(first, { ...first, atMs: 1500 })).toBe(false)
})
