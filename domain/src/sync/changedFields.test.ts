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

it('sends a count’s days without its mites or its photos', () => {
  expect(changedFields('varroaCount', a('varroaCount'), { days: 1 })).toEqual({ days: 1 })
})

it('sends a count’s marks with its photos', () => {
  const changed = changedFields('varroaCount', a('varroaCount'), { photoKey: 'a' })

  expect(changed).toEqual({
    photoKey: 'a',
    morePhotoKeys: [],
    points: [],
    detectedCount: null,
    removedPhotoKeys: [],
  })
})

it('sends a treatment’s last day without its period, or the end that follows from both', () => {
  const treatment = a('event', { withdrawalDays: 10 })
  const form = { lastDayOn: '2026-09-12', withdrawalEndsOn: '2026-09-22' }

  expect(changedFields('event', treatment, form)).toEqual({ lastDayOn: '2026-09-12' })
})

it('sends both halves of a task’s target', () => {
  const changed = changedFields('task', { hiveId: 'h1', apiaryId: null }, { hiveId: 'h2' })

  expect(changed).toEqual({ hiveId: 'h2', apiaryId: null })
})

it('sends photos as those added and those removed', () => {
  const changed = changedFields('inspection', { photoKeys: ['a', 'b'] }, { photoKeys: ['b', 'c'] })

  expect(changed).toEqual({ photoKeys: ['c'], removedPhotoKeys: ['a'] })
})
