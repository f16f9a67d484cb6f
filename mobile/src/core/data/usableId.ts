import { derivedId, type RecordType } from '@broodbook/domain/records'
import { wasDeleted, type Db } from '@/core/journal'

/** A deleted id can never be used again, so what was undone and is done again takes the id after it. */
export async function usableId(
  db: Db,
  type: RecordType,
  id: string,
  after: (id: string) => string = derivedId,
): Promise<string> {
  return (await wasDeleted(db, { type, id })) ? usableId(db, type, after(id), after) : id
}
