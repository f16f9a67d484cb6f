import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { applyChange, BEFORE_ANY_EDIT, merge, replay, type Version } from '.'

const at = (hour: number) => `2026-05-01T${String(hour).padStart(2, '0')}:00:00.000Z`
const edit = (hour: number, fields: Version['fields']) => ({ updatedAt: at(hour), fields })
const hive = edit(8, { name: 'H1', flag: 'none' })
const photographed = edit(8, { photoKeys: ['a'], removedPhotoKeys: [] })

describe('merge', () => {
  it('keeps a flag set on one phone and an earlier rename on another', () => {
    const merged = [hive, edit(10, { flag: 'red' }), edit(9, { name: 'H2' })].reduce(merge)

    expect(merged).toEqual({
      fields: { name: 'H2', flag: 'red' },
      updatedAt: at(10),
      fieldTimes: { name: at(9) },
    })
  })

  it('lets the later write win, though it arrives first', () => {
    const merged = [hive, edit(10, { name: 'Late' }), edit(9, { name: 'Early' })].reduce(merge)

    expect(merged.fields.name).toBe('Late')
  })

  it('lets the later arrival win a tie', () => {
    const merged = [hive, edit(9, { name: 'First' }), edit(9, { name: 'Second' })].reduce(merge)

    expect(merged.fields.name).toBe('Second')
  })

  it('undoes no edit when a second phone creates the same record', () => {
    const creation = { updatedAt: BEFORE_ANY_EDIT, fields: { title: 'Feed' } }

    const merged = [creation, edit(9, { title: 'Feed syrup' }), creation].reduce(merge)

    expect(merged.fields.title).toBe('Feed syrup')
  })

  it('keeps the photos added on two phones', () => {
    const edits = [edit(10, { photoKeys: ['b'] }), edit(9, { photoKeys: ['c'] })]

    expect(edits.reduce(merge, photographed).fields.photoKeys).toEqual(['a', 'b', 'c'])
  })

  it('does not bring back a removed photo', () => {
    const edits = [edit(9, { removedPhotoKeys: ['a'] }), edit(10, { photoKeys: ['a', 'b'] })]

    expect(edits.reduce(merge, photographed).fields.photoKeys).toEqual(['b'])
  })

  it('ends the same in whichever order edits arrive, and however often', () => {
    const fields = fc.record({ name: fc.string(), flag: fc.string() }, { requiredKeys: [] })
    const orders = fc.array(fields, { maxLength: 8 }).chain((all) => {
      const edits = all.map((one, place) => edit(9 + place, one))
      const twice = [...edits, ...edits]
      return fc.tuple(fc.constant(edits), fc.shuffledSubarray(twice, { minLength: twice.length }))
    })

    fc.assert(
      fc.property(orders, ([inOrder, shuffled]) => {
        expect(shuffled.reduce(merge, hive)).toEqual(inOrder.reduce(merge, hive))
      }),
      { seed: 1 },
    )
  })
})

describe('replay', () => {
  const flagged = merge(hive, edit(10, { flag: 'red' }))

  it('rebuilds a record with the time of each field', () => {
    expect(replay(flagged).reduce(merge)).toEqual(flagged)
  })

  it('does not let an old name ride in on a newer flag', () => {
    const renamed = merge(hive, edit(9, { name: 'H2' }))

    expect(replay(flagged).reduce(merge, renamed).fields).toEqual({ name: 'H2', flag: 'red' })
  })

  it('carries all 12 photos that two phones added', () => {
    const edits = replay(edit(8, { photoKeys: [...'abcdefghijkl'], removedPhotoKeys: [] }))

    expect(edits.map(({ fields }) => fields.photoKeys)).toEqual([[...'abcdefghijkl']])
  })
})

describe('applyChange', () => {
  it('refuses an edit that leaves half a position', () => {
    const apiary = edit(8, { name: 'North Field', lat: null, lon: null })

    expect(applyChange('apiary', apiary, edit(9, { lat: 52 }))).toEqual({
      ok: false,
      errors: { lon: 'required' },
    })
  })
})
