import { randomUUID } from 'node:crypto'
import { a } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { understood } from '.'
import type { RecordType } from '../records'

function reading(type: RecordType, given: object) {
  const { id, ...fields } = a(type)
  return understood({ type, fields: { ...fields, ...given } })
}

const NOT_AT_ALL = { fields: null, isComplete: false }

it.each<[string, RecordType, object]>([
  ['an unknown choice', 'hive', { origin: 'fromTheFuture' }],
  ['an unknown item in a list', 'inspection', { healthSigns: ['fromTheFuture', 'waxMoth'] }],
  ['a wider range', 'inspection', { broodPattern: 9 }],
  ['a null in a required field', 'hive', { establishedOn: null }],
  ['a null in a field that its kind needs', 'event', { kind: 'harvest', honeyKg: null }],
])('does not guess at a record with %s', (_what, type, given) => {
  expect(reading(type, given)).toEqual(NOT_AT_ALL)
})

it('does not read an unknown type', () => {
  expect(understood({ type: 'fromTheFuture', fields: {} })).toEqual(NOT_AT_ALL)
})

it('shows the rest of a record with an unknown field, and knows that it is not all', () => {
  expect(reading('hive', { fromTheFuture: 0 })).toMatchObject({
    fields: { name: 'H1' },
    isComplete: false,
  })
})

it('notices an unknown field inside a list', () => {
  const points = [{ x: 0.5, y: 0.5, fromTheFuture: 1 }]

  expect(reading('varroaCount', { points }).isComplete).toBe(false)
})

it.each([[null], [''], [[]]])('misses nothing when an unknown field is %j', (empty) => {
  expect(reading('hive', { fromTheFuture: empty }).isComplete).toBe(true)
})

it('fills in a field that an older server does not send', () => {
  expect(reading('hive', { flagNote: undefined })).toMatchObject({
    fields: { flagNote: '' },
    isComplete: true,
  })
})

it('reads a record to which two phones gave more than ten photos', () => {
  const photoKeys = Array.from({ length: 14 }, () => randomUUID())

  expect(reading('inspection', { photoKeys }).isComplete).toBe(true)
})
