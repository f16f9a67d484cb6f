import { addSupers, UNKNOWN_BOXES, type Boxes, type BoxKind } from '@broodbook/domain/boxes'
import { ofColonySince, type Figure, type Figures } from '@broodbook/domain/figures'
import { eq, inArray, sql, type SQL } from 'drizzle-orm'
import { boxChanges, hives, honeyTakes, inspections, type Db } from '@/core/journal'
import { allAsJson } from './asJson'
import { restockedAt } from './lives'

type BoxFigures = Pick<Figures, BoxKind>

const END_OF_TIME = '9'

/** Selects `what` of the `value` and `at` of a hive's last count, from either type of record. */
function lastCount(what: SQL, kind: BoxKind, before: string): SQL {
  const counts = [inspections, boxChanges].map(
    (table) => sql`select ${table[kind]} as value, at, id from ${table}
      where hive_id = hives.id and ${table[kind]} is not null and at < ${before}`,
  )
  return sql`(select ${what} from (${sql.join(counts, sql` union all `)} order by at desc, id desc limit 1))`
}

function supersAddedSinceCount(before: string): SQL<Figure[]> {
  const countedAt = lastCount(sql`at`, 'supers', before)
  // Outside the union, SQLite would test this on the hive's whole history.
  const sinceCount = sql`hive_id = hives.id and at > coalesce(${countedAt}, '') and at < ${before}`
  return sql`json((select json_group_array(json_object('value', added, 'at', at) order by at, id) from (
    select id, at, supers_added as added from ${boxChanges} where ${sinceCount} and supers_added is not null
    union all
    select id, at, cast(-supers_taken as integer) from ${honeyTakes} where ${sinceCount} and supers_taken > 0)))`
}

/** Each hive's boxes, with the time of the last record of them. */
export async function readBoxFigures(
  db: Db,
  which?: SQL,
  before = END_OF_TIME,
): Promise<Map<string, BoxFigures>> {
  const counted = (kind: BoxKind): SQL<Figure | null> =>
    sql`json(${lastCount(sql`json_object('value', value, 'at', at)`, kind, before)})`
  const [found] = await db
    .select(
      allAsJson({
        id: hives.id,
        since: restockedAt(sql`hives.id`, before),
        broodBoxes: counted('broodBoxes'),
        supers: counted('supers'),
        added: supersAddedSinceCount(before),
      }),
    )
    .from(hives)
    .where(which)

  return new Map(
    found?.rows.map((row) => {
      const added = row.added.filter((one) => ofColonySince(row.since, one))
      const supers = added.reduce(withAdded, ofColonySince(row.since, row.supers))
      return [row.id, { broodBoxes: ofColonySince(row.since, row.broodBoxes), supers }]
    }),
  )
}

function withAdded(supers: Figure | null, added: Figure): Figure | null {
  const value = addSupers(supers?.value ?? null, added.value)
  return value === null ? null : { value, at: added.at }
}

export function boxesOf({ broodBoxes, supers }: BoxFigures): Boxes {
  return { broodBoxes: broodBoxes?.value ?? null, supers: supers?.value ?? null }
}

/** Each hive's boxes by its id, now or just `before` an instant. `which` is a condition on the hives table. */
export async function readBoxes(db: Db, which?: SQL, before?: string): Promise<Map<string, Boxes>> {
  const figures = await readBoxFigures(db, which, before)
  return new Map([...figures].map(([id, ofHive]) => [id, boxesOf(ofHive)]))
}

export async function readBoxesOfHive(db: Db, hiveId: string, before?: string): Promise<Boxes> {
  return (await readBoxes(db, eq(hives.id, hiveId), before)).get(hiveId) ?? UNKNOWN_BOXES
}

/** Those with supers on at an instant. `supers` is a count that a form is about to save. */
export async function hivesWithSupersOn<H extends { id: string; supers?: number | null }>(
  db: Db,
  targets: H[],
  at: string,
): Promise<H[]> {
  const boxes = await readBoxes(
    db,
    inArray(
      hives.id,
      targets.map(({ id }) => id),
    ),
    at,
  )
  return targets.filter(({ id, supers }) => (supers ?? boxes.get(id)?.supers ?? 0) > 0)
}
