import type { Inspection } from '@broodbook/domain/records'
import { desc, eq } from 'drizzle-orm'
import { inspections, type Db } from '@/core/journal'

export async function findLastInspection(db: Db, hiveId: string): Promise<Inspection | null> {
  const [last] = await db
    .select()
    .from(inspections)
    .where(eq(inspections.hiveId, hiveId))
    .orderBy(desc(inspections.at), desc(inspections.id))
    .limit(1)
  return last ?? null
}
