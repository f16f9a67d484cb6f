import type { Visit } from '@broodbook/domain/inspections'
import type { Inspection } from '@broodbook/domain/records'
import { and, desc, eq, gte } from 'drizzle-orm'
import { inspections, type Db } from '@/core/journal'
import { readBoxSteps } from './boxSteps'
import { restockedAt } from './lives'

export async function asVisits(db: Db, hiveId: string, found: Inspection[]): Promise<Visit[]> {
  const stepOf = await readBoxSteps(db, hiveId, found)
  return found.map((inspection) => ({ inspection, boxes: stepOf(inspection) }))
}

/** Those of the present colony, newest first. */
export async function readLastVisits(db: Db, hiveId: string, count: number): Promise<Visit[]> {
  const found = await db
    .select()
    .from(inspections)
    .where(and(eq(inspections.hiveId, hiveId), gte(inspections.at, restockedAt(hiveId))))
    .orderBy(desc(inspections.at), desc(inspections.id))
    .limit(count)
  return asVisits(db, hiveId, found)
}
