import Sqlite from 'better-sqlite3'
import { memoize } from 'es-toolkit'
import { dbOn } from '@/core/journal/db'
import type { SqlConnection } from '@/core/services'
import { readCopy, type Copy, type Unchanged } from './copy'

/** A phone's database, which serves one history after another. */
export interface Storage extends SqlConnection {
  readCopy(): Promise<Copy>
}

/** Real SQLite that keeps its prepared statements. A phone does not, so no benchmark may use it. */
export function openStorage(): Storage {
  const database = new Sqlite(':memory:')
  const prepare = memoize((sql: string) => database.prepare<unknown[], unknown[]>(sql))
  const unchanged: Unchanged = new Map()
  const connection: SqlConnection = {
    async query(sql, params) {
      const statement = prepare(sql)
      if (sql === 'rollback') unchanged.clear()
      if (!statement.readonly) {
        for (const table of unchanged.keys()) if (sql.includes(table)) unchanged.delete(table)
      }
      if (statement.reader) return statement.raw().all(params)
      statement.run(params)
      return []
    },
    close: async () => void database.close(),
  }
  const db = dbOn(connection)
  return { ...connection, readCopy: () => readCopy(db, unchanged) }
}

/** Copies every table, and returns a function that puts them back as they were. */
export async function snapshot(storage: Storage): Promise<() => Promise<void>> {
  const run = (sql: string): Promise<unknown[][]> => storage.query(sql, [])
  const tables = await run(
    "select name from sqlite_master where type = 'table' and name not like 'sqlite%'",
  )
  for (const [table] of tables)
    await run(`create temp table kept_${table} as select * from ${table}`)

  return async () => {
    for (const [table] of tables) {
      await run(`delete from ${table}`)
      await run(`insert into ${table} select * from kept_${table}`)
    }
  }
}
