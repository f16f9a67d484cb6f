import { dayOf } from '@broodbook/domain/dates'
import {
  CHARGED_CELLS_DAYS,
  hiveStatus,
  isLiving,
  nameKey,
  sortByName,
  type HiveFacts,
} from '@broodbook/domain/hives'
import { currentQueen } from '@broodbook/domain/queens'
import type { Hive, Inspection } from '@broodbook/domain/records'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'
import { countBy } from 'es-toolkit/array/countBy'
import { partition } from 'es-toolkit/array/partition'
import { apiaries, hives, inspections, tasks, type Db } from '@/core/journal'
import { allAsJson, asJson } from './asJson'
import { restockedAt } from './lives'
import { readTooManyMites } from './mites'
import { newestInspection } from './newestInspection'
import { isOpenTask } from './openTasks'
import { readNeeds, type Needs } from './readNeeds'
import { readSuspectedSwarms } from './scales'
import { readDecidingQueens, type QueenGlance } from './shownStatus'

/** A hive with all that is worked out from the records of its present colony. */
export interface HiveSummary
  extends
    Omit<HiveFacts, 'hasOverdueTask' | 'raising'>,
    Needs,
    Pick<Hive, 'id' | 'name' | 'apiaryId' | 'type' | 'flagNote'> {
  apiaryName: string
  queen: QueenGlance | null
  /** Of the cells seen at `chargedCellsAt`. */
  cellStage: Inspection['cellStage']
  cellPurpose: Inspection['cellPurpose']
  /** The tasks of its `plan` are left out. */
  nextTaskDueAt: string | null
  /** Two phones gave two hives of one apiary this name. */
  nameClash: boolean
}

const latest = alias(inspections, 'latest')
const swarmCheck = alias(inspections, 'swarm_check')

// Older cells never stand. With no bound, a keeper who never checks would have every year read.
const isRecentSwarmCheck = sql`swarm_signs is not null
  and at >= date(latest.at, ${`-${CHARGED_CELLS_DAYS + 2} days`})`

/** Living hives first, each group by name. `which` is a condition on the hives table. */
export async function readHiveSummaries(db: Db, which?: SQL): Promise<HiveSummary[]> {
  const [found] = await db
    .select(
      allAsJson({
        row: asJson({
          id: hives.id,
          name: hives.name,
          type: hives.type,
          status: hives.status,
          flag: hives.flag,
          flagNote: hives.flagNote,
          establishedOn: hives.establishedOn,
          apiaryId: hives.apiaryId,
          apiaryName: apiaries.name,
          winterRest: sql<boolean>`json(iif(${apiaries.winterRest}, 'true', 'false'))`,
          winterRestUntil: apiaries.winterRestUntil,
          lastInspectionAt: latest.at,
          chargedCellsAt: swarmCheck.at,
          cellStage: swarmCheck.cellStage,
          cellPurpose: swarmCheck.cellPurpose,
          nextTaskDueAt: sql<string | null>`(select min(due_at) from ${tasks}
        where ${tasks.hiveId} = ${hives.id} and plan_id is null and ${isOpenTask})`,
        }).row,
        last: asJson({
          restockedAt: restockedAt(hives.id),
          sawEggs: sql<number | null>`${latest.eggsSeen}`,
          framesOfStores: latest.framesOfStores,
        }).row,
      }),
    )
    .from(hives)
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .leftJoin(latest, sql`latest.rowid = ${newestInspection(sql`true`)}`)
    .leftJoin(
      swarmCheck,
      and(
        sql`swarm_check.rowid = ${newestInspection(isRecentSwarmCheck)}`,
        eq(swarmCheck.swarmSigns, 'chargedCells'),
      ),
    )
    .where(which)
  const rows = found?.rows ?? []

  const queensOf = await readDecidingQueens(db, which)
  const swarms = await readSuspectedSwarms(db, which)
  const mites = await readTooManyMites(db, which)
  const placeOf = (hive: Pick<Hive, 'apiaryId' | 'name'>): string =>
    hive.apiaryId + nameKey(hive.name)
  const namesakes = countBy(rows, ({ row }) => placeOf(row))

  // Rows are added to in place, since copying each of them would take as long as the query.
  const glanced = rows.map(({ row, last }) => {
    const itsQueens = queensOf[row.id] ?? []
    const hive = Object.assign(row, {
      establishedOn: last.restockedAt ? dayOf(last.restockedAt) : row.establishedOn,
      status: hiveStatus(row.status, itsQueens),
      queen: currentQueen(itsQueens),
      suspectedSwarm: swarms.get(row.id) ?? null,
      tooManyMites: mites.get(row.id) ?? null,
      nameClash: namesakes[placeOf(row)] !== 1,
    })
    return { hive, last }
  })
  const needsOf = await readNeeds(db, glanced, which)
  const all = glanced.map(({ hive }) => Object.assign(hive, needsOf(hive)))
  return partition(sortByName(all), (hive) => isLiving(hive.status)).flat()
}
