import { groupBy } from 'es-toolkit/array/groupBy'
import { listNames } from '../hives'
import type { Language } from '../language'
import type { Entry } from './entries'
import { registerPhrases } from './phrases'

/** How to find a treated hive that has since moved or been renamed. Null for any other. */
export function whereNow(
  { hive, hiveName, place, apiaryNow }: Entry,
  language: Language,
): string | null {
  const t = registerPhrases[language]
  const now = { name: hive.name, apiary: apiaryNow }
  const isRenamed = hive.name !== hiveName
  if (hive.apiaryId === place.id) return isRenamed ? t('now.renamed', now) : null
  return t(isRenamed ? 'now.both' : 'now.moved', now)
}

/** The hives by their names of that day. Those that have gone one way since stand together. */
export function colonyLists(entries: Entry[], language: Language): string[] {
  const together = groupBy(entries, (entry) => whereNow(entry, language) ?? '')
  return Object.entries(together).map(([now, some]) => {
    const names = listNames(some.map(({ hiveName }) => ({ name: hiveName })))
    return now ? `${names} (${now})` : names
  })
}
