import { pick } from 'es-toolkit/object/pick'
import type { HiveEvent } from '../records'

/**
 * What EU Regulation 2019/6, article 108, asks for and a treatment can lack. Every treatment has
 * its date, product, colony and duration, and not every one has a vet.
 */
export const REQUIRED_BY_LAW = [
  'quantity',
  'withdrawalDays',
  'supplierName',
  'supplierAddress',
  'photoKeys',
] as const

export type LegalField = (typeof REQUIRED_BY_LAW)[number]

export function missingLegalFields(
  treatment: Pick<HiveEvent, LegalField | 'withdrawalEndsOn'>,
): LegalField[] {
  return REQUIRED_BY_LAW.filter((name) => {
    if (name === 'photoKeys') return treatment.photoKeys.length === 0
    if (name === 'withdrawalDays') return (treatment[name] ?? treatment.withdrawalEndsOn) === null
    return !treatment[name]?.trim()
  })
}

/** British guidance asks for the first two as well, and a prescription for the last. */
const ALSO_KEPT = ['batchNumber', 'purchasedOn', 'vet'] as const

export type Detail = LegalField | (typeof ALSO_KEPT)[number]

/** What the register has a place for and a treatment lacks, the legal fields first. */
export function blankDetails(treatment: HiveEvent): Detail[] {
  return [...missingLegalFields(treatment), ...ALSO_KEPT.filter((name) => !treatment[name]?.trim())]
}

/** Completing many entries at once fills only their blanks, and changes nothing that one has. */
export function completionOf(
  treatment: HiveEvent,
  given: Pick<HiveEvent, Detail>,
): Partial<Pick<HiveEvent, Detail>> {
  return pick(given, blankDetails(treatment))
}
