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
import type { Apiary, Hive, RecordType } from '@broodbook/domain/records'
import { hemisphereAt } from '@broodbook/domain/season'
import { readApiaries, readHivesAsShown, readSuspectedSwarms } from '@/core/data'
import { hives, isAmong, readRows, recordTables, type Db } from '@/core/journal'
import { chooseRecords } from './chooseRecords'

type ChooseHives = (all: Places) => Partial<Scope>

async function readPlaces(
  db: Db,
  everyApiary: Apiary[],
  choose: ChooseHives,
): Promise<{ apiary: Apiary[]; hive: Hive[] }> {
  // The queen who decides a hive's status may have ended too long ago to be among the records.
  const all = { apiary: everyApiary, hive: await readHivesAsShown(db) }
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
  const everyApiary = await readApiaries(db)
  const places = await readPlaces(db, everyApiary, choose)
  const hiveIds = places.hive.map(({ id }) => id)
  const { idsOf, leftOut } = await chooseRecords(db, {
    hiveIds,
    apiaryIds: places.apiary.map(({ id }) => id),
    since: cutoffFor(days, now),
    today: dayOf(now),
    // The changes tell which records are of a hive's present colony.
    series: [...series, 'colonyChange'],
    room: MAX_SUMMARY_RECORDS - places.apiary.length - places.hive.length,
  })
  const chosen = new Map<RecordType, AnyRecord[]>()
  for (const [type, ids] of idsOf) {
    const table = recordTables[type]
    chosen.set(type, await readRows(db, table, isAmong(table.id, ids)))
  }
  const swarms = await readSuspectedSwarms(db, isAmong(hives.id, hiveIds))
  const suspectedSwarms = [...swarms].map(([hiveId, drop]) => ({ hiveId, ...drop }))
  const southern = places.apiary.filter((one) => hemisphereAt(one, everyApiary) === 'south')
  return {
    leftOut,
    weights: [],
    southernApiaryIds: southern.map(({ id }) => id),
    suspectedSwarms,
    records: { ...journalOf((type) => chosen.get(type) ?? []), ...places },
  }
}
