import { isLiving, searchByName, sortByName } from '@broodbook/domain/hives'
import type { Task } from '@broodbook/domain/records'
import { eq } from 'drizzle-orm'
import { placeName, readApiaries, type TaskPlace } from '@/core/data'
import { apiaries, hives, type Db } from '@/core/journal'

export type TargetIds = Pick<Task, 'hiveId' | 'apiaryId'>

/** A hive or an apiary that a task can be for. */
export interface Target extends TaskPlace {
  id: string
}

export function idsOf(target?: Target): TargetIds {
  const id = target?.id ?? null
  return target?.hiveName ? { hiveId: id, apiaryId: null } : { hiveId: null, apiaryId: id }
}

export function findTarget(targets: Target[], ids: Partial<TargetIds>): Target | undefined {
  return targets.find(({ id }) => id === (ids.hiveId ?? ids.apiaryId))
}

/**
 * Apiaries, then living hives, each by name. A hive that is gone would hide its task, so it is
 * offered only as the `ownHiveId` of a task that is there already.
 */
export async function readTargets(db: Db, ownHiveId?: string | null): Promise<Target[]> {
  const allApiaries = await readApiaries(db)
  const allHives = await db
    .select({ id: hives.id, name: hives.name, status: hives.status, apiaryName: apiaries.name })
    .from(hives)
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .orderBy(apiaries.name)
  const offered = allHives.filter(({ id, status }) => isLiving(status) || id === ownHiveId)
  return [
    ...allApiaries.map(({ id, name }) => ({ id, hiveName: null, apiaryName: name })),
    ...sortByName(offered).map(({ id, name, apiaryName }) => ({ id, hiveName: name, apiaryName })),
  ]
}

export function searchTargets(targets: Target[], search: string): Target[] {
  return searchByName(targets, search, placeName)
}
