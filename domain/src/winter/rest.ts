import { daysBetween, shiftDay, yearOf } from '../dates'
import type { Apiary } from '../records'
import { hemisphereAt, northernMonth, type Hemisphere } from '../season/seasons'

const COLD_MONTHS = [11, 12, 1, 2]
const USUAL_LAST_DAY: Record<Hemisphere, string> = { north: '03-15', south: '09-15' }
const TROPICS_DEGREES = 23.5

/** A rest that ended no longer ago than this was that of the present winter. */
const DAYS_OF_COLD = 123

export type Rest = Pick<Apiary, 'winterRest' | 'winterRestUntil'>

export function isResting({ winterRest, winterRestUntil }: Rest, today: string): boolean {
  return winterRest === true && today <= (winterRestUntil ?? today)
}

/** Whether the apiary rests now, or has rested since a day. */
export function hasRestedSince(rest: Rest, day: string, today: string): boolean {
  const until = rest.winterRestUntil
  return isResting(rest, today) || (until !== null && day <= until && until < today)
}

/** The last day is kept, so that what was found during the rest raises no alarm after it. */
export function restEnded(today: string): Rest {
  return { winterRest: false, winterRestUntil: shiftDay(today, -1) }
}

export function usualEndOfRest(today: string, hemisphere: Hemisphere): string {
  const lastDay = USUAL_LAST_DAY[hemisphere]
  return `${yearOf(today) + (today.slice(5) > lastDay ? 1 : 0)}-${lastDay}`
}

/** The apiaries where the cold has come, and that have had no rest this winter. */
export function readyToRest<A extends Rest & Pick<Apiary, 'lat'>>(all: A[], today: string): A[] {
  return all.filter((apiary) => {
    const { lat, winterRestUntil } = apiary
    const isTropical = lat !== null && Math.abs(lat) < TROPICS_DEGREES
    const isCold =
      !isTropical && COLD_MONTHS.includes(northernMonth(today, hemisphereAt(apiary, all)))
    const hasHadIt = winterRestUntil !== null && daysBetween(winterRestUntil, today) <= DAYS_OF_COLD
    return isCold && !hasHadIt && !isResting(apiary, today)
  })
}
