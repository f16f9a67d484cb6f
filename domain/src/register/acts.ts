import { groupBy } from 'es-toolkit/array/groupBy'
import type { Entry, RegisterPart } from './entries'
import { REQUIRED_BY_LAW, type LegalField } from './legalFields'

/** One treatment, with its entry for each hive. */
export interface RegisterAct {
  first: Entry
  entries: Entry[]
  /** What any of them lacks. */
  missing: LegalField[]
}

/** Entries from release 1.0 or from a file have no act, but those given together share their time. */
export function actsIn({ entries: all }: RegisterPart): RegisterAct[] {
  const byAct = groupBy(all, ({ actId, at, product }) => `${actId ?? at} ${product}`)
  return Object.values(byAct).flatMap((entries) => {
    const [first] = entries
    const missing = REQUIRED_BY_LAW.filter((name) =>
      entries.some((entry) => entry.missing.includes(name)),
    )
    return first ? { first, entries, missing } : []
  })
}
