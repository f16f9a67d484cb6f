import { LIVING_STATUSES, sortByName } from '@broodbook/domain/hives'
import type { Wishes } from '@broodbook/domain/needs'
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'
import { newestInspection } from '@/core/data'
import { boxChanges, events, hives, inspections, type Db } from '@/core/journal'

const last = alias(inspections, 'last')

function lastTime(table: typeof events | typeof boxChanges, which: SQL): SQL<string | null> {
  return sql`(select max(at) from ${table} where hive_id = hives.id and ${which})`
}

/** The living hives of an apiary whose last inspection asks for something, by name. */
export async function readWishes(db: Db, apiaryId: string): Promise<(Wishes & { name: string })[]> {
  const rows = await db
    .select({
      name: hives.name,
      at: last.at,
      bring: last.bring,
      broughtAt: {
        super: lastTime(boxChanges, sql`supers_added > 0`),
        feed: lastTime(events, sql`kind = 'feeding'`),
        nucBox: lastTime(
          events,
          sql`kind = 'colonyChange' and change = 'split' and direction = 'to'`,
        ),
      },
    })
    .from(hives)
    .crossJoin(last)
    .where(
      and(
        eq(hives.apiaryId, apiaryId),
        inArray(hives.status, LIVING_STATUSES),
        sql`last.rowid = ${newestInspection(sql`true`)} and last.bring <> '[]'`,
      ),
    )
  return sortByName(rows)
}
