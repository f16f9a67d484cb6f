import type { Inspection } from '@broodbook/domain/records'
import { and, desc, eq, gte } from 'drizzle-orm'
import { restockedAt } from '@/core/data'
import { inspections, type Db } from '@/core/journal'

export async function findLastInspection(db: Db, hiveId: string): Promise<Inspection | null> {
  const [last] = await db
    .select()
    .from(inspections)
    .where(and(eq(inspections.hiveId, hiveId), gte(inspections.at, restockedAt(hiveId))))
    .orderBy(desc(inspections.at), desc(inspections.id))
    .limit(1)
  return last ?? null
}
