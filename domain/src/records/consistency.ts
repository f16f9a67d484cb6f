import type { EventKind } from './event'
import type { FieldErrors } from './fieldErrors'
import type { AnyFields, RecordType } from './recordTypes'

const NEEDED_BY_KIND: Record<EventKind, string> = {
  treatment: 'product',
  feeding: 'amountKg',
  harvest: 'honeyKg',
  note: 'note',
  colonyChange: 'change',
}

/** What is wrong between the fields of a whole record, each of which is valid alone. */
export function inconsistencies(type: RecordType, fields: AnyFields): FieldErrors | null {
  if (type === 'apiary' && (fields.lat === null) !== (fields.lon === null)) {
    return { [fields.lat === null ? 'lat' : 'lon']: 'required' }
  }
  if (type === 'task' && (fields.hiveId === null) === (fields.apiaryId === null)) {
    return { hiveId: 'one_target' }
  }
  if (type === 'event') {
    const needed = NEEDED_BY_KIND[fields.kind as EventKind]
    if (fields[needed] === null) return { [needed]: 'required' }
  }
  return null
}
