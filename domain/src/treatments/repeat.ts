import { pick } from 'es-toolkit/object/pick'
import { dayOf, daysBetween, shiftDay } from '../dates'
import type { HiveEvent } from '../records'
import { lastDayOf, type Treatment } from './withdrawal'

/** What the law asks for beyond the product and its days. The proof of purchase is a photo. */
export const LEGAL_FIELDS = [
  'quantity',
  'batchNumber',
  'supplierName',
  'supplierAddress',
  'vet',
  'purchasedOn',
  'photoKeys',
] as const

const COPIED = ['product', 'dose', 'method', 'passes', 'passEveryDays', ...LEGAL_FIELDS] as const

export type ProductUse = Treatment & Pick<HiveEvent, (typeof COPIED)[number]>

export function daysOfWithdrawal(treatment: Treatment): number | null {
  const { withdrawalDays, withdrawalEndsOn } = treatment
  if (withdrawalDays !== null || withdrawalEndsOn === null) return withdrawalDays
  return daysBetween(lastDayOf(treatment), withdrawalEndsOn)
}

/** A product's last use, begun again on another day and lasting as long. */
export function repeatTreatment(last: ProductUse, firstDay: string): Omit<ProductUse, 'at'> {
  return {
    ...pick(last, COPIED),
    lastDayOn: last.lastDayOn && shiftDay(firstDay, daysBetween(dayOf(last.at), last.lastDayOn)),
    withdrawalDays: daysOfWithdrawal(last),
    withdrawalEndsOn: null,
  }
}
