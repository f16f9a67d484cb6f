import { journalOf, type AnyRecord } from '@broodbook/domain/archive'
import {
  isEverywhere,
  MAX_SUMMARY_RECORDS,
  SENT_SERIES,
  SUMMARY_DAYS,
  type Extract,
  type Places,
  type Scope,
} from '@broodbook/domain/assistant'
import { dayOf } from '@broodbook/domain/dates'
import { cutoffFor } from '@broodbook/domain/hives'
import { RECORD_TYPES, type Apiary, type Hive, type RecordType } from '@broodbook/domain/records'
import { hemisphereAt } from '@broodbook/domain/season'
import { isAmong, readApiaries, readHiveSummaries, type HiveSummary } from '@/core/data'
import { hives, recordTables, type Db } from '@/core/journal'
import { chooseRecords } from './chooseRecords'

type ChooseHives = (all: Places) => Partial<Scope>

/** With the status that is shown, since the queen who decides it may have ended years ago. */
async function readHives(db: Db, summaries: HiveSummary[]): Promise<Hive[]> {
  const statuses = new Map(summaries.map(({ id, status }) => [id, status]))
  return (await db.select().from(hives)).flatMap((hive) => {
    const status = statuses.get(hive.id)
    return status ? { ...hive, status } : []
  })
}

async function readPlaces(
  db: Db,
  choose: ChooseHives,
  summaries: HiveSummary[],
): Promise<{ apiary: Apiary[]; hive: Hive[] }> {
  const all = { apiary: await readApiaries(db), hive: await readHives(db, summaries) }
  const scope = choose(all)
  if (isEverywhere(scope)) return all
  const hive = all.hive.filter(
    ({ id, apiaryId }) => scope.hiveIds?.includes(id) || scope.apiaryIds?.includes(apiaryId),
  )
  const apiaryIds = new Set([...(scope.apiaryIds ?? []), ...hive.map(({ apiaryId }) => apiaryId)])
  return { apiary: all.apiary.filter(({ id }) => apiaryIds.has(id)), hive }
}

/** The records of the chosen hives and apiaries. Unless told otherwise, those that may be sent. */
export async function readExtract(
  db: Db,
  choose: ChooseHives,
  now: Date,
  { series, days } = { series: SENT_SERIES, days: SUMMARY_DAYS },
): Promise<Extract> {
  const summaries = await readHiveSummaries(db)
  const places = await readPlaces(db, choose, summaries)
  const hiveIds = places.hive.map(({ id }) => id)
  const { ids, leftOut } = await chooseRecords(db, {
    hiveIds,
    apiaryIds: places.apiary.map(({ id }) => id),
    since: cutoffFor(days, now),
    today: dayOf(now),
    // The changes tell which records are of a hive's present colony.
    series: [...series, 'colonyChange'],
    room: MAX_SUMMARY_RECORDS - places.apiary.length - places.hive.length,
  })
  const chosen = new Map<RecordType, AnyRecord[]>()
  for (const type of RECORD_TYPES) {
    const table = recordTables[type]
    chosen.set(type, await db.select().from(table).where(isAmong(table.id, ids)))
  }
  const suspectedSwarms = summaries.flatMap(({ id, suspectedSwarm }) =>
    suspectedSwarm && hiveIds.includes(id) ? { hiveId: id, ...suspectedSwarm } : [],
  )
  const everyApiary = await readApiaries(db)
  const southern = places.apiary.filter((one) => hemisphereAt(one, everyApiary) === 'south')
  return {
    leftOut,
    weights: [],
    southernApiaryIds: southern.map(({ id }) => id),
    suspectedSwarms,
    records: { ...journalOf((type) => chosen.get(type) ?? []), ...places },
  }
}
