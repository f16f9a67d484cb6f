import { addHours } from 'date-fns/addHours'
import { expect, it } from 'vitest'
import { planReminders, remindAt } from './reminders'

const NOW = new Date('2027-05-14T12:00Z')

const dueIn = (hours: number, reminderOffsetMin: number | null = 0) => ({
  dueAt: addHours(NOW, hours).toISOString(),
  reminderOffsetMin,
})

const hourly = (length: number) => Array.from({ length }, (_, index) => dueIn(length - index))

it.each([
  [0, '2027-05-16T12:00:00.000Z'],
  [60, '2027-05-16T11:00:00.000Z'],
  [1440, '2027-05-15T12:00:00.000Z'],
])('reminds %i minutes before the due time', (offset, at) => {
  expect(remindAt(dueIn(48, offset))).toBe(at)
})

it('plans nothing for a task with no reminder', () => {
  expect(planReminders([dueIn(2, null)], NOW)).toEqual([])
})

it('skips a reminder whose time has passed, although the task is still to come', () => {
  expect(planReminders([dueIn(2, 1440)], NOW)).toEqual([])
})

it('gives one notification to reminders that fall together', () => {
  const tasks = [dueIn(1), dueIn(2, 60)]

  expect(planReminders(tasks, NOW)).toMatchObject([{ at: '2027-05-14T13:00:00.000Z', tasks }])
})

it('plans the soonest 60 of 300', () => {
  const plan = planReminders(hourly(300), NOW)

  expect(plan).toHaveLength(60)
  expect(plan.at(0)).toMatchObject({ at: '2027-05-14T13:00:00.000Z', isLastToFit: false })
  expect(plan.at(-1)).toMatchObject({ at: '2027-05-17T00:00:00.000Z', isLastToFit: true })
})

it('marks none as the last to fit when all of them fit', () => {
  expect(planReminders(hourly(60), NOW).at(-1)?.isLastToFit).toBe(false)
})
