import { field, RECORD_TYPES, type RecordType } from '@broodbook/domain/records'
import { isDeletion, type Refusal } from '@broodbook/domain/sync'
import { groupBy, memoize } from 'es-toolkit'
import { tableName } from '../records/statements'
import { digestsOf } from './copies'
import { positionSeen } from './cursor'
import { refuse, type Incoming } from './incoming'
import { pauses } from './pauses'
import { readRecords } from './reading'
import { saveMarkers, type Ledger } from './saving'
import { keyOf, type Held, type Stored } from './stored'
import { descendantsOf, tracesOf, type Trace } from './traces'
import type { Outcome } from './writes'

/** Purges records with their children, and leaves a marker for each. */
export async function applyDeletes(
  ledger: Ledger,
  held: Held,
  all: Incoming[],
  sender: string,
): Promise<Outcome> {
  const positionOf = memoize((cursor: string) => positionSeen(ledger, cursor))
  const refused: Refusal[] = []
  const spared = new Set<string>()
  const letOthersRun = pauses(ledger.sql)

  /** `family` is the record and its descendants. */
  async function objection(deletion: Incoming, family: Trace[]): Promise<Refusal | null> {
    if (family.length === 0) return null
    if (family.some(({ type, id }) => type === 'hive' && id !== deletion.id)) {
      return refuse(deletion, 'has_hives')
    }
    const pulledTo = deletion.seen === undefined ? Infinity : await positionOf(deletion.seen)
    const unseen = family
      .filter((one) => spared.has(one.id) || isUnseen(one, deletion, sender, pulledTo))
      .map(({ type, id }) => ({ type, id }))
    return unseen.length > 0 ? { ...refuse(deletion, 'changed_later'), unseen } : null
  }

  async function deleteOfType(type: RecordType, deletes: Incoming[]): Promise<Stored[]> {
    const ids = deletes.map(({ id }) => id)
    const traces = [
      ...(await tracesOf(ledger, type, ids)),
      ...(await descendantsOf(ledger, type, ids)),
    ]
    const families = groupBy(traces, ({ rootId }) => rootId)
    const absent = deletes.filter(({ id }) => !families[id])
    for (const [key, marker] of await readRecords(ledger.sql, ledger.ownerId, absent))
      held.set(key, marker)
    const markers: Stored[] = []

    for (const deletion of deletes) {
      await letOthersRun()
      const current = held.get(keyOf(deletion))
      if (current && isDeletion(current)) continue

      const family = families[deletion.id] ?? []
      const refusal = await objection(deletion, family)
      if (refusal) {
        // A request that repeats a delete would otherwise multiply a long list.
        refused.push(spared.has(deletion.id) ? { ...refusal, unseen: undefined } : refusal)
        spared.add(deletion.id)
        continue
      }
      for (const marker of markersFor(deletion, family)) {
        held.set(keyOf(marker), marker)
        markers.push(marker)
      }
    }
    await purge(ledger, type, markers, deletes)
    return markers
  }

  const changed: Stored[][] = []
  // Children first, so that one request can delete an apiary and its last hive.
  for (const type of RECORD_TYPES.toReversed()) {
    const deletes = all.filter((one) => one.type === type)
    if (deletes.length > 0) changed.push(await deleteOfType(type, deletes))
  }
  return { changed: changed.flat(), refused }
}

/** Whether a record holds work that the keeper did not have in front of them when they deleted. */
function isUnseen(record: Trace, deletion: Incoming, sender: string, pulledTo: number): boolean {
  const isOwnWork = record.sender === sender && record.workSeq === record.seq
  const isJudgedByTime = !isOwnWork || deletion.seen === undefined
  if (isJudgedByTime && record.updatedAt > deletion.updatedAt) return true
  // A delete that is sent back after a restore was granted once, so other phones' copies do not
  // count against it. Each child that it took then has a tombstone of its own, and is gone by now.
  if (deletion.resent) return record.id !== deletion.id || record.workSeq > pulledTo
  return (record.sender === sender ? record.othersSeq : record.seq) > pulledTo
}

function markersFor(deletion: Incoming, family: Trace[]): Stored[] {
  const fields = { deletedAt: field.instant.parse(deletion.fields.deletedAt) }
  const { updatedAt } = deletion
  // A record that never arrived gets a marker too, in case it is still on its way.
  const gone = family.length > 0 ? family : [deletion]
  return gone.map(({ type, id }) => ({ type, id, updatedAt, fields }))
}

async function purge(
  ledger: Ledger,
  type: RecordType,
  markers: Stored[],
  deletes: Incoming[],
): Promise<void> {
  const areNew = deletes.every(({ resent }) => !resent)
  await saveMarkers(ledger, markers, await digestsOf(ledger, areNew ? markers : []))
  await ledger.sql.query(`delete from ${tableName(type)} where owner_id = $1 and id = any($2)`, [
    ledger.ownerId,
    markers.filter((marker) => marker.type === type).map(({ id }) => id),
  ])
}
