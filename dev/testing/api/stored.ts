import { readdir } from 'node:fs/promises'
import { mapValues } from 'es-toolkit'
import type { Keeper } from '../keeper'
import type { TestServer } from '../server'

/** Rows as text, by table. The photo folder counts as one more table, whose rows are paths. */
export type Stored = Record<string, string[]>

export async function everythingStored({ services, mediaDir }: TestServer): Promise<Stored> {
  const { query } = services.database
  const stored: Stored = { 'photo folder': await readdir(mediaDir, { recursive: true }) }
  const tables = await query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  )
  for (const { name } of tables) {
    const rows = await query<{ row: string }>(`select t::text as row from "${name}" t order by 1`)
    stored[name] = rows.map(({ row }) => row)
  }
  return stored
}

export async function storedAbout(server: TestServer, { id, email }: Keeper): Promise<Stored> {
  return mapValues(await everythingStored(server), (rows) =>
    rows.filter((row) => row.includes(id) || row.includes(email)),
  )
}

/** A row for each connection that waits for a lock. */
export function waitingForLocks({ query }: TestServer['services']['database']): Promise<unknown[]> {
  return query(
    `select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`,
  )
}
