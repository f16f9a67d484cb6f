import type { AnyFields, RecordRef, RecordType } from './recordTypes'

export interface ParentLink {
  child: RecordType
  field: string
  parent: RecordType
}

/** A record needs its parent, and is deleted with it. */
export const PARENT_LINKS: ParentLink[] = [
  { child: 'hive', field: 'apiaryId', parent: 'apiary' },
  { child: 'queen', field: 'hiveId', parent: 'hive' },
  { child: 'queenObservation', field: 'queenId', parent: 'queen' },
  { child: 'inspection', field: 'hiveId', parent: 'hive' },
  { child: 'event', field: 'hiveId', parent: 'hive' },
  { child: 'varroaCount', field: 'hiveId', parent: 'hive' },
  { child: 'task', field: 'hiveId', parent: 'hive' },
  { child: 'task', field: 'apiaryId', parent: 'apiary' },
]

export function parentOf(type: RecordType, fields: AnyFields): RecordRef | null {
  for (const link of PARENT_LINKS) {
    const id = fields[link.field]
    if (link.child === type && typeof id === 'string') return { type: link.parent, id }
  }
  return null
}
