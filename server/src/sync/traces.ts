import { PARENT_LINKS, type RecordRef, type RecordType } from '@broodbook/domain/records'
import { asIso, columnOf, tableName } from '../records/statements'
import type { Ledger } from './saving'

/** Who changed a stored record, and when. `recordColumns` explains each of these. */
export interface Trace extends RecordRef {
  updatedAt: string
  seq: number
  sender: string | null
  othersSeq: number
  workSeq: number
  /** The record asked about: this one itself, or the one that it descends from. */
  rootId: string
}

/** The records of a type that have one of `ids` in a field. */
async function tracesBy(
  { sql, ownerId }: Ledger,
  type: RecordType,
  field: string,
  ids: string[],
): Promise<Trace[]> {
  if (ids.length === 0) return []
  const column = columnOf(type, field).name
  return sql.query<Trace>(
    `select '${type}' as type, id, ${asIso('updated_at')} as "updatedAt", seq::float8, sender,
       others_seq::float8 as "othersSeq", coalesce(work_seq, 0)::float8 as "workSeq",
       ${column} as "rootId"
     from ${tableName(type)} where owner_id = $1 and ${column} = any($2)`,
    [ownerId, ids],
  )
}

export function tracesOf(ledger: Ledger, type: RecordType, ids: string[]): Promise<Trace[]> {
  return tracesBy(ledger, type, 'id', ids)
}

/** The children of some records of one type, and their children in turn. */
export async function descendantsOf(
  ledger: Ledger,
  type: RecordType,
  ids: string[],
): Promise<Trace[]> {
  const generations: Trace[][] = []
  for (const link of PARENT_LINKS.filter(({ parent }) => parent === type)) {
    const children = await tracesBy(ledger, link.child, link.field, ids)
    const roots = new Map(children.map((child) => [child.id, child.rootId]))
    const below = await descendantsOf(ledger, link.child, [...roots.keys()])
    generations.push(
      children,
      below.map((one) => ({ ...one, rootId: roots.get(one.rootId) ?? one.rootId })),
    )
  }
  return generations.flat()
}
