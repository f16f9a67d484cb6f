import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { answerQuery, type Query } from '@broodbook/domain/assistant'
import type { Journal } from '@/core/journal'
import { readFacts, type Readers } from '@/features/assistant/readFacts'
import { readDailyWeights } from '@/features/devices/dailyWeights'
import { readLatest } from '@/features/devices/latest'

export const READERS: Readers = {
  readWeights: readDailyWeights,
  readScales: readLatest,
  readForecast: async () => ({ days: [] }),
}

/** The text that a phone answers a query with, from its own journal. */
export async function askPhone(
  journal: Journal,
  query: Query,
  now: Date,
  preferences = DEFAULT_PREFERENCES,
): Promise<string> {
  return answerQuery(await readFacts({ ...READERS, journal, preferences }, query, now), query).text
}
