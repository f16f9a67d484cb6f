import type { InferColumnsDataTypes } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

/**
 * Makes rows of the `values()` of a select of these columns. With no JIT, Drizzle takes several
 * times as long over each cell as this loop does.
 */
export function toRows<Columns extends Record<string, SQLiteColumn>>(
  selected: Columns,
  values: unknown[][],
): InferColumnsDataTypes<Columns>[] {
  const columns = Object.entries(selected).map(([name, column]) => ({ name, column }))
  const empty: Record<string, unknown> = Object.fromEntries(columns.map(({ name }) => [name, null]))
  return values.map((cells) => {
    const row = { ...empty }
    columns.forEach(({ name, column }, place) => {
      if (cells[place] !== null) row[name] = column.mapFromDriverValue(cells[place])
    })
    return row as InferColumnsDataTypes<Columns>
  })
}
