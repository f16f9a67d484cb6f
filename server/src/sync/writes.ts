import { field, parentOf, RECORD_TYPES, type RecordRef } from '@broodbook/domain/records'
import { applyChange, isDeletion, type Refusal } from '@broodbook/domain/sync'
import { isEqual, sortBy, uniqBy } from 'es-toolkit'
import { refuse, type Incoming } from './incoming'
import { keyOf, type Held, type Stored } from './stored'

export interface Outcome {
  changed: Stored[]
  refused: Refusal[]
}

/** The parents that changes name, which have to be read before the changes are judged. */
export function namedParents(changes: Incoming[]): RecordRef[] {
  const parents = changes.flatMap(({ type, fields }) => parentOf(type, fields) ?? [])
  return uniqBy(parents, keyOf).filter((parent) => field.id.safeParse(parent.id).success)
}

/** Merges new records and edits into `held`, parents first. */
export function mergeWrites(held: Held, writes: Incoming[]): Outcome {
  const changed: Held = new Map()
  const refused: Refusal[] = []
  for (const write of sortBy(writes, [({ type }) => RECORD_TYPES.indexOf(type)])) {
    const key = keyOf(write)
    const result = mergeWrite(held, write)
    if ('code' in result) {
      refused.push(result)
    } else if (!isEqual(result, held.get(key))) {
      held.set(key, result)
      changed.set(key, result)
    }
  }
  return { changed: [...changed.values()], refused }
}

function mergeWrite(held: Held, write: Incoming): Stored | Refusal {
  const current = held.get(keyOf(write))
  if (current && isDeletion(current)) return refuse(write, 'deleted')

  const applied = applyChange(write.type, current, write)
  if (!applied.ok) return refuse(write, 'invalid', applied.errors)

  const merged: Stored = { type: write.type, id: write.id, fieldTimes: null, ...applied.version }
  return lacksParent(held, merged, current) ? refuse(write, 'missing_parent') : merged
}

function lacksParent(held: Held, merged: Stored, current: Stored | undefined): boolean {
  const parent = parentOf(merged.type, merged.fields)
  const parentBefore = current && parentOf(current.type, current.fields)
  if (!parent || isEqual(parent, parentBefore)) return false
  const stored = held.get(keyOf(parent))
  return !stored || isDeletion(stored)
}
