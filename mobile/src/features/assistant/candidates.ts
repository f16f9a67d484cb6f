import type { Cutoff } from '@broodbook/domain/hives'
import type { RecordType } from '@broodbook/domain/records'
import { sql, type SQL } from 'drizzle-orm'
import { isOpenTask, mayLastUntil } from '@/core/data'
import {
  events,
  inspections,
  isAmong,
  queenObservations,
  queenPlans,
  queens,
  recordTables,
  suspectsFoulbrood,
  tasks,
} from '@/core/journal'

/** The places and the time that a question is about. */
export interface Reach {
  hiveIds: string[]
  apiaryIds: string[]
  since: Cutoff
  today: string
}

/**
 * Selects every record that may go with a question, with its type and `Series`.
 * An open task, a reigning queen, a running treatment or a suspicion of foulbrood `is_current`, and
 * is taken however old.
 */
export function candidates({ hiveIds, apiaryIds, since, today }: Reach): SQL {
  const ofHives = isAmong(sql`hive_id`, hiveIds)
  const ofApiaries = isAmong(sql`apiary_id`, apiaryIds)
  const isRecent = sql`at >= ${since.instant}`
  const isStepDone = sql`(plan_id is not null and done_at >= ${since.instant})`
  const mayBeRunning = mayLastUntil(today, hiveIds)
  const recent = (type: RecordType): SQL => sql`
    select id, hive_id, ${type} as series, at, false as is_current
    from ${recordTables[type]} where ${ofHives} and ${isRecent}`

  const selections: Record<RecordType, SQL | null> = {
    // Apiaries and hives always go, and honey is counted from its lots by `readPortions`.
    apiary: null,
    hive: null,
    chatMessage: null,
    honeyLot: null,
    apiaryNote: null,
    inspection: sql`
      select id, hive_id, 'inspection' as series, at, (${suspectsFoulbrood}) as is_current
      from ${inspections} where ${ofHives} and ${isRecent}
      union all select id, hive_id, 'inspection', at, true
      from ${inspections} where ${ofHives} and ${suspectsFoulbrood} and not ${isRecent}`,
    event: sql`
      select id, hive_id, kind as series, at, ${mayBeRunning} as is_current
      from ${events} where ${ofHives} and ${isRecent}
      union all select id, hive_id, 'treatment', at, true
      from ${events} where ${mayBeRunning} and not ${isRecent}`,
    varroaCount: recent('varroaCount'),
    miteWash: recent('miteWash'),
    boxChange: recent('boxChange'),
    honeyTake: recent('honeyTake'),
    weighing: recent('weighing'),
    // The plan of a split's other half also answers this half's queen cells.
    queenPlan: sql`
      select id, hive_id, 'queenPlan' as series, at, false as is_current
      from ${queenPlans} where ${isRecent} and (${ofHives} or act_id in (
        select act_id from ${events} where ${ofHives} and kind = 'colonyChange' and change = 'split'))`,
    queen: sql`
      select id, hive_id, 'queen' as series, coalesce(ended_on, ${today}) as at,
        ended_on is null as is_current
      from ${queens} where ${ofHives} and (ended_on is null or ended_on >= ${since.day})`,
    queenObservation: sql`
      select seen.id, hive_id, 'queenObservation' as series, date as at, false as is_current
      from ${queenObservations} as seen join ${queens} on ${queens.id} = queen_id
      where ${ofHives} and date >= ${since.day}`,
    task: sql`
      select id, hive_id, iif(pass is null, 'task', 'pass') as series, due_at as at,
        done_at is null as is_current
      from ${tasks} where (${isOpenTask} or ${isStepDone}) and (${ofHives} or ${ofApiaries})
      union all select id, hive_id, 'doneTask', done_at, false from ${tasks}
      where plan_id is null and done_at >= ${since.instant} and (${ofHives} or ${ofApiaries})`,
  }
  const typed = Object.entries(selections).flatMap(([type, selection]) =>
    selection ? sql`select ${type} as type, * from (${selection})` : [],
  )
  return sql.join(typed, sql` union all `)
}
