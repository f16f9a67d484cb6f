import { localTime } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { dueLimits, taskGroup } from './groups'

const NOON = new Date('2027-05-14T12:00')

it.each([
  ['2027-05-13T18:00', 'overdue'],
  ['2027-05-14T11:59', 'overdue'],
  ['2027-05-14T12:00', 'today'],
  ['2027-05-14T23:59', 'today'],
  ['2027-05-15T00:00', 'upcoming'],
])('at noon on 14 May, puts a task due %s under %s', (due, group) => {
  expect(taskGroup({ dueAt: localTime(due), doneAt: null }, NOON)).toBe(group)
})

it('puts a completed task under done, however late it was', () => {
  const task = { dueAt: localTime('2027-04-01T10:00'), doneAt: localTime('2027-05-01T10:00') }

  expect(taskGroup(task, NOON)).toBe('done')
})

it('ends the week with the sixth day after today', () => {
  expect(dueLimits(NOON).thisWeek).toBe(localTime('2027-05-21T00:00'))
})
