import { expect, it } from 'vitest'
import { z } from 'zod'
import { draftValues } from './draftValues'

const schema = z.object({
  title: z.string().min(1).max(5),
  repeat: z.enum(['none', 'weekly']),
  previous: z.object({ reason: z.enum(['lost']), endedOn: z.iso.date() }),
})
const initial = { title: '', repeat: 'none', previous: { reason: null, endedOn: '2026-06-01' } }
const read = (stored) => draftValues(schema, initial).parse(stored)

it('loses only the field that this app cannot show', () => {
  expect(read({ title: 'Feed', repeat: 'hourly' })).toEqual({ title: 'Feed' })
})

it('keeps what breaks a limit, for the form to point out', () => {
  expect(read({ title: 'Far too long' })).toEqual({ title: 'Far too long' })
})

it('keeps a group of fields that is half answered', () => {
  const previous = { reason: null, endedOn: '2026-05-20' }

  expect(read({ previous })).toEqual({ previous })
})

it('leaves out a field that the form no longer has', () => {
  expect(read({ colour: 'red' })).toEqual({})
})
