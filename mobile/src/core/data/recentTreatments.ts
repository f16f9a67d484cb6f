import { subYears } from 'date-fns/subYears'
import { and, eq, gte } from 'drizzle-orm'
import { events, type Db } from '@/core/journal'

const YEARS_TO_KEEP = 5

/** How many of a hive's treatments the law still asks the keeper to hold. */
export function countRecentTreatments(db: Db, hiveId: string): Promise<number> {
  const since = subYears(new Date(), YEARS_TO_KEEP).toISOString()
  return db.$count(
    events,
    and(eq(events.hiveId, hiveId), eq(events.kind, 'treatment'), gte(events.at, since)),
  )
}
