import type { HiveFacts } from '../hives'
import { isOpenSuspicion, lowStores, noEggsTwice } from '../needs'
import { areCellsPlannedFor, isPlanOver, standingOf } from '../raising'
import type { Inspection } from '../records'
import type { Colony } from './colonies'

type Needs = Pick<
  HiveFacts,
  'lastInspectionAt' | 'chargedCellsAt' | 'foulbrood' | 'lowStores' | 'noEggs' | 'raising'
>

export function lastSwarmCheck(hive: Colony): Inspection | undefined {
  return hive.inspections.find(({ swarmSigns }) => swarmSigns)
}

/** What a colony's findings call for, by the same rules as on the phone's screens. */
export function needsIn(hive: Colony, today: string, timeZone?: string): Needs {
  if (hive.shown) {
    const { plan, lastInspectionAt } = hive.shown
    return {
      ...hive.shown,
      raising: plan && standingOf(plan, { today, lastInspectionAt, timeZone }),
    }
  }
  const { inspections, events, plan, plannedSplitAt } = hive
  const lastInspectionAt = inspections[0]?.at ?? null
  const check = lastSwarmCheck(hive)
  const hasCells =
    check?.swarmSigns === 'chargedCells' &&
    !areCellsPlannedFor(check, { ownPlanAt: plan?.at ?? null, plannedSplitAt })
  const isRaising = plan && !isPlanOver(plan, hive, timeZone)
  const feeds = events.filter(({ kind }) => kind === 'feeding')
  return {
    lastInspectionAt,
    chargedCellsAt: hasCells ? check.at : null,
    foulbrood: [...inspections, ...hive.earlierInspections].filter(isOpenSuspicion).at(-1) ?? null,
    lowStores: lowStores(inspections, feeds, timeZone),
    noEggs: noEggsTwice(hive, timeZone),
    raising: isRaising ? standingOf(plan, { today, lastInspectionAt, timeZone }) : null,
  }
}
