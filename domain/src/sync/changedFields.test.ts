import { a } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { changedFields } from '.'

it('sends nothing for a record saved as it was', () => {
  const inspection = a('inspection', { healthSigns: ['waxMoth'] })

  expect(changedFields('inspection', inspection, structuredClone(inspection))).toEqual({})
})

it('sends only the field that changed', () => {
  expect(changedFields('hive', a('hive'), { name: 'H2', type: 'dadant' })).toEqual({ name: 'H2' })
})

it('sends the longitude with a new latitude', () => {
  const apiary = a('apiary', { lat: 52, lon: 5 })

  expect(changedFields('apiary', apiary, { lat: 0 })).toEqual({ lat: 0, lon: 5 })
})

it('sends a count’s points and total with its days', () => {
  const changed = changedFields('varroaCount', a('varroaCount'), { days: 1 })

  expect(changed).toMatchObject({ days: 1, finalCount: 7, points: [] })
})

it('sends both halves of a task’s target', () => {
  const changed = changedFields('task', { hiveId: 'h1', apiaryId: null }, { hiveId: 'h2' })

  expect(changed).toEqual({ hiveId: 'h2', apiaryId: null })
})

it('sends photos as those added and those removed', () => {
  const changed = changedFields('inspection', { photoKeys: ['a', 'b'] }, { photoKeys: ['b', 'c'] })

  expect(changed).toEqual({ photoKeys: ['c'], removedPhotoKeys: ['a'] })
})
