import { parentOf, RECORD_TYPES, type AnyFields, type RecordRef } from '@broodbook/domain/records'
import { isDeletion, merge, mergeEdit, type Version } from '@broodbook/domain/sync'
import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { getRows, type Db } from './db'
import { among, type OutboxEntry } from './enqueue'
import { purgeRows } from './rows'
import { outbox } from './tables'

/** What the server refused of one record. */
export interface Failure extends RecordRef {
  kind: 'creation' | 'edit' | 'deletion'
  refusal: NonNullable<OutboxEntry['refusal']>
  /** The whole record, as the keeper left it. */
  fields: AnyFields
  /** Oldest first, with those made since the refusal. */
  entries: OutboxEntry[]
}

/** Every failure, parents first, or those of one record. */
export async function readFailures(db: Db, only?: string | string[]): Promise<Failure[]> {
  const failedIds = 'select id from outbox where refusal is not null'
  const chosen = only ? 'and id in (select value from json_each(?))' : ''
  const params = only ? [JSON.stringify([only].flat())] : []
  const all = await getRows(db, outbox, `where id in (${failedIds} ${chosen})`, params)
  const groups = groupBy(sortBy(all, ['seq']), (one) => `${one.type} ${one.id} ${isDeletion(one)}`)
  const failures = Object.values(groups).flatMap((entries) => toFailure(entries) ?? [])
  return sortBy(failures, [({ type }) => RECORD_TYPES.indexOf(type)])
}

function toFailure(entries: OutboxEntry[]): Failure | null {
  const first = entries.find(({ refusal }) => refusal)
  if (!first?.refusal) return null
  const { type, id, refusal } = first
  return { type, id, kind: kindOf(first), refusal, fields: wholeRecord(entries), entries }
}

function kindOf(entry: OutboxEntry): Failure['kind'] {
  if (isDeletion(entry)) return 'deletion'
  return entry.before ? 'edit' : 'creation'
}

function wholeRecord(entries: OutboxEntry[]): AnyFields {
  const [lastKnown] = entries.flatMap(({ before }) => (before ? [before] : [])).slice(-1)
  // A copy for a restored server is queued after a failed edit, but holds what came before it.
  const copiesFirst = sortBy(entries, [({ resent }) => !resent])
  // With one stamp for all, each is laid over the one before.
  const updatedAt = new Date().toISOString()
  const first: Version = { fields: lastKnown ?? copiesFirst[0]?.fields ?? {}, updatedAt }
  return copiesFirst.reduce((version, entry) => {
    const edit = { fields: entry.fields, updatedAt }
    // An edit leaves out the values that follow from it, such as a withdrawal's end.
    const isEdit = entry.before && !entry.resent && !isDeletion(entry)
    return isEdit ? mergeEdit(entry.type, version, edit) : merge(version, edit)
  }, first).fields
}

/** Whether the record itself is missing on the server, and not just a change to it. */
export function isOnlyHere({ kind, refusal }: Failure): boolean {
  return kind === 'creation' || refusal.code === 'deleted'
}

const grouped = new WeakMap<Failure[], Record<string, Failure[]>>()

/** Worked out once for each list, since every failure in it asks. */
function byParent(all: Failure[]): Record<string, Failure[]> {
  const groups = grouped.get(all) ?? groupBy(all, (one) => parentOf(one.type, one.fields)?.id ?? '')
  grouped.set(all, groups)
  return groups
}

/** The failures of a record's children, which cannot be saved until it is. */
export function followersOf(parent: Failure, all: Failure[]): Failure[] {
  if (!isOnlyHere(parent)) return []
  return (byParent(all)[parent.id] ?? []).filter(({ kind }) => kind !== 'deletion')
}

/** Takes a failure out of the outbox, along with a row that the server never had. */
export async function dropFailure(db: Db, { type, id, kind, entries }: Failure): Promise<void> {
  await db.delete(outbox).where(among(entries))
  if (kind === 'creation') await purgeRows(db, type, [id])
}
