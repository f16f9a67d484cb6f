import { randomUUID } from 'node:crypto'
import { at } from '@broodbook/dev/testing/changes'
import { creation } from '@broodbook/dev/testing/records'
import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'
import { changedFields, merge, mergeEdit, replay, understood } from '.'
import { boardPhotosOf, photoFieldsOf } from '../varroa'

function photo(mites: number, key: string = randomUUID()) {
  return { key, marks: range(mites).map((mite) => ({ x: mite / mites, y: 0.5 })) }
}

const first = photo(0)
const count = creation('varroaCount', photoFieldsOf([first]))

function editTo(photos, time: string) {
  const fields = changedFields('varroaCount', count.fields, photoFieldsOf(photos))
  return { fields, updatedAt: at(time) }
}

describe.each(['first', 'last'])('a count, when the earlier of two edits arrives %s', (when) => {
  function merged(earlier, later) {
    const edits = [editTo(earlier, '09:00'), editTo(later, '10:00')]
    return (when === 'first' ? edits : edits.toReversed()).reduce(merge, count).fields
  }

  it('keeps the photo that each added, with its marks', () => {
    const [left, right] = [photo(2), photo(3)]

    const photos = boardPhotosOf(merged([first, left], [first, right]))

    expect(new Set(photos)).toEqual(new Set([first, left, right]))
  })

  it('keeps the marks of one when the other adds a photo', () => {
    const [marked, added] = [photo(4, first.key), photo(1)]

    expect(boardPhotosOf(merged([marked], [first, added]))).toEqual([marked, added])
  })

  it('keeps the later marks when both marked one photo', () => {
    const later = photo(5, first.key)

    expect(boardPhotosOf(merged([photo(4, first.key)], [later]))).toEqual([later])
  })

  it('does not bring back a photo that one removed', () => {
    const added = photo(1)

    expect(boardPhotosOf(merged([], [first, added]))).toEqual([added])
  })

  it('can still be read when both filled it', () => {
    const full = () => range(10).map(() => photo(500))

    const fields = merged(full(), full())

    expect(understood({ type: 'varroaCount', fields }).fields.morePhotoKeys).toHaveLength(19)
  })
})

it.each([
  [22, 42],
  [50, 50],
])('takes another phone’s %d marks for the 42 mites that were counted by eye', (marks, total) => {
  const typed = { fields: { finalCount: 42, marksInTotal: 0 }, updatedAt: at('10:00') }
  const marked = editTo([photo(marks, first.key)], '09:00')

  expect(mergeEdit('varroaCount', merge(count, marked), typed).fields.finalCount).toBe(total)
})

it('lets release 1.0 remove a count’s photo without naming it', () => {
  const removal = { fields: photoFieldsOf([]), updatedAt: at('09:00') }

  expect(merge(count, removal).fields.photoKey).toBeNull()
})

it('adds up the photos in two phones’ copies of a count after a restore', () => {
  const [left, right] = [photo(2), photo(3)]
  const copies = [editTo([first, left], '10:00'), editTo([first, right], '09:00')]

  const { fields } = copies.flatMap((edit) => replay(merge(count, edit))).reduce(merge, count)

  expect(boardPhotosOf(fields)).toEqual([first, left, right])
})
