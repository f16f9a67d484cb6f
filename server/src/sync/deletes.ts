import { field, RECORD_TYPES, type RecordType } from '@broodbook/domain/records'
import { isDeletion, type RefusalCode } from '@broodbook/domain/sync'
import { groupBy } from 'es-toolkit'
import { tableName } from '../records/statements'
import { descendantsOf, type Descendant } from './descendants'
import { refuse, type Incoming } from './incoming'
import { saveMarkers, type Ledger } from './saving'
import { keyOf, type Held, type Stored } from './stored'
import type { Outcome } from './writes'

/** Purges records with their children, and leaves a marker for each. */
export async function applyDeletes(ledger: Ledger, held: Held, all: Incoming[]): Promise<Outcome> {
  const outcomes: Outcome[] = []
  // Children first, so that one request can delete an apiary and its last hive.
  for (const type of RECORD_TYPES.toReversed()) {
    const deletes = all.filter((one) => one.type === type)
    if (deletes.length > 0) outcomes.push(await deleteOfType(ledger, held, type, deletes))
  }
  return {
    changed: outcomes.flatMap((outcome) => outcome.changed),
    refused: outcomes.flatMap((outcome) => outcome.refused),
  }
}

async function deleteOfType(
  ledger: Ledger,
  held: Held,
  type: RecordType,
  deletes: Incoming[],
): Promise<Outcome> {
  const ids = deletes.map(({ id }) => id)
  const families = groupBy(await descendantsOf(ledger, type, ids), (one) => one.ancestorId)
  const outcome: Outcome = { changed: [], refused: [] }

  for (const deletion of deletes) {
    const current = held.get(keyOf(deletion))
    if (current && isDeletion(current)) continue

    const descendants = families[deletion.id] ?? []
    const code = objection(deletion, current, descendants)
    if (code) {
      outcome.refused.push(refuse(deletion, code))
      continue
    }
    for (const marker of markersFor(deletion, descendants)) {
      held.set(keyOf(marker), marker)
      outcome.changed.push(marker)
    }
  }

  const purged = outcome.changed.filter((marker) => marker.type === type).map(({ id }) => id)
  await ledger.sql.query(`delete from ${tableName(type)} where owner_id = $1 and id = any($2)`, [
    ledger.ownerId,
    purged,
  ])
  await saveMarkers(ledger, outcome.changed)
  return outcome
}

function objection(
  deletion: Incoming,
  current: Stored | undefined,
  descendants: Descendant[],
): RefusalCode | null {
  if (descendants.some(({ type }) => type === 'hive')) return 'has_hives'
  const family = current ? [current, ...descendants] : []
  return family.some(({ updatedAt }) => updatedAt > deletion.updatedAt) ? 'changed_later' : null
}

function markersFor(deletion: Incoming, descendants: Descendant[]): Stored[] {
  const fields = { deletedAt: field.instant.parse(deletion.fields.deletedAt) }
  const { updatedAt } = deletion
  return [deletion, ...descendants].map(({ type, id }) => ({ type, id, updatedAt, fields }))
}
