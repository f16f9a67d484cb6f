import { shiftDay, startOf } from '@broodbook/domain/dates'
import type { UseQueryResult } from '@tanstack/react-query'
import { eq } from 'drizzle-orm'
import { readMites, type ColonyMites } from '@/core/data'
import { hives } from '@/core/journal'
import { useJournalQuery, usePreferences } from '@/core/session'
import { useToday } from '@/core/time'

/** The last year of one hive, or of an apiary's hives, by hive id. */
export function useMites(
  by: 'id' | 'apiaryId',
  id: string,
): UseQueryResult<Map<string, ColonyMites>> {
  const { miteLimits } = usePreferences()
  const since = startOf(shiftDay(useToday(), -365)).toISOString()
  return useJournalQuery(['mites', id, since, miteLimits], (db) =>
    readMites(db, { which: eq(hives[by], id), since, miteLimits }),
  )
}
