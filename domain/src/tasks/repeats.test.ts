import { a, localTime } from '@broodbook/dev/testing/records'
import { afterEach, assert, beforeEach, expect, it, vi } from 'vitest'
import type { Repeat, Task } from '../records'
import { nextOccurrence, nextTaskId } from './repeats'

beforeEach(() => void vi.stubEnv('TZ', 'Europe/Berlin'))
afterEach(() => void vi.unstubAllEnvs())

const repeating = (repeat: Repeat, due: string) => a('task', { repeat, dueAt: localTime(due) })

function next(task: Task, doneAt = task.dueAt) {
  const found = nextOccurrence(task, new Date(doneAt))
  assert(found)
  return found
}

it('gives a task that does not repeat no next occurrence', () => {
  expect(nextOccurrence(a('task'), new Date())).toBeNull()
})

it.each([
  ['early', '2027-05-01T08:00'],
  ['late', '2027-05-05T16:00'],
])('follows the due date of a task that is done %s', (_when, doneAt) => {
  expect(next(repeating('weekly', '2027-05-03T10:00'), doneAt).dueAt).toBe(
    localTime('2027-05-10T10:00'),
  )
})

it('skips dates that are already past', () => {
  const task = repeating('weekly', '2027-05-03T10:00')

  expect(next(task, '2027-05-20T09:00').dueAt).toBe(localTime('2027-05-24T10:00'))
})

it('keeps its clock time when summer time begins', () => {
  expect(next(repeating('weekly', '2027-03-25T09:00Z')).dueAt).toBe('2027-04-01T08:00:00.000Z')
})

it('returns to a clock time that one night skipped', () => {
  expect(next(next(repeating('weekly', '2027-03-21T02:30'))).dueAt).toBe(
    localTime('2027-04-04T02:30'),
  )
})

it('goes from 31 January to 28 February, then to 31 March', () => {
  const february = next(repeating('monthly', '2027-01-31T10:00'))

  expect(february.dueAt).toBe(localTime('2027-02-28T10:00'))
  expect(next(february).dueAt).toBe(localTime('2027-03-31T10:00'))
})

it('follows the new day of an occurrence that was moved', () => {
  const moved = {
    ...next(repeating('monthly', '2027-01-31T10:00')),
    dueAt: localTime('2027-02-15T10:00'),
  }

  expect(next(moved).dueAt).toBe(localTime('2027-03-15T10:00'))
})

it('keeps the 31st when only the time of an occurrence was changed', () => {
  const later = {
    ...next(repeating('monthly', '2027-01-31T10:00')),
    dueAt: localTime('2027-02-28T17:00'),
  }

  expect(next(later).dueAt).toBe(localTime('2027-03-31T17:00'))
})

it('derives the same id on every phone', () => {
  expect(nextTaskId('00000000-0000-4000-8000-000000000000')).toBe(
    '4570ff8f-d8af-5449-ae73-246f1f24a507',
  )
})
