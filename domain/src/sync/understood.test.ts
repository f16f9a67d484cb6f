import { a } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { merge, replay, understood } from '.'
import type { RecordType } from '../records'

function fromNewerApp(type: RecordType, given: object) {
  const { id, ...fields } = a(type)
  return { updatedAt: '2026-05-01T09:00:00.000Z', fields: { ...fields, ...given } }
}

it('shows an unknown hive type as other', () => {
  const known = understood('hive', fromNewerApp('hive', { type: 'national' }))

  expect(known?.fields).toMatchObject({ name: 'H1', type: 'other' })
})

it('keeps the health signs that it knows', () => {
  const inspection = fromNewerApp('inspection', { healthSigns: ['tropilaelaps', 'waxMoth'] })

  expect(understood('inspection', inspection)?.fields.healthSigns).toEqual(['waxMoth'])
})

it('passes over a hive whose status it could only guess', () => {
  expect(understood('hive', fromNewerApp('hive', { status: 'stolen' }))).toBeNull()
})

it('fills in a field that an older server does not send', () => {
  expect(understood('hive', fromNewerApp('hive', { flagNote: undefined }))?.fields.flagNote).toBe(
    '',
  )
})

it('does not overwrite the real value when the record is sent back', () => {
  const hive = fromNewerApp('hive', { type: 'national' })
  const known = understood('hive', hive)

  expect(known && replay(known).reduce(merge, hive).fields.type).toBe('national')
})
