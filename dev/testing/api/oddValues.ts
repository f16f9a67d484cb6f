import { isPlainObject } from 'es-toolkit'
import fc from 'fast-check'

const oddText = fc.constantFrom(
  '',
  ' ',
  'a\0b',
  '\ud83d',
  'a\udc1d@example.org',
  'x'.repeat(20_000),
  '__proto__',
  'constructor',
  "'; --",
  '%{count}',
  '%',
  'NaN',
  '1e999',
  '0000-01-01',
  '2025-02-30',
  '0000-01-01T00:00:00.000Z',
  '1900-01-01T00:00:00.000Z',
  '2200-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59.999Z',
  '+275760-09-13T00:00:00.000Z',
  '00000000-0000-0000-0000-000000000000',
)
const oddNumber = fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 63, 1e308, -1e308, 5e-324)

export const oddValue: fc.Arbitrary<unknown> = fc.oneof(
  { arbitrary: oddText, weight: 4 },
  oddNumber,
  fc.constant(null),
  fc.array(oddText),
  fc.dictionary(oddText, oddText),
  fc.jsonValue({ stringUnit: 'binary' }),
)

/** The value with one part of it, at any depth, or all of it, swapped for an odd one. */
export function spoiled(value: unknown): fc.Arbitrary<unknown> {
  if (!Array.isArray(value) && !isPlainObject(value)) return oddValue
  const withOneSpoiled = Object.entries(value).map(([key, part]) => ({
    arbitrary: spoiled(part).map((odd) => Object.assign(structuredClone(value), { [key]: odd })),
    weight: JSON.stringify(part).length,
  }))
  return fc.oneof({ arbitrary: oddValue, weight: 10 }, ...withOneSpoiled)
}
