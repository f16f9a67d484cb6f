import { dayOf, earliestOf } from '@broodbook/domain/dates'
import { hemisphereOf, seasonOf, seasonOn, type Both, type Season } from '@broodbook/domain/season'
import { sql, type SQL } from 'drizzle-orm'
import { range } from 'es-toolkit/math/range'
import { apiaries, events, hives, honeyLots, honeyTakes, type Db } from '@/core/journal'

function firstTime(table: typeof events | typeof honeyTakes, which = sql`true`): SQL {
  return sql`(select at from ${table} as record
    where ${which} and exists (select id from ${hives} where id = record.hive_id)
    order by at limit 1)`
}

/** Each season back to the first with honey, a feeding or a loss, and the one before it. */
export async function readSeasons(db: Db, today: string): Promise<Both<Season>[]> {
  const hemisphere = hemisphereOf(await db.select({ lat: apiaries.lat }).from(apiaries))
  const times = await db.get<(string | null)[]>(sql`select
    ${firstTime(events, sql`kind = 'harvest'`)},
    ${firstTime(events, sql`kind = 'feeding'`)},
    ${firstTime(events, sql`kind = 'colonyChange' and change = 'died'`)},
    ${firstTime(honeyTakes)},
    (select min(extracted_on) from ${honeyLots})`)
  const firstDay = earliestOf(times.map((time) => time && dayOf(time)))
  if (!firstDay) return []

  const newest = seasonOn(today, hemisphere).year
  const oldest = Math.min(newest, seasonOn(firstDay, hemisphere).year)
  return range(newest, oldest - 1, -1).map((year) => ({
    now: seasonOf(year, hemisphere),
    before: seasonOf(year - 1, hemisphere),
  }))
}
