import { expect, it } from 'vitest'
import { toKg } from '../units'
import { inWholeUnits } from './assessment'
import { shortfallKg } from './shortfall'

const figure = { value: 5, at: '2027-09-10T12:00:00.000Z' }

it.each([
  [30.05, 30, 14],
  [30.9, 30, 14],
  [44.02, 43, 1],
  [50.9, 50, 0],
])('gives %d lb against 20 kg as %i of 44 lb, and %i short', (pounds, has, short) => {
  const kg = toKg(pounds, 'lb')
  const stores = { kg, basis: 'framesOfStores' as const, figure, fedKg: 0, leftOut: [] }
  const assessment = { stores, targetKg: 20, shortKg: shortfallKg(kg, 20), countsSupers: false }

  expect(inWholeUnits(assessment, 'lb')).toEqual({ has, target: 44, short })
})
