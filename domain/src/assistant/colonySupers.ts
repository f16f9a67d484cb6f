import { orderBy } from 'es-toolkit/array/orderBy'
import { carryBoxes, UNKNOWN_BOXES, type BoxRecord } from '../boxes'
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
  const steps = carryBoxes(UNKNOWN_BOXES, records)
  return orderBy(records, ['at'], ['desc']).flatMap((record) => {
    const step = steps.get(record.id)
    const after = step?.after.supers ?? 0
    const added = record.supersAdded ?? after - (step?.before.supers ?? after)
    return added === 0 ? [] : { ...record, added }
  })
}
