import { RECORD_TYPES } from '@broodbook/domain/records'
import { eq, sql, sum } from 'drizzle-orm'
import type { Sql } from '../database/database'
import * as recordTables from '../records/tables'
import { commits, markers, receipts } from '../sync/tables'
import type { Quota } from './settings'
import { journalSizes } from './tables'

/** A record is stored with all its fields and their times, so it can outgrow what was sent. */
const MOST_GROWTH = 10

const PARTS = [
  ...RECORD_TYPES.map((type) => ({
    table: recordTables[type],
    bytes: recordTables[type].jsonBytes,
  })),
  ...[markers, commits, receipts].map((table) => ({ table, bytes: sql`pg_column_size(${table})` })),
]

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
    .insert(journalSizes)
    .values({ ownerId, atMostBytes: growth })
    .onConflictDoUpdate({
      target: journalSizes.ownerId,
      set: { atMostBytes: sql`${journalSizes.atMostBytes} + ${growth}` },
    })
    .returning()
  if (size && size.atMostBytes <= quota.journalBytes) return true

  const storedBytes = await measureJournal(transaction, ownerId)
  await orm
    .update(journalSizes)
    .set({ atMostBytes: storedBytes + growth })
    .where(eq(journalSizes.ownerId, ownerId))
  return storedBytes + sentBytes <= quota.journalBytes
}

/** The account's records as JSON, and what sync keeps about them. */
export async function measureJournal({ orm }: Sql, ownerId: string): Promise<number> {
  let total = 0
  for (const { table, bytes } of PARTS) {
    const [part] = await orm
      .select({ bytes: sum(bytes).mapWith(Number) })
      .from(table)
      .where(eq(table.ownerId, ownerId))
    total += part?.bytes ?? 0
  }
  return total
}
