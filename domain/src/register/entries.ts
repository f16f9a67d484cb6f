import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { dayOf, daysBetween } from '../dates'
import { placeRecords, sortByName, type Place, type Placed, type Yards } from '../hives'
import type { HiveEvent } from '../records'
import { daysOfWithdrawal, lastDayOf, withdrawalEnd } from '../treatments'
import { missingLegalFields, type LegalField } from './legalFields'

/** A treatment with its days worked out. */
export interface Entry extends Placed<HiveEvent> {
  firstDayOn: string
  lastDayOn: string
  durationDays: number
  missing: LegalField[]
  /** The name of the apiary where the hive stands now. */
  apiaryNow: string
}

/** The treatments given at one apiary, oldest first. */
export interface RegisterPart extends Place {
  entries: Entry[]
}

function entryOf(treatment: Placed<HiveEvent>, { apiaries }: Yards, legalMarks: boolean): Entry {
  const firstDayOn = dayOf(treatment.at)
  const lastDayOn = lastDayOf(treatment)
  const withdrawalDays = daysOfWithdrawal(treatment)
  return {
    firstDayOn,
    durationDays: daysBetween(firstDayOn, lastDayOn) + 1,
    missing: legalMarks ? missingLegalFields(treatment) : [],
    apiaryNow: apiaries.find(({ id }) => id === treatment.hive.apiaryId)?.name ?? '',
    ...treatment,
    lastDayOn,
    withdrawalDays,
    withdrawalEndsOn: withdrawalDays === null ? null : withdrawalEnd(treatment),
  }
}

/** Without `legalMarks`, no entry counts as lacking anything. */
export function registerOf(
  treatments: HiveEvent[],
  yards: Yards,
  legalMarks = true,
): RegisterPart[] {
  const rank = new Map(sortByName(yards.hives).map(({ id }, index) => [id, index]))
  const unsorted = placeRecords(treatments, yards).map((treatment) =>
    entryOf(treatment, yards, legalMarks),
  )
  const entries = sortBy(unsorted, ['firstDayOn', ({ hiveId }) => rank.get(hiveId)])
  const entriesAt = groupBy(entries, ({ place }) => place.id)
  const places = uniqBy(entries, ({ place }) => place.id).map(({ place }) => place)
  return sortByName(places).map((place) => ({ ...place, entries: entriesAt[place.id] ?? [] }))
}
