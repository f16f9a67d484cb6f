import type { HiveEvent } from '../records'

/**
 * What EU Regulation 2019/6, article 108, asks for and a treatment can lack. Every treatment has
 * its date, product, colony and duration, and not every one has a vet.
 */
const REQUIRED_BY_LAW = [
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
