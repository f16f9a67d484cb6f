import type { HiveEvent, VarroaCount } from '@broodbook/domain/records'
import { and, eq, gte } from 'drizzle-orm'
import { restockedAt } from '@/core/data'
import { events, varroaCounts, type Db } from '@/core/journal'

export interface MiteYear {
  /** Oldest first. */
  counts: Pick<VarroaCount, 'at' | 'perDay' | 'severity'>[]
  treatments: Pick<HiveEvent, 'at'>[]
}

export async function readMitesSince(db: Db, hiveId: string, since: string): Promise<MiteYear> {
  const { at, perDay, severity } = varroaCounts
  return {
    counts: await db
      .select({ at, perDay, severity })
      .from(varroaCounts)
      .where(and(eq(varroaCounts.hiveId, hiveId), gte(at, since), gte(at, restockedAt(hiveId))))
      .orderBy(at),
    treatments: await db
      .select({ at: events.at })
      .from(events)
      .where(
        and(
          eq(events.hiveId, hiveId),
          eq(events.kind, 'treatment'),
          gte(events.at, since),
          gte(events.at, restockedAt(hiveId)),
        ),
      ),
  }
}
