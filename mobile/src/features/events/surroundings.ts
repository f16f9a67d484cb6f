import { isLiving, nextFreeName } from '@broodbook/domain/hives'
import type { Apiary } from '@broodbook/domain/records'
import { and, eq } from 'drizzle-orm'
import { partition } from 'es-toolkit/array/partition'
import {
  findPlacedHive,
  isOpenTask,
  readApiaries,
  readHiveSummaries,
  type HiveSummary,
  type PlacedHive,
} from '@/core/data'
import { tasks, type Db } from '@/core/journal'

/** What a colony change has to choose from. */
export interface Surroundings {
  hive: PlacedHive
  isQueenless: boolean
  openTasks: number
  apiaries: Apiary[]
  /** The other living hives, those of the same apiary first. */
  others: HiveSummary[]
  /** For a new hive. No apiary has it, so that the hive can go to any. */
  freeName: string
}

export async function readSurroundings(db: Db, hiveId: string): Promise<Surroundings | null> {
  const hive = await findPlacedHive(db, hiveId)
  if (!hive) return null
  const all = await readHiveSummaries(db)
  const others = all.filter(({ id, status }) => id !== hiveId && isLiving(status))
  return {
    hive,
    isQueenless: all.some(({ id, status }) => id === hiveId && status === 'queenless'),
    openTasks: await db.$count(tasks, and(eq(tasks.hiveId, hiveId), isOpenTask)),
    apiaries: await readApiaries(db),
    others: partition(others, ({ apiaryId }) => apiaryId === hive.apiaryId).flat(),
    freeName: nextFreeName(
      hive.name,
      all.map(({ name }) => name),
    ),
  }
}
