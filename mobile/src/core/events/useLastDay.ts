import { dayOf, daysBetween, shiftDay } from '@broodbook/domain/dates'
import { useEffect, useEffectEvent, useRef } from 'react'
import type { WorkForm } from './workForm'

/** Moves a last day that the keeper did not pick along with the treatment's date. */
export function useLastDay(form: WorkForm): void {
  const firstDay = dayOf(form.values.at)
  const formerFirstDay = useRef(firstDay)

  const keepLength = useEffectEvent((day: string) => {
    const { keepsLength, lastDayOn } = form.values
    const days = daysBetween(formerFirstDay.current, day)
    formerFirstDay.current = day
    if (keepsLength && lastDayOn && days !== 0)
      form.setValues({ lastDayOn: shiftDay(lastDayOn, days) })
  })
  useEffect(() => keepLength(firstDay), [firstDay])
}
