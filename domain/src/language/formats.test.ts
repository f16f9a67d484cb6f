import { expect, it } from 'vitest'
import { toKg } from '../units'
import { formatsFor } from './formats'

const metric = formatsFor({ locale: 'de', unitWeight: 'kg', unitTemp: 'C' })
const imperial = formatsFor({ locale: 'en', unitWeight: 'lb', unitTemp: 'F' })

it('shows 22 lb as 22 lb after storing it in kg', () => {
  expect(imperial.weight(toKg(22, 'lb'))).toBe('22 lb')
})

it('writes a weight with the language’s decimal mark', () => {
  expect(metric.weight(0.25)).toBe('0,25 kg')
})

it('converts a temperature for display', () => {
  expect(imperial.temperature(35)).toBe('95 °F')
})

it('never shows minus zero', () => {
  expect(metric.temperature(-0.04)).toBe('0 °C')
})

it('writes a calendar day in the language', () => {
  expect(metric.date('2027-05-01')).toBe('1. Mai 2027')
})

it('writes times on a 12-hour clock', () => {
  const format = formatsFor({ locale: 'en', unitWeight: 'lb', unitTemp: 'F', hour12: true })

  expect([format.time('2027-05-14T00:05'), format.hour('2027-05-14T14:00')]).toEqual([
    '12:05\u00a0AM',
    '2\u00a0PM',
  ])
})
