import { randomBytes } from 'node:crypto'
import { and, desc, eq, sql } from 'drizzle-orm'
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
const TIMED_MARK = /^(.{12}).{16}$/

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
  const issued = await sql.query(
    'select from commits where owner_id = $1 and seq = $2 and mark = $3',
    [ownerId, seq, mark],
  )
  return issued.length > 0 ? Number(position) : null
}

/**
 * How far into this database's changes a cursor had pulled. A cursor from before a restore had seen
 * the commits older than its own, which the backup holds, and none of those made since.
 */
export async function positionSeen(ledger: Ledger, cursor: string): Promise<number> {
  const [, position = 0] = CURSOR.exec(cursor) ?? []
  return Math.min(Number(position), (await lastCommitSeen(ledger, cursor)).seq)
}

/** For a cursor from before a restore, the time of the backup's last change. */
export async function timeSeen(ledger: Ledger, cursor: string): Promise<string> {
  const { mark } = await lastCommitSeen(ledger, cursor)
  const [, time = '0'] = TIMED_MARK.exec(mark) ?? []
  return new Date(parseInt(time, 16)).toISOString()
}

async function lastCommitSeen(ledger: Ledger, cursor: string): Promise<Commit> {
  const mark = CURSOR.exec(cursor)?.[3] ?? ''
  // The marks of release 1.0 hold no time. They are shorter, and older than any that does.
  const isNoNewer = sql`(length(${commits.mark}), ${commits.mark} collate "C") <= (${mark.length}, ${mark})`
  const [shared = EMPTY] = await ledger.sql.orm
    .select({ seq: commits.seq, mark: commits.mark })
    .from(commits)
    .where(and(eq(commits.ownerId, ledger.ownerId), isNoNewer))
    .orderBy(desc(commits.seq))
    .limit(1)
  return shared
}

export async function lastCommit(transaction: Sql, ownerId: string): Promise<Commit> {
  const [last] = await transaction.query<{ seq: string; mark: string }>(
    'select seq, mark from commits where owner_id = $1 order by seq desc limit 1',
    [ownerId],
  )
  return last ? { seq: Number(last.seq), mark: last.mark } : EMPTY
}

export async function addCommit({ sql, ownerId, seq }: Ledger): Promise<Commit> {
  // A mark starts with its time, which `positionSeen` and `timeSeen` rely on.
  const mark = Date.now().toString(16).padStart(12, '0') + randomBytes(8).toString('hex')
  await sql.query('insert into commits (owner_id, seq, mark) values ($1, $2, $3)', [
    ownerId,
    seq,
    mark,
  ])
  return { seq, mark }
}
