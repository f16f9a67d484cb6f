import { randomBytes } from 'node:crypto'
import type { Sql } from '../database/database'
import type { Ledger } from './saving'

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
  const issued = await sql.query(
    'select from commits where owner_id = $1 and seq = $2 and mark = $3 and seq >= $4',
    [ownerId, seq, mark, position],
  )
  return issued.length > 0 ? Number(position) : null
}

export async function lastCommit(sql: Sql, ownerId: string): Promise<Commit> {
  const [last] = await sql.query<{ seq: string; mark: string }>(
    'select seq, mark from commits where owner_id = $1 order by seq desc limit 1',
    [ownerId],
  )
  return last ? { seq: Number(last.seq), mark: last.mark } : EMPTY
}

export async function addCommit({ sql, ownerId, seq }: Ledger): Promise<Commit> {
  const mark = randomBytes(8).toString('hex')
  await sql.query('insert into commits (owner_id, seq, mark) values ($1, $2, $3)', [
    ownerId,
    seq,
    mark,
  ])
  return { seq, mark }
}
