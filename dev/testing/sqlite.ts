import Sqlite from 'better-sqlite3'
import type { SqlConnection } from '@/core/services'

/** Real SQLite on Node, in place of expo-sqlite. */
export function openSqlite(path = ':memory:'): SqlConnection {
  const database = new Sqlite(path)
  // As expo-sqlite is built.
  database.pragma('temp_store = memory')
  database.pragma('cache_size = -2000')
  return {
    async query(sql, params) {
      const statement = database.prepare<unknown[], unknown[]>(sql)
      if (statement.reader) return statement.raw().all(params)
      statement.run(params)
      return []
    },
    close: async () => void database.close(),
  }
}
