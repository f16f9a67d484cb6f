import { eq } from 'drizzle-orm'
import { putRows, type Db } from './db'
import { localValues } from './tables'

export async function readLocal<T>(db: Db, key: string): Promise<T | null> {
  const [row] = await db.select().from(localValues).where(eq(localValues.key, key))
  return row ? (row.value as T) : null
}

/** Null removes the value. */
export async function writeLocal(db: Db, key: string, value: unknown): Promise<void> {
  if (value === null) await db.delete(localValues).where(eq(localValues.key, key))
  else await putRows(db, localValues, [{ key, value }])
}
