import { randomBytes } from 'node:crypto'
import { and, desc, eq } from 'drizzle-orm'
import type { Sql } from '../database/database'
import type { Ledger } from './saving'
import { commits } from './tables'

/** An account's count of changes after one sync. The mark tells it from one made since a restore. */
export interface Commit {
  seq: number
  mark: string
}

const EMPTY: Commit = { seq: 0, mark: '0' }
const CURSOR = /^(\d{1,15})\.(\d{1,15})\.([0-9a-f]+)$/

/** A cursor holds how far a phone has pulled, and the newest commit that it has heard of. */
export function writeCursor(position: number, head: Commit): string {
  return `${position}.${head.seq}.${head.mark}`
}

/** How far a cursor has pulled, or null for one that this database never issued. */
export async function readCursor(
  { sql, ownerId }: Ledger,
  cursor: string | null,
  head: Commit,
): Promise<number | null> {
  if (cursor === null || cursor === writeCursor(0, EMPTY)) return 0
  if (cursor === writeCursor(head.seq, head)) return head.seq

  const [, position, seq, mark] = CURSOR.exec(cursor) ?? []
  if (!mark || Number(position) > Number(seq)) return null
  const issued = await sql.orm.$count(
    commits,
    and(eq(commits.ownerId, ownerId), eq(commits.seq, Number(seq)), eq(commits.mark, mark)),
  )
  return issued > 0 ? Number(position) : null
}

export async function lastCommit({ orm }: Sql, ownerId: string): Promise<Commit> {
  const [last] = await orm
    .select({ seq: commits.seq, mark: commits.mark })
    .from(commits)
    .where(eq(commits.ownerId, ownerId))
    .orderBy(desc(commits.seq))
    .limit(1)
  return last ?? EMPTY
}

export async function addCommit({ sql, ownerId, seq }: Ledger): Promise<Commit> {
  const mark = randomBytes(8).toString('hex')
  await sql.orm.insert(commits).values({ ownerId, seq, mark })
  return { seq, mark }
}
