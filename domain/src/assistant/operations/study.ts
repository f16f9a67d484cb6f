import { changesPlaceOrName, placeRecords, type Placed } from '@broodbook/domain/hives'
import { compact } from 'es-toolkit/array/compact'
import { intersection } from 'es-toolkit/array/intersection'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { Colony } from '../colonies'
import type { Details } from '../details'
import type { Facts } from '../facts'
import { gap, type Finding, type Line } from '../finding'
import { isTally } from '../isTally'
import type { Entry, HiveMeasure } from '../measure'
import { fallsIn } from '../period'

export interface Row {
  hive: Colony
  /** Newest first, whatever the period. */
  all: Entry[]
  /** Those that the question is about. */
  entries: Entry[]
}

export interface Task {
  facts: Facts
  measure: HiveMeasure
  asked: Details
  /** Says that a hive is without it. */
  lack: string
}

/** What an operation works on. */
export interface Study extends Task {
  rows: Row[]
}

export function holds(entry: Entry): boolean {
  return entry.holds === undefined || entry.holds === true
}

/** A state keeps its entry, which then says what the hive has in place of that kind. */
function ofKind({ measure, asked: { kind } }: Task, entries: Entry[]): Entry[] {
  if (!kind) return entries
  const isOfKind = ({ kinds = [] }: Entry): boolean => kinds.includes(kind)
  if (measure.shape !== 'state') return entries.filter(isOfKind)
  return entries.map((entry) => (isOfKind(entry) ? entry : { ...entry, holds: false }))
}

/** Gives each dated entry the place where its hive stood at the time. */
export function placed({ facts }: Task, hive: Colony, entries: Entry[]): Placed<Entry>[] {
  const dated = entries.flatMap((entry) =>
    entry.at ? { ...entry, at: entry.at, hiveId: hive.id } : [],
  )
  return placeRecords(dated, {
    apiaries: compact([...facts.apiaries, hive.apiary]),
    hives: [hive],
    moves: hive.events.filter(changesPlaceOrName),
  })
}

function atApiaries(task: Task, hive: Colony, entries: Entry[]): Entry[] {
  const { hiveIds = [], apiaryIds = [] } = task.asked
  const isByPlace = apiaryIds.length > 0 && isTally(task.measure, task.asked)
  if (!isByPlace || hiveIds.includes(hive.id)) return entries
  return placed(task, hive, entries).filter(({ place, fromApiaryId }) =>
    apiaryIds.some((id) => id === place.id || id === fromApiaryId),
  )
}

function hivesOf({ facts, measure, asked }: Task): Colony[] {
  const { operation, to } = asked
  if (isTally(measure, asked)) return [...facts.colonies, ...facts.movedAway]
  if (operation !== 'without') return measure.countsGone ? facts.colonies : facts.current
  // A colony that came after a period has not gone without anything in it.
  return facts.current.filter(({ establishedOn }) => !to || establishedOn <= to)
}

export function studyOf(task: Task): Study {
  const { facts, measure, asked } = task
  const { operation, count } = asked
  const lookBack = operation === 'most' || operation === 'least' ? undefined : count
  const rows = hivesOf(task).map((hive) => {
    const all = atApiaries(task, hive, ofKind(task, measure.entries(hive, facts, asked)))
    const isAsked = (entry: Entry): boolean =>
      measure.shape === 'state' || fallsIn(asked, entry, facts.keeper.timeZone)
    return { hive, all, entries: all.filter(isAsked).slice(0, lookBack) }
  })
  return { ...task, rows }
}

export function valueOf({ value }: Pick<Entry, 'value'>): number {
  return value ?? 0
}

/** What deeds come to: their amount if they have one, and else their number. */
export function sumOf({ measure }: Task, entries: Entry[]): number {
  return measure.amount ? sumBy(entries, valueOf) : entries.length
}

export function unrecorded({ facts, rows }: Study): string[] {
  const hives = rows.filter(({ entries }) => entries.length === 0).map(({ hive }) => hive)
  return gap(facts, 'noRecord', intersection(hives, facts.current))
}

/** Lines of one hive each, with their number. */
export function counted(
  { facts, measure, rows }: Study,
  lines: Line[],
  remarks?: string[],
): Finding {
  const count = lines.length
  const isShare = !measure.countsGone && count < rows.length
  const all = facts.formats.number(rows.length)
  const result = facts.t(isShare ? 'result.hivesOf' : 'result.hives', { count, all })
  return { lines, remarks, result: count > 0 ? result : undefined }
}
