import type { Preferences } from '@broodbook/domain/accounts'
import { field, parentOf, RECORD_TYPES, type RecordRef } from '@broodbook/domain/records'
import { applyChange, isDeletion, textsLostBy, type Refusal } from '@broodbook/domain/sync'
import { isEqual, sortBy, uniqBy } from 'es-toolkit'
import { findUser } from '../accounts/accounts'
import { refuse, type Incoming } from './incoming'
import { pauses } from './pauses'
import { saveRecords, type Author, type Ledger } from './saving'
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

/** Merges new records and edits into `held`, parents first, and saves them. */
export async function applyWrites(
  ledger: Ledger,
  held: Held,
  writes: Incoming[],
  author: Author,
): Promise<Outcome> {
  const hasEdits = writes.some((write) => held.has(keyOf(write)))
  const preferences = hasEdits ? await findUser(ledger.sql, ledger.ownerId) : undefined
  const changed: Held = new Map()
  const refused: Refusal[] = []
  const letOthersRun = pauses(ledger.sql)
  for (const write of sortBy(writes, [({ type }) => RECORD_TYPES.indexOf(type)])) {
    // Checking a batch of large records takes seconds, and other accounts must not wait for it.
    await letOthersRun()
    const key = keyOf(write)
    const result = mergeWrite(held, write, preferences)
    if ('code' in result) {
      refused.push(result)
    } else if (!isEqual(result, held.get(key))) {
      held.set(key, result)
      changed.set(key, result)
    }
  }
  await saveRecords(ledger, [...changed.values()], author)
  return { changed: [...changed.values()], refused }
}

function mergeWrite(held: Held, write: Incoming, preferences?: Preferences): Stored | Refusal {
  const current = held.get(keyOf(write))
  if (current && isDeletion(current)) return refuse(write, 'deleted')

  const applied = applyChange(write.type, current, write, preferences)
  if (!applied.ok) return refuse(write, 'invalid', applied.errors)
  // The phone lists the text that would be lost, and then sends the change again.
  if (
    current &&
    write.replaces &&
    textsLostBy(write.type, current, write, write.replaces).length > 0
  ) {
    return refuse(write, 'rival_text')
  }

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
