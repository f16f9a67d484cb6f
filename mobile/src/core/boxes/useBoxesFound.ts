import type { Boxes } from '@broodbook/domain/boxes'
import { keepPreviousData } from '@tanstack/react-query'
import { readBoxesFound } from '@/core/data'
import { useJournalQuery } from '@/core/session'

/** A hive's boxes at the time that a form says. Undefined until they are read. */
export function useBoxesFound(
  hiveId: string,
  at: string,
  saved?: { id: string; at: string },
): Boxes | undefined {
  return useJournalQuery<Boxes>(
    ['boxes found', hiveId, at, saved?.id, saved?.at],
    (db) => readBoxesFound(db, hiveId, at, saved),
    { placeholderData: keepPreviousData },
  ).data
}
