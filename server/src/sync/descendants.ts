import { PARENT_LINKS, type RecordRef, type RecordType } from '@broodbook/domain/records'
import { asIso, columnOf, tableName } from '../records/statements'
import type { Ledger } from './saving'

export interface Descendant extends RecordRef {
  updatedAt: string
  /** Which of the records asked about it descends from. */
  ancestorId: string
}

/** The children of some records of one type, and their children in turn. */
export async function descendantsOf(
  ledger: Ledger,
  type: RecordType,
  ids: string[],
): Promise<Descendant[]> {
  const generations: Descendant[][] = []
  for (const link of PARENT_LINKS.filter(({ parent }) => parent === type)) {
    const parentColumn = columnOf(link.child, link.field).name
    const children = await ledger.sql.query<Descendant>(
      `select '${link.child}' as type, id, ${asIso('updated_at')} as "updatedAt",
         ${parentColumn} as "ancestorId"
       from ${tableName(link.child)} where owner_id = $1 and ${parentColumn} = any($2)`,
      [ledger.ownerId, ids],
    )
    const ancestors = new Map(children.map((child) => [child.id, child.ancestorId]))
    const below = await descendantsOf(ledger, link.child, [...ancestors.keys()])
    generations.push(
      children,
      below.map((one) => ({ ...one, ancestorId: ancestors.get(one.ancestorId) ?? one.ancestorId })),
    )
  }
  return generations.flat()
}
