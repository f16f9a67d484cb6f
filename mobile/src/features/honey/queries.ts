import { dayOf, isWithin, shiftDay } from '@broodbook/domain/dates'
import {
  honeyBookOf,
  trace,
  warningsOfLot,
  type BookedLot,
  type HoneyBook,
  type Portion,
  type Traced,
} from '@broodbook/domain/honey'
import type { HoneyLot } from '@broodbook/domain/records'
import type { Season } from '@broodbook/domain/season'
import { withdrawalEnd } from '@broodbook/domain/treatments'
import { and, eq, gte, inArray, sql } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { uniq } from 'es-toolkit/array/uniq'
import {
  readPortions,
  readTreatments,
  readWholeLots,
  readYards,
  type GivenTreatment,
} from '@/core/data'
import { events, hives, honeyLots, isAmong, readRows, type Db } from '@/core/journal'

const DAYS_OF_TREATMENTS = 365

function reachOf(portions: Portion[]): { hiveIds: string[]; firstDay?: string } {
  return {
    hiveIds: uniq(portions.map(({ hiveId }) => hiveId)),
    firstDay: uniq(portions.map(({ day }) => day)).sort()[0],
  }
}

async function readTraces(db: Db, portions: Portion[]): Promise<Traced[]> {
  const { hiveIds, firstDay } = reachOf(portions)
  if (!firstDay) return []
  const yards = await readYards(db, { which: isAmong(hives.id, hiveIds), fromDay: firstDay })
  return trace(portions, yards, await readTreatments(db, hiveIds, firstDay))
}

export function readLots(db: Db): Promise<HoneyLot[]> {
  return readRows(db, honeyLots)
}

export async function readHoneyBook(db: Db, season: Season): Promise<HoneyBook> {
  const lots = await readLots(db)
  const taken = await readWholeLots(db, { days: season })
  const known = new Set(taken.portions.map(({ lotId }) => lotId))
  const onlyExtracted = lots
    .filter(({ id, extractedOn }) => !known.has(id) && isWithin(extractedOn, season))
    .map(({ id }) => id)
  const takenEarlier = await readPortions(db, {
    where: ({ lotId }) => inArray(lotId, onlyExtracted),
  })
  const traced = await readTraces(db, [...taken.portions, ...taken.others, ...takenEarlier])
  return honeyBookOf(season, lots, traced)
}

export interface LotTrace extends Omit<BookedLot, 'ofSeason'> {
  /** Those that were in one of its hives, or in withdrawal, in the year up to the harvest. */
  treatments: (GivenTreatment & { hiveName: string })[]
}

export async function findLotTrace(db: Db, lotId: string): Promise<LotTrace | null> {
  const lots = await readLots(db)
  const lot = lots.find(({ id }) => id === lotId)
  if (!lot) return null
  const members = await readPortions(db, { where: (table) => eq(table.lotId, lotId) })
  const portions = await readTraces(db, members)
  const { hiveIds, firstDay = lot.extractedOn } = reachOf(portions)
  const ofHive = groupBy(portions, ({ hiveId }) => hiveId)
  const given = await readTreatments(db, hiveIds, shiftDay(firstDay, -DAYS_OF_TREATMENTS))
  const treatments = given.flatMap((one) => {
    const reach = { from: dayOf(one.at), to: shiftDay(withdrawalEnd(one), DAYS_OF_TREATMENTS) }
    const harvest = ofHive[one.hiveId]?.find(({ day }) => isWithin(day, reach))
    return harvest ? { ...one, hiveName: harvest.hiveName } : []
  })
  return { lot, portions, treatments, warnings: warningsOfLot(lot, portions, lots) }
}

/** What a lot can be made of: its own honey, every take in no lot, and such harvests `since` a day. */
export async function readOffered(db: Db, since: string, lotId = ''): Promise<Traced[]> {
  const own = await readPortions(db, { where: (table) => eq(table.lotId, lotId) })
  const loose = await readPortions(db, {
    where(table) {
      const isLoose = sql`coalesce(${table.lotId}, '') not in (select id from ${honeyLots})`
      return and(isLoose, table === events ? gte(events.at, since) : undefined)
    },
  })
  return readTraces(db, [...own, ...loose])
}
