import { photoKeysOf, type AnyFields, type RecordRef } from '@broodbook/domain/records'
import type { Sql } from '../database/database'

interface Changes {
  /** Records whose earlier version is gone, through an edit or a delete. */
  replaced: RecordRef[]
  saved: (RecordRef & { fields: AnyFields })[]
}

/** Notes which photos the changed records refer to, and returns those that they let go of. */
export async function trackPhotoUses(
  sql: Sql,
  ownerId: string,
  { replaced, saved }: Changes,
): Promise<string[]> {
  const before = await forgetUses(sql, ownerId, replaced)
  const uses = saved.flatMap(({ type, id, fields }) =>
    photoKeysOf(fields).map((key) => ({ key, type, id })),
  )
  if (uses.length > 0) {
    await sql.query(
      `insert into photo_uses (owner_id, key, record_type, record_id)
       select $1, * from jsonb_to_recordset($2) as given (key uuid, type text, id uuid)
       on conflict do nothing`,
      [ownerId, JSON.stringify(uses)],
    )
  }
  const kept = new Set(uses.map(({ key }) => key))
  return before.filter((key) => !kept.has(key))
}

async function forgetUses(sql: Sql, ownerId: string, records: RecordRef[]): Promise<string[]> {
  if (records.length === 0) return []
  const uses = await sql.query<{ key: string }>(
    `delete from photo_uses using unnest($2::text[], $3::uuid[]) as given (type, id)
     where owner_id = $1 and record_type = given.type and record_id = given.id returning key`,
    [ownerId, records.map(({ type }) => type), records.map(({ id }) => id)],
  )
  return uses.map(({ key }) => key)
}
