import { descriptionOf } from './descriptions'
import { RECORD_TYPES, type AnyFields, type RecordRef, type RecordType } from './recordTypes'

export interface ParentLink {
  child: RecordType
  field: string
  parent: RecordType
}

export const PARENT_LINKS: ParentLink[] = RECORD_TYPES.flatMap((child) =>
  Object.entries(descriptionOf(child).parents).flatMap(([field, parent]) =>
    parent ? { child, field, parent } : [],
  ),
)

export function parentOf(type: RecordType, fields: AnyFields): RecordRef | null {
  for (const link of PARENT_LINKS) {
    const id = fields[link.field]
    if (link.child === type && typeof id === 'string') return { type: link.parent, id }
  }
  return null
}
