import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { getRows, putRows, type Db } from './db'
import { localValues } from './tables'

/** An older app may have written the value. Null if there is none, or if it does not fit `schema`. */
export async function readLocal<T>(db: Db, key: string, schema: z.ZodType<T>): Promise<T | null> {
  const [row] = await getRows(db, localValues, 'where key = ?', [key])
  return row ? (schema.safeParse(row.value).data ?? null) : null
}

/** Null removes the value. */
export async function writeLocal(db: Db, key: string, value: unknown): Promise<void> {
  if (value === null) await db.delete(localValues).where(eq(localValues.key, key))
  else await putRows(db, localValues, [{ key, value }])
}
