import { countBy } from 'es-toolkit/array/countBy'
import { groupBy } from 'es-toolkit/array/groupBy'
import { keyBy } from 'es-toolkit/array/keyBy'
import { orderBy } from 'es-toolkit/array/orderBy'
import { partition } from 'es-toolkit/array/partition'
import { dayOf } from '../dates'
import type { WeightDrop } from '../devices'
import { hiveStatus, isLiving, isRestock, nameKey, sortByName } from '../hives'
import { portionsOf, type Portion } from '../honey'
import type { Plan } from '../raising'
import type {
  Apiary,
  BoxChange,
  Hive,
  HiveEvent,
  HiveWeighing,
  HoneyTake,
  Inspection,
  MiteWash,
  Queen,
  QueenObservation,
  Task,
  VarroaCount,
} from '../records'
import type { Hemisphere } from '../season'
import type { Extract, ShownNeeds } from './extract'
import type { DailyWeight } from './summary'

/** A hive with its shown status and its records, newest first. */
export interface Colony extends Hive {
  /** Its name, with its apiary's where another hive shares it. */
  label: string
  apiary: Apiary | undefined
  queens: Queen[]
  observations: QueenObservation[]
  /** Like `counts`, only those of its present colony. */
  inspections: Inspection[]
  /** These three are of the colonies that the hive held before. */
  earlierInspections: Inspection[]
  earlierCounts: VarroaCount[]
  earlierWashes: MiteWash[]
  events: HiveEvent[]
  counts: VarroaCount[]
  washes: MiteWash[]
  /** The open tasks for later passes, its own and its apiary's. */
  plannedPasses: Task[]
  /** The present colony's latest, which may be over. */
  plan: Plan | null
  plannedSplitAt: string | null
  weighings: HiveWeighing[]
  boxChanges: BoxChange[]
  takes: HoneyTake[]
  portions: Portion[]
  hemisphere: Hemisphere
  weights: DailyWeight[]
  suspectedSwarm: WeightDrop | null
  shown: ShownNeeds | undefined
}

function byHive<T extends { hiveId: string; at: string; id?: string }>(
  all: T[],
): Record<string, T[]> {
  return groupBy(orderBy(all, ['at', 'id'], ['desc', 'desc']), ({ hiveId }) => hiveId)
}

/** Release 1.0 knows no takes and no lots, so its harvests are all of its honey. */
function harvestsIn(events: HiveEvent[], timeZone?: string): Portion[] {
  const harvests = events.filter(({ kind }) => kind === 'harvest')
  return portionsOf(
    harvests.map((one) => ({
      ...one,
      type: 'event',
      supersTaken: null,
      day: dayOf(one.at, timeZone),
    })),
    [],
  )
}

export function coloniesOf(
  { records, weights, suspectedSwarms = [], southernApiaryIds = [], onPhone }: Extract,
  timeZone?: string,
): Colony[] {
  const apiaries = keyBy(records.apiary, ({ id }) => id)
  const queensOf = groupBy(records.queen, ({ hiveId }) => hiveId)
  const observationsOf = groupBy(records.queenObservation, ({ queenId }) => queenId)
  const inspectionsOf = byHive(records.inspection)
  const eventsOf = byHive(records.event)
  const countsOf = byHive(records.varroaCount)
  const washesOf = byHive(records.miteWash)
  const plannedPasses = records.task.filter(({ pass, doneAt }) => pass !== null && doneAt === null)
  const plansOf = byHive(records.queenPlan)
  const tasksOfPlan = groupBy(records.task, ({ planId }) => planId ?? '')
  const plannedActs = new Set(records.queenPlan.map(({ actId }) => actId))
  const isPlannedSplit = ({ change, actId }: HiveEvent): boolean =>
    change === 'split' && actId !== null && plannedActs.has(actId)
  const weighingsOf = byHive(records.weighing)
  const boxChangesOf = byHive(records.boxChange)
  const takesOf = byHive(records.honeyTake)
  const honeyOf = byHive(onPhone?.portions ?? harvestsIn(records.event, timeZone))
  const weightsOf = byHive(weights)
  const swarmsOf = byHive(suspectedSwarms)
  const namesakes = countBy(records.hive, ({ name }) => nameKey(name))

  return sortByName(records.hive).map((hive) => {
    const apiary = apiaries[hive.apiaryId]
    const queens = queensOf[hive.id] ?? []
    const sharesName = namesakes[nameKey(hive.name)] !== 1
    const restockedAt = eventsOf[hive.id]?.find(isRestock)?.at ?? ''
    const isPresent = ({ at }: { at: string }): boolean => at >= restockedAt
    const [inspections, earlierInspections] = partition(inspectionsOf[hive.id] ?? [], isPresent)
    const [counts, earlierCounts] = partition(countsOf[hive.id] ?? [], isPresent)
    const [washes, earlierWashes] = partition(washesOf[hive.id] ?? [], isPresent)
    const plan = plansOf[hive.id]?.find(isPresent)
    return {
      label: sharesName && apiary ? `${hive.name} (${apiary.name})` : hive.name,
      apiary,
      queens,
      observations: queens.flatMap(({ id }) => observationsOf[id] ?? []),
      inspections,
      earlierInspections,
      earlierCounts,
      earlierWashes,
      events: eventsOf[hive.id] ?? [],
      counts,
      washes,
      plannedPasses: plannedPasses.filter(
        ({ hiveId, apiaryId }) =>
          isLiving(hive.status) && (hiveId === hive.id || apiaryId === hive.apiaryId),
      ),
      plan: plan ? { ...plan, tasks: tasksOfPlan[plan.id] ?? [] } : null,
      plannedSplitAt: eventsOf[hive.id]?.find(isPlannedSplit)?.at ?? null,
      weighings: weighingsOf[hive.id]?.filter(isPresent) ?? [],
      boxChanges: boxChangesOf[hive.id] ?? [],
      takes: takesOf[hive.id] ?? [],
      portions: honeyOf[hive.id] ?? [],
      hemisphere: southernApiaryIds.includes(hive.apiaryId) ? 'south' : 'north',
      weights: weightsOf[hive.id] ?? [],
      suspectedSwarm: swarmsOf[hive.id]?.[0] ?? null,
      shown: onPhone?.needs?.get(hive.id),
      ...hive,
      establishedOn: restockedAt ? dayOf(restockedAt, timeZone) : hive.establishedOn,
      status: hiveStatus(hive.status, queens),
    }
  })
}
