import { dayOf, shiftDay } from '@broodbook/domain/dates'
import { isLiving } from '@broodbook/domain/hives'
import { queenFields } from '@broodbook/domain/records'
import {
  addWork,
  emptyWork,
  endColony,
  flagHive,
  moveHives,
  restockHive,
  startPlan,
  type ActWriter,
  type HiveSummary,
  type Work,
  type WorkedHive,
} from '@/core/data'
import { mergeHive, NEW_HIVE, splitHive, type Split } from '@/features/events/colonyChanges'
import { addQueen } from '@/features/queens/saveQueen'
import { a } from '../testing/records'
import { TASK_TITLES } from '../testing/series'

/** Six weeks as last time, with ten days' wait and a task to take them out. */
export function strips(at: string): Work {
  const days = { lastDayOn: shiftDay(dayOf(at), 42), keepsLength: true, withdrawalDays: 10 }
  return { ...emptyWork('treatment'), ...days, at, product: 'Strips', takeOutTask: true }
}

export function requeen(
  act: ActWriter,
  hiveId: string,
  startedOn: string,
  year = 2026,
): Promise<void> {
  const queen = queenFields.parse(a('queen', { hiveId, startedOn, year }))
  return addQueen(act, queen, {
    previous: { endedOn: null, endReason: 'replaced' },
    asEvent: false,
  })
}

export function split(
  act: ActWriter,
  hive: { id: string; apiaryId: string },
  at: string,
  given?: Partial<Split>,
): Promise<string> {
  const half = { otherHiveId: NEW_HIVE, name: 'H5', apiaryId: hive.apiaryId, queenGoes: true }
  return splitHive(act, hive.id, { ...half, at, note: '', photoKeys: [], ...given })
}

export async function visit(
  act: ActWriter,
  hive: WorkedHive,
  at: string,
  treatment = strips(at),
): Promise<void> {
  await act.create('inspection', { hiveId: hive.id, at })
  await addWork(act, [hive], { ...emptyWork('feeding'), at, amountKg: 2 }, TASK_TITLES)
  await addWork(act, [hive], treatment, TASK_TITLES)
  await flagHive(act, hive.id, { flag: 'yellow', flagNote: 'Recount' })
}

/** What chance has picked for one act. */
export interface Picks {
  at: string
  hive: HiveSummary
  other: HiveSummary
  everyHive: HiveSummary[]
  otherApiaryId: string
  newName: string
  yes: boolean
}

function yardOf({ hive, everyHive }: Picks): HiveSummary[] {
  return everyHive.filter(({ apiaryId, status }) => apiaryId === hive.apiaryId && isLiving(status))
}

function plan(act: ActWriter, { hive, at, yes }: Picks): Promise<void> {
  const choice = { leftWith: yes ? 'sealedCell' : 'cagedQueen', reminders: true } as const
  return startPlan(act, { hiveId: hive.id, at, ...choice }, (title) => ({ title, note: '' }))
}

export const DOINGS: Record<string, (act: ActWriter, picks: Picks) => Promise<unknown>> = {
  split: (act, { hive, at, newName, yes }) =>
    split(act, hive, at, { name: newName, queenGoes: yes }),
  splitInto: (act, { hive, other, at, yes }) =>
    split(act, hive, at, { otherHiveId: other.id, queenGoes: yes, otherQueenStays: false }),
  merge: (act, { hive, other, at, yes }) =>
    mergeHive(act, hive.id, { at, note: '', photoKeys: [], otherHiveId: other.id, queenGoes: yes }),
  requeen: (act, { hive, at }) => requeen(act, hive.id, dayOf(at)),
  end: (act, { hive, at, yes }) => endColony(act, hive.id, yes ? 'dead' : 'sold', { at }),
  // Hives that are gone come last.
  restock: (act, { hive, everyHive, at }) =>
    restockHive(act, (everyHive.at(-1) ?? hive).id, { at, origin: 'swarm' }),
  moveOrRename: (act, { hive, otherApiaryId, newName, at, yes }) =>
    moveHives(act, [{ id: hive.id, name: newName }], yes ? otherApiaryId : hive.apiaryId, { at }),
  visit: (act, { hive, at }) => visit(act, hive, at),
  moveYard: (act, picks) => moveHives(act, yardOf(picks), picks.otherApiaryId, { at: picks.at }),
  treatYard: (act, picks) => addWork(act, yardOf(picks), strips(picks.at), TASK_TITLES),
  harvestYard: (act, picks) =>
    addWork(act, yardOf(picks), { ...emptyWork('harvest'), at: picks.at, honeyKg: 9 }, TASK_TITLES),
  plan,
  async splitWithPlan(act, picks) {
    await split(act, picks.hive, picks.at, { name: picks.newName })
    await plan(act, picks)
  },
  async weighYard(act, picks) {
    for (const { id: hiveId } of yardOf(picks))
      await act.create('weighing', { hiveId, at: picks.at, weightKg: 41 })
  },
  async washYard(act, picks) {
    for (const { id: hiveId } of yardOf(picks))
      await act.create('miteWash', { hiveId, at: picks.at, mites: 9, bees: 300 })
  },
  async flagYard(act, picks) {
    for (const { id } of yardOf(picks)) await flagHive(act, id, { flag: 'blue', flagNote: '' })
  },
}
