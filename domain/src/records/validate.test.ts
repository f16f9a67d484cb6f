import { a } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { chatMessageFields } from './chatMessage'
import { validateEdit, validateNew } from './validate'

const { hiveId, at } = a('inspection')

it('fills the optional fields that a new record leaves out with empty values', () => {
  expect(validateNew('inspection', { hiveId, at }).fields).toMatchObject({
    eggsSeen: null,
    note: '',
    photoKeys: [],
  })
})

it('names a required field that is missing', () => {
  expect(validateNew('inspection', { hiveId }).errors).toEqual({ at: 'required' })
})

it('fills nothing in for an edit', () => {
  expect(validateEdit('inspection', { note: 'Calm' }).fields).toEqual({ note: 'Calm' })
})

it('spells every instant with milliseconds', () => {
  expect(validateEdit('inspection', { at: '2027-05-01T09:00:00Z' }).fields.at).toBe(
    '2027-05-01T09:00:00.000Z',
  )
})

it('keeps a whole emoji', () => {
  expect(validateEdit('inspection', { note: '🐝' }).ok).toBe(true)
})

it('passes over an owner that a client names', () => {
  expect(validateEdit('hive', { ownerId: 'another', name: 'H2' }).fields).toEqual({ name: 'H2' })
})

it.each([
  [{ broodPattern: 6 }, 'too_big'],
  [{ weightKg: -1 }, 'too_small'],
  [{ note: 'a\0b' }, 'bad_text'],
  [{ note: '\ud83d' }, 'bad_text'],
  [{ at: '9999-01-01T00:00:00.000Z' }, 'bad_date'],
  [{ at: '2027-02-30T00:00:00Z' }, 'invalid'],
  [{ at: 'yesterday' }, 'invalid'],
  [{ mood: 'calm' }, 'unknown_field'],
])('refuses %j as %s', (fields, code) => {
  expect(Object.values(validateEdit('inspection', fields).errors)).toEqual([code])
})

it('looks no further in a list than its first bad item', () => {
  const good = { recordType: 'hive', recordId: hiveId }
  const citations = [good, ...Array(4000).fill({ ...good, recordId: 'none' })]

  const { error } = chatMessageFields.safeParse({ ...a('chatMessage'), citations })

  expect(error.issues.map(({ path }) => path)).toEqual([['citations', 1, 'recordId']])
})
