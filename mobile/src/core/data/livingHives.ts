import { isLiving } from '@broodbook/domain/hives'
import { eq } from 'drizzle-orm'
import { hives, type Db } from '@/core/journal'
import { readHiveSummaries, type HiveSummary } from './overview'

export async function readLivingHives(db: Db, apiaryId: string): Promise<HiveSummary[]> {
  const all = await readHiveSummaries(db, eq(hives.apiaryId, apiaryId))
  return all.filter(({ status }) => isLiving(status))
}
