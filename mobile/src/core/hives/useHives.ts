import type { UseQueryResult } from '@tanstack/react-query'
import { eq, sql } from 'drizzle-orm'
import { useCallback } from 'react'
import { readHiveSummaries, withAttention, type HiveSummary, type HiveView } from '@/core/data'
import { hives } from '@/core/journal'
import { useJournalQuery, usePreferences } from '@/core/session'
import { useNow } from '@/core/time'

function useAttention(): (summaries: HiveSummary[]) => HiveView[] {
  const now = useNow()
  const preferences = usePreferences()
  return useCallback((summaries) => withAttention(summaries, preferences, now), [now, preferences])
}

/** Every hive, or those of one apiary. */
export function useHives(apiaryId?: string): UseQueryResult<HiveView[]> {
  return useJournalQuery(
    ['hives', apiaryId],
    (db) => readHiveSummaries(db, apiaryId ? eq(hives.apiaryId, apiaryId) : undefined),
    { select: useAttention() },
  )
}

export function useHive(hiveId: string): UseQueryResult<HiveView | null> {
  const withAttention = useAttention()
  // Its neighbours are read too, since one of them may have its name.
  const inItsApiary = sql`${hives.apiaryId} = (select apiary_id from ${hives} where id = ${hiveId})`
  return useJournalQuery(
    ['hive', hiveId],
    async (db) => (await readHiveSummaries(db, inItsApiary)).filter(({ id }) => id === hiveId),
    { select: (found) => withAttention(found)[0] ?? null },
  )
}
