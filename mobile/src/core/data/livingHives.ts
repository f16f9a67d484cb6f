import { isLiving } from '@broodbook/domain/hives'
import { eq } from 'drizzle-orm'
import { hives, type Db } from '@/core/journal'
import { readHiveSummaries, type HiveSummary } from './overview'

/** Those of one apiary, or of all. */
export async function readLivingHives(db: Db, apiaryId?: string): Promise<HiveSummary[]> {
  const all = await readHiveSummaries(db, apiaryId ? eq(hives.apiaryId, apiaryId) : undefined)
  return all.filter(({ status }) => isLiving(status))
}
