import { ofColonySince, type Figure, type Figures } from '@broodbook/domain/figures'
import { sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import { hives, inspections, type Db } from '@/core/journal'
import { allAsJson } from './asJson'
import { readBoxFigures } from './boxes'
import { restockedAt } from './lives'
import { readLatestMites } from './mites'
import { readWeights } from './weights'

function lastChecked(column: SQLiteColumn): SQL<Figure | null> {
  return sql`json((select json_object('value', ${column}, 'at', at) from ${inspections}
    where hive_id = hives.id and ${column} is not null
    order by at desc, id desc limit 1))`
}

/** The figures of each hive's present colony, by its id. `which` is a condition on the hives table. */
export async function readFigures(
  db: Db,
  which?: SQL,
  miteLimits = true,
): Promise<Map<string, Figures>> {
  const [found] = await db
    .select(
      allAsJson({
        id: hives.id,
        since: restockedAt(sql`hives.id`),
        visitedAt: sql<
          string | null
        >`(select max(at) from ${inspections} where hive_id = hives.id)`,
        bees: lastChecked(inspections.framesOfBees),
        brood: lastChecked(inspections.framesOfBrood),
        stores: lastChecked(inspections.framesOfStores),
      }),
    )
    .from(hives)
    .where(which)
  const boxes = await readBoxFigures(db, which)
  const mites = await readLatestMites(db, { which, miteLimits })
  const weights = await readWeights(db, which)

  return new Map(
    found?.rows.map((row): [string, Figures] => {
      const figures = {
        framesOfBees: ofColonySince(row.since, row.bees),
        framesOfBrood: ofColonySince(row.since, row.brood),
        framesOfStores: ofColonySince(row.since, row.stores),
        broodBoxes: confirmedAt(row.visitedAt, boxes.get(row.id)?.broodBoxes),
        supers: confirmedAt(row.visitedAt, boxes.get(row.id)?.supers),
        mites: mites.get(row.id) ?? null,
        weightKg: weights.get(row.id) ?? null,
      }
      return [row.id, figures]
    }),
  )
}

/** Every inspection shows the boxes, so one that leaves them as they are has checked them. */
function confirmedAt(visitedAt: string | null, count: Figure | null = null): Figure | null {
  return count && visitedAt && visitedAt > count.at ? { value: count.value, at: visitedAt } : count
}
