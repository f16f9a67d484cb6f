import { sql, type SQL } from 'drizzle-orm'
import { inspections } from '@/core/journal'
import { restockedAt } from './lives'

/** The rowid of the present colony's last inspection that meets a condition, in a query of hives. */
export function newestInspection(where: SQL): SQL {
  return sql`(select rowid from ${inspections}
    where hive_id = hives.id and at >= ${restockedAt(sql`hives.id`)} and ${where}
    order by at desc, id desc limit 1)`
}
