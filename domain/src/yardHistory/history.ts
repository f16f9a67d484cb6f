import { groupBy } from 'es-toolkit/array/groupBy'
import { orderBy } from 'es-toolkit/array/orderBy'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { dayOf, latestOf } from '../dates'
import { movementsIn, placeRecords, type Movement, type Placed, type Yards } from '../hives'
import { haulsOf, honeyTotal, type HoneyTotal, type Portion } from '../honey'
import type { ApiaryNote, EventKind } from '../records'
import { hemisphereOf, seasonOf, seasonOn, type Season } from '../season'

/** One hive's entry, which may have been made for many at once. */
export interface WorkDone {
  type: 'event' | 'inspection' | 'boxChange' | 'miteWash'
  id: string
  hiveId: string
  at: string
  kind?: EventKind
  product?: string | null
  feedType?: string | null
}

export type YardEntry = { key: string; at: string } & (
  | { type: 'note'; note: ApiaryNote }
  | { type: 'work'; work: WorkDone; hives: Placed<WorkDone>[] }
  | { type: 'arrival' | 'departure'; movement: Movement }
  | { type: 'honey'; portions: Placed<Portion>[] }
)

export interface YardSeason {
  season: Season
  honey: HoneyTotal
  /** Newest first. */
  entries: YardEntry[]
}

/** Of every hive that has ever stood at the apiary. */
export interface YardRecords {
  yards: Yards
  notes: ApiaryNote[]
  work: WorkDone[]
  portions: Portion[]
}

/** Work on many hives shares its moment, also from release 1.0, which knew no acts. */
function batchesOf(work: Placed<WorkDone>[]): YardEntry[] {
  const alike = groupBy(work, (one) =>
    [one.at, one.type, one.kind, one.product, one.feedType].join(),
  )
  return Object.entries(alike).flatMap(([key, all]) => {
    const hives = uniqBy(all, ({ hiveId }) => hiveId)
    const [first, second] = hives
    return first && second ? { type: 'work', key, at: first.at, work: first, hives } : []
  })
}

function entriesOf(apiaryId: string, { yards, notes, work, portions }: YardRecords): YardEntry[] {
  const here = <T extends { hiveId: string; at: string }>(records: T[]): Placed<T>[] =>
    placeRecords(records, yards).filter(({ place }) => place.id === apiaryId)
  return [
    ...notes.map((note): YardEntry => ({ type: 'note', key: note.id, at: note.at, note })),
    ...batchesOf(here(work)),
    ...movementsIn(yards)
      .filter(({ from, to }) => from.id === apiaryId || to.id === apiaryId)
      .map((movement): YardEntry => {
        const type = movement.to.id === apiaryId ? 'arrival' : 'departure'
        return { type, key: movement.key, at: movement.at, movement }
      }),
    ...haulsOf(here(portions)).map((haul): YardEntry => ({
      ...haul,
      type: 'honey',
      at: latestOf(haul.portions.map(({ at }) => at)) ?? haul.day,
    })),
  ]
}

/** What happened at an apiary, wherever those hives stand now. Newest season first. */
export function historyOfApiary(apiaryId: string, records: YardRecords): YardSeason[] {
  const hemisphere = hemisphereOf(records.yards.apiaries)
  const newestFirst = orderBy(entriesOf(apiaryId, records), ['at'], ['desc'])
  const bySeason = groupBy(newestFirst, ({ at }) => seasonOn(dayOf(at), hemisphere).year)
  return Object.entries(bySeason)
    .map(([year, entries]) => ({
      season: seasonOf(Number(year), hemisphere),
      honey: honeyTotal(entries.flatMap((one) => (one.type === 'honey' ? one.portions : []))),
      entries,
    }))
    .reverse()
}
