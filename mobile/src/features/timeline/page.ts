import type { BoxStep } from '@broodbook/domain/boxes'
import type { Portion } from '@broodbook/domain/honey'
import type { MiteLevel, MiteSetting } from '@broodbook/domain/mites'
import {
  EVENT_KINDS,
  type BoxChange,
  type HiveEvent,
  type HiveWeighing,
  type HoneyTake,
  type Inspection,
  type MiteWash,
  type Queen,
  type QueenObservation,
  type QueenPlan,
  type VarroaCount,
} from '@broodbook/domain/records'
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'

export const FILTERS = [
  'all',
  'inspection',
  ...EVENT_KINDS,
  'boxChange',
  'varroaCount',
  'weighing',
  'queen',
] as const

export type Filter = (typeof FILTERS)[number]

export type Count = Omit<VarroaCount, 'points'> | MiteWash

export type Entry = { id: string; at: string } & (
  | { type: 'inspection'; inspection: Inspection; boxes: BoxStep; ofEarlierColony: boolean }
  | { type: 'boxChange'; change: BoxChange; boxes: BoxStep }
  | { type: 'event'; event: HiveEvent; underTreatment: boolean; portion?: Portion }
  | { type: 'take'; take: HoneyTake; underTreatment: boolean; portion?: Portion }
  | { type: 'count'; count: Count; level: MiteLevel; ofEarlierColony: boolean }
  | { type: 'weighing'; weighing: HiveWeighing }
  | { type: 'queenPlan'; plan: QueenPlan }
  | { type: 'arrival' | 'end'; queen: Queen }
  | { type: 'observation'; observation: QueenObservation }
)

export interface Wanted {
  hiveId: string
  filter: Filter
  limit: number
  miteLimits: boolean
}

export interface Page extends Wanted, MiteSetting {
  /** The instant of the oldest record that can be on the page. */
  since: string
  restockedAt: string
  portions: Portion[]
}

export function shows(filter: Filter, kind: Filter | SQLWrapper): SQL {
  return filter === 'all' ? sql`true` : sql`${kind} = ${filter}`
}

export function onPage({ hiveId, since, filter }: Page, kind: Filter | SQLWrapper): SQL {
  return sql`hive_id = ${hiveId} and at >= ${since} and ${shows(filter, kind)}`
}
