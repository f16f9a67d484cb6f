import { describe, expect, it } from 'vitest'
import { z } from 'zod'
import { descriptionOf, fieldsOfKind, kindOf, PARENT_LINKS, photoKeysOf, RECORD_TYPES } from '.'

const fields = RECORD_TYPES.flatMap((type) =>
  Object.entries(descriptionOf(type).schema.shape).map(([name, schema]) => ({
    type,
    name,
    kind: kindOf(schema),
    json: JSON.stringify(z.toJSONSchema(schema, { io: 'input' })),
  })),
)

describe('every description', () => {
  it('says what each of its ids and dates is', () => {
    const idsAndDates = fields.filter(({ json }) => /"format":"(uuid|date|date-time)"/.test(json))

    expect(idsAndDates).toContainEqual(expect.objectContaining({ name: 'otherHiveId' }))
    expect(idsAndDates.filter(({ kind }) => !kind)).toEqual([])
  })

  // A sheet's column and a record's photos are found by the field's name alone.
  it('gives a field the kind that its name has in the other types', () => {
    const clashing = fields.filter((one) =>
      fields.some((other) => other.name === one.name && other.kind !== one.kind),
    )

    expect(clashing).toEqual([])
  })

  it.each(RECORD_TYPES)('dates a %s by a day or an instant', (type) => {
    const dates = [...fieldsOfKind(type, 'day'), ...fieldsOfKind(type, 'instant')]

    expect(dates).toContain(descriptionOf(type).dateField)
  })

  // The server passes over a record that lacks a required field.
  it('keeps only optional fields from the assistant', () => {
    const required = RECORD_TYPES.map(descriptionOf).flatMap(({ schema, keptFromAssistant }) =>
      keptFromAssistant.filter((name) => !schema.shape[name].safeParse(undefined).success),
    )

    expect(required).toEqual([])
  })

  it.each(PARENT_LINKS)('lists a $parent before its $child', ({ child, parent }) => {
    expect(RECORD_TYPES.indexOf(parent)).toBeLessThan(RECORD_TYPES.indexOf(child))
  })
})

it('finds the links of a type, also those that are optional', () => {
  expect(fieldsOfKind('queen', 'link')).toEqual(['hiveId', 'motherId', 'movedToHiveId'])
})

it('lists a count’s photos with the first one first', () => {
  expect(photoKeysOf({ morePhotoKeys: ['b', 'c'], photoKey: 'a' })).toEqual(['a', 'b', 'c'])
})

it('does not take a removed photo for one that is held', () => {
  expect(photoKeysOf({ photoKeys: ['a'], removedPhotoKeys: ['b'] })).toEqual(['a'])
})
