import { dayOf } from '@broodbook/domain/dates'
import type { MiteSetting } from '@broodbook/domain/mites'
import { keepPreviousData } from '@tanstack/react-query'
import { eq } from 'drizzle-orm'
import { readMiteSettings } from '@/core/data'
import { hives } from '@/core/journal'
import { useJournalQuery, usePreferences } from '@/core/session'

/** What a count that is being entered is judged by. */
export function useMiteSetting(hiveId: string, at: string): MiteSetting | undefined {
  const { miteLimits } = usePreferences()
  const query = useJournalQuery(
    ['miteSetting', hiveId, dayOf(at), miteLimits],
    (db) => readMiteSettings(db, { which: eq(hives.id, hiveId), since: at, miteLimits }),
    { placeholderData: keepPreviousData },
  )
  return query.data?.get(hiveId)
}
