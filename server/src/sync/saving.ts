import { RECORD_TYPES } from '@broodbook/domain/records'
import type { Sql } from '../database/database'
import { upsertRecords } from '../records/statements'
import type { Stored } from './stored'

/** One account's open transaction, and the count of its changes so far. */
export interface Ledger {
  sql: Sql
  ownerId: string
  seq: number
}

export interface Author {
  sender: string
  /** False for copies that are sent back after a restore. */
  isNewWork: boolean
}

export async function saveRecords(
  ledger: Ledger,
  records: Stored[],
  { sender, isNewWork }: Author,
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const rows = records
      .filter((record) => record.type === type)
      .map(({ id, updatedAt, fieldTimes, fields }) =>
        JSON.stringify({
          id,
          seq: ++ledger.seq,
          workSeq: isNewWork ? ledger.seq : null,
          sender,
          updatedAt,
          fieldTimes,
          ...fields,
        }),
      )
    if (rows.length === 0) continue
    const sizes = rows.map((row) => Buffer.byteLength(row))
    await ledger.sql.query(upsertRecords(type), [ledger.ownerId, `[${rows.join()}]`, sizes])
  }
}

export async function saveMarkers(
  ledger: Ledger,
  markers: Stored[],
  digests: Map<string, string>,
): Promise<void> {
  const rows = markers.map(({ fields, ...marker }) => ({
    ...marker,
    ...fields,
    digest: digests.get(marker.id),
    seq: ++ledger.seq,
  }))
  await ledger.sql.query(
    `insert into markers (owner_id, type, id, seq, updated_at, deleted_at, digest)
     select $1, * from jsonb_to_recordset($2) as given
       (type text, id uuid, seq bigint, "updatedAt" timestamptz, "deletedAt" timestamptz, digest text)`,
    [ledger.ownerId, JSON.stringify(rows)],
  )
}
