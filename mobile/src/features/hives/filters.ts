import {
  cutoffFor,
  isLiving,
  nameKey,
  notInspectedSince,
  type AttentionReason,
} from '@broodbook/domain/hives'
import type { Flag, HiveStatus } from '@broodbook/domain/records'
import { sortBy } from 'es-toolkit/array/sortBy'
import type { HiveView } from '@/core/data'

export interface Filters {
  /** The hives that answer a question to the assistant. */
  hiveIds: Set<string> | null
  apiaryId: string | null
  flags: Flag[]
  statuses: HiveStatus[]
  reasons: AttentionReason[]
  notInspectedDays: number | null
  overdueTask: boolean
  queenless: boolean
}

export interface Selection extends Filters {
  search: string
  attention: boolean
  sort: 'name' | 'lastInspection'
}

export const NO_FILTERS: Filters = {
  hiveIds: null,
  apiaryId: null,
  flags: [],
  statuses: [],
  reasons: [],
  notInspectedDays: null,
  overdueTask: false,
  queenless: false,
}

export const EVERY_HIVE: Selection = { ...NO_FILTERS, search: '', attention: false, sort: 'name' }

export function countFilters(filters: Filters): number {
  return [
    filters.hiveIds !== null,
    filters.apiaryId !== null,
    filters.flags.length > 0,
    filters.statuses.length > 0,
    filters.reasons.length > 0,
    filters.notInspectedDays !== null,
    filters.overdueTask,
    filters.queenless,
  ].filter(Boolean).length
}

/** Takes hives that are sorted by name. By last inspection, the longest unseen come first. */
export function selectHives(hives: HiveView[], wanted: Selection, now: Date): HiveView[] {
  const search = nameKey(wanted.search)
  const cutoff = wanted.notInspectedDays === null ? null : cutoffFor(wanted.notInspectedDays, now)

  const matching = hives.filter(
    (hive) =>
      (search === '' || nameKey(hive.name).includes(search)) &&
      (wanted.hiveIds === null || wanted.hiveIds.has(hive.id)) &&
      (!wanted.attention || hive.reasons.length > 0) &&
      (wanted.apiaryId === null || hive.apiaryId === wanted.apiaryId) &&
      (wanted.flags.length === 0 || wanted.flags.includes(hive.flag)) &&
      (wanted.statuses.length === 0 || wanted.statuses.includes(hive.status)) &&
      (wanted.reasons.length === 0 || wanted.reasons.some((one) => hive.reasons.includes(one))) &&
      (cutoff === null || (isLiving(hive.status) && notInspectedSince(hive, cutoff))) &&
      (!wanted.overdueTask || hive.hasOverdueTask) &&
      (!wanted.queenless || hive.status === 'queenless'),
  )
  if (wanted.sort === 'name') return matching
  return sortBy(matching, [
    (hive) => Number(!isLiving(hive.status)),
    (hive) => hive.lastInspectionAt ?? '',
  ])
}
