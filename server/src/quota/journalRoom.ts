import { RECORD_TYPES } from '@broodbook/domain/records'
import { eq, sql } from 'drizzle-orm'
import type { Sql } from '../database/database'
import { tableName } from '../records/statements'
import type { Quota } from './settings'
import { journalSizes } from './tables'

/** A record is stored with all its fields and their times, so it can outgrow what was sent. */
const MOST_GROWTH = 10

const PARTS = [
  ...RECORD_TYPES.map((type) => `select json_bytes from ${tableName(type)}`),
  ...['markers', 'commits', 'receipts'].map(
    (table) => `select pg_column_size(${table}) from ${table}`,
  ),
]

const SELECT_SIZE = `select sum(json_bytes)::float8 as bytes
  from (${PARTS.map((select) => `${select} where owner_id = $1`).join(' union all ')}) as parts`

/** Whether changes of some size fit under the quota. The account must be locked. */
export async function hasRoomFor(
  transaction: Sql,
  ownerId: string,
  sentBytes: number,
  quota: Quota,
): Promise<boolean> {
  const { orm } = transaction
  const growth = sentBytes * MOST_GROWTH
  const [size] = await orm
    .update(journalSizes)
    .set({ atMostBytes: sql`${journalSizes.atMostBytes} + ${growth}` })
    .where(eq(journalSizes.ownerId, ownerId))
    .returning()
  if (size && size.atMostBytes <= quota.journalBytes) return true

  // The journal may be near its quota, or has never been measured.
  const storedBytes = await measureJournal(transaction, ownerId)
  const atMostBytes = storedBytes + growth
  await orm
    .insert(journalSizes)
    .values({ ownerId, atMostBytes })
    .onConflictDoUpdate({ target: journalSizes.ownerId, set: { atMostBytes } })
  return storedBytes + sentBytes <= quota.journalBytes
}

/** The account's records as JSON, and what sync keeps about them. */
export async function measureJournal(database: Sql, ownerId: string): Promise<number> {
  const [size] = await database.query<{ bytes: number | null }>(SELECT_SIZE, [ownerId])
  return size?.bytes ?? 0
}
