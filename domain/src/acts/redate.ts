import { addDays } from 'date-fns/addDays'
import { min } from 'date-fns/min'
import { dayOf, daysBetween, startOf } from '../dates'
import { descriptionOf, kindOfField, type AnyFields, type NewDate } from '../records'
import { editsOfChanged, membersOf, type Act, type Member, type RecordEdit } from './act'

/** Both are instants, or both are days. */
export interface DateChange {
  from: string
  to: string
}

/** An act that is given a new day keeps its time of day, but never lies ahead. */
function newDate({ made }: Act, { from, to }: DateChange, now: Date): NewDate {
  const days = daysBetween(dayOf(from), dayOf(to))
  if (to !== dayOf(to)) return { at: to, days }
  const [entry] = made.event
  const at = entry ? min([addDays(entry.at, daysBetween(dayOf(entry.at), to)), now]) : startOf(to)
  return { at: at.toISOString(), days }
}

function redated({ type, record }: Member, date: NewDate): AnyFields {
  const description = descriptionOf(type)
  const isDay = kindOfField(description.dateField) === 'day'
  return (
    description.redated?.(record, date) ?? {
      [description.dateField]: isDay ? dayOf(date.at) : date.at,
    }
  )
}

/** The edits that move an act to another date. */
export function planRedating(act: Act, change: DateChange, now: Date): RecordEdit[] {
  const date = newDate(act, change, now)
  // Such a task follows its treatment's last day, which may stay.
  const takeOuts = new Set(act.made.event.map(({ takeOutTaskId }) => takeOutTaskId))
  const following = membersOf(act.made).filter(({ record }) => !takeOuts.has(record.id))
  return [
    ...following.map((member) => ({ ...member, fields: redated(member, date) })),
    ...editsOfChanged(act, (one, record) => one.redated?.(record, date)),
  ]
}
