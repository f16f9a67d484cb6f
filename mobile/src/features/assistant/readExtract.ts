import { journalOf, type AnyRecord } from '@broodbook/domain/archive'
import {
  isEverywhere,
  MAX_SUMMARY_RECORDS,
  scopeOf,
  SUMMARY_DAYS,
  type Extract,
} from '@broodbook/domain/assistant'
import { dayOf } from '@broodbook/domain/dates'
import { cutoffFor } from '@broodbook/domain/hives'
import { RECORD_TYPES, type Apiary, type Hive, type RecordType } from '@broodbook/domain/records'
import { hemisphereAt } from '@broodbook/domain/season'
import { readApiaries, readHiveSummaries, type HiveSummary } from '@/core/data'
import { hives, recordTables, type Db } from '@/core/journal'
import { chooseRecords, type Choice } from './chooseRecords'
import { isAmong } from './isAmong'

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
  question: string,
  summaries: HiveSummary[],
): Promise<{ apiary: Apiary[]; hive: Hive[] }> {
  const all = { apiary: await readApiaries(db), hive: await readHives(db, summaries) }
  const scope = scopeOf(question, all)
  if (isEverywhere(scope)) return all
  const hive = all.hive.filter(
    ({ id, apiaryId }) => scope.hiveIds.includes(id) || scope.apiaryIds.includes(apiaryId),
  )
  const apiaryIds = new Set([...scope.apiaryIds, ...hive.map(({ apiaryId }) => apiaryId)])
  return { apiary: all.apiary.filter(({ id }) => apiaryIds.has(id)), hive }
}

/** The last 12 months of the hives and apiaries that a question names, or else of all. */
export async function readExtract(
  db: Db,
  question: string,
  now: Date,
  source?: Choice['source'],
): Promise<Omit<Extract, 'weights'>> {
  const summaries = await readHiveSummaries(db)
  const places = await readPlaces(db, question, summaries)
  const hiveIds = places.hive.map(({ id }) => id)
  const { ids, leftOut } = await chooseRecords(db, {
    hiveIds,
    apiaryIds: places.apiary.map(({ id }) => id),
    since: cutoffFor(SUMMARY_DAYS, now),
    today: dayOf(now),
    source,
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
    southernApiaryIds: southern.map(({ id }) => id),
    suspectedSwarms,
    records: { ...journalOf((type) => chosen.get(type) ?? []), ...places },
  }
}
