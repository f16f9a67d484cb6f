import { sql } from 'drizzle-orm'
import {
  bigint,
  foreignKey,
  index,
  integer,
  jsonb,
  primaryKey,
  timestamp,
  uuid,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core'
import { accounts } from '../accounts/tables'

export function instant(name: string): PgTimestampBuilderInitial<string> {
  return timestamp(name, { withTimezone: true, mode: 'date' })
}

export const recordColumns = {
  ownerId: uuid('owner_id').notNull(),
  id: uuid('id').notNull(),
  /** The place of the record's last change among all of its account's changes. */
  seq: bigint('seq', { mode: 'number' }).notNull(),
  /** The phone that made that change. */
  sender: uuid('sender'),
  /** The place of the last change by any phone but that one. */
  othersSeq: bigint('others_seq', { mode: 'number' }).notNull().default(0),
  /** The place of the last change that was new work, and not a copy sent back after a restore. */
  workSeq: bigint('work_seq', { mode: 'number' }),
  updatedAt: instant('updated_at').notNull(),
  fieldTimes: jsonb('field_times'),
  /** The record's size as JSON, by which pages and the quota are measured without reading it. */
  jsonBytes: integer('json_bytes').notNull().default(0),
}

export const madeBy = { actId: uuid('act_id'), importId: uuid('import_id') }

type RecordTable = Record<'ownerId' | 'id' | 'seq', ExtraConfigColumn>

/**
 * Every row has `seq > 0`. The condition keeps the index to the queries that repeat it, since
 * PostgreSQL takes a new account for a tiny one, and would search all of it here to find one id.
 */
export function changesIndex(table: RecordTable): PgTableExtraConfigValue {
  return index()
    .on(table.ownerId, table.seq)
    .where(sql`seq > 0`)
}

export function recordKeys(table: RecordTable): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.ownerId, table.id] }), changesIndex(table)]
}

export function belongsToAccount(table: RecordTable): PgTableExtraConfigValue {
  return foreignKey({ columns: [table.ownerId], foreignColumns: [accounts.id] }).onDelete('cascade')
}

export function belongsTo(
  parent: Record<'ownerId' | 'id', AnyPgColumn>,
  ownerId: ExtraConfigColumn,
  parentId: ExtraConfigColumn,
): PgTableExtraConfigValue[] {
  return [
    foreignKey({
      name: `${parentId.name}_fk`,
      columns: [ownerId, parentId],
      foreignColumns: [parent.ownerId, parent.id],
    }).onDelete('cascade'),
    index().on(parentId, ownerId),
  ]
}
