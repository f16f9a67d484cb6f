import { retry } from 'es-toolkit'
import pg from 'pg'

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/broodbook'

/** The address of another database on the same PostgreSQL server. */
export function urlOf(database: string): string {
  const url = new URL(DATABASE_URL)
  url.pathname = `/${database}`
  return url.href
}

export async function administer(
  sql: string,
  values?: unknown[],
  database = 'postgres',
): Promise<unknown[]> {
  const client = new pg.Client({
    connectionString: urlOf(database),
    connectionTimeoutMillis: 10_000,
  })
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL did not answer (${error.message || error.code}).\n` +
        'Start it, and set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/broodbook',
    )
  })
  try {
    return (await client.query(sql, values)).rows
  } finally {
    await client.end()
  }
}

export async function createDatabase(name: string): Promise<void> {
  const found = await administer('select from pg_database where datname = $1', [name])
  if (found.length === 0) await administer(`create database ${pg.escapeIdentifier(name)}`)
}

export async function dropDatabase(name: string): Promise<void> {
  const drop = `drop database if exists ${pg.escapeIdentifier(name)} with (force)`
  // Only a superuser may end an autovacuum worker, so any other role waits for it to leave.
  await retry(() => administer(drop), { retries: 60, delay: 1000 })
}
