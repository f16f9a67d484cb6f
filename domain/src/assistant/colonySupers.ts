import { superChanges, UNKNOWN_BOXES, type BoxRecord } from '../boxes'
import { isRestock } from '../hives'
import type { RecordType } from '../records'
import type { Colony } from './colonies'

type Typed = BoxRecord & { type: RecordType }

/** The records that put supers on or took them off, newest first. A first count is no change. */
export function superChangesIn(hive: Colony): (Typed & { added: number })[] {
  const records: Typed[] = [
    ...hive.inspections.map((one): Typed => ({ ...one, type: 'inspection' })),
    ...hive.boxChanges.map((one): Typed => ({ ...one, type: 'boxChange' })),
    ...hive.takes.map((one): Typed => ({
      ...one,
      type: 'honeyTake',
      supersAdded: -(one.supersTaken ?? 0),
    })),
    ...hive.events
      .filter(isRestock)
      .map((one): Typed => ({ ...one, type: 'event', startsColony: true })),
  ]
  return superChanges(UNKNOWN_BOXES, records)
}
