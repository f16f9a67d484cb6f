import { dayOf, shiftDay } from '../dates'

export interface Treatment {
  at: string
  lastDayOn: string | null
  withdrawalDays: number | null
  withdrawalEndsOn: string | null
}

/** A treatment with no last day was given once. */
export function lastDayOf(treatment: Treatment): string {
  return treatment.lastDayOn ?? dayOf(treatment.at)
}

/** The last day on which honey must not be taken. Withdrawal counts from the treatment's last day. */
export function withdrawalEnd(treatment: Treatment): string {
  const { withdrawalDays, withdrawalEndsOn } = treatment
  const lastDay = lastDayOf(treatment)
  return withdrawalDays === null ? (withdrawalEndsOn ?? lastDay) : shiftDay(lastDay, withdrawalDays)
}

/** Whether a day lies from a treatment's first day through the end of its withdrawal. */
export function restrictsHarvestOn(treatment: Treatment, day: string): boolean {
  return dayOf(treatment.at) <= day && day <= withdrawalEnd(treatment)
}

/** Whether the product is in the hive on a day, its first and last days included. */
export function isGivenOn(treatment: Treatment, day: string): boolean {
  return dayOf(treatment.at) <= day && day <= lastDayOf(treatment)
}

/** With no last day, the end hangs on the treatment's date, and is worked out on reading. */
export function withdrawalEndToStore(treatment: Treatment): string | null {
  if (treatment.withdrawalDays === null) return treatment.withdrawalEndsOn
  return treatment.lastDayOn === null ? null : withdrawalEnd(treatment)
}

export function endsBeforeItBegins(treatment: Treatment): boolean {
  return (
    lastDayOf(treatment) < dayOf(treatment.at) || withdrawalEnd(treatment) < lastDayOf(treatment)
  )
}
