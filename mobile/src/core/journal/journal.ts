import pLimit from 'p-limit'
import type { SqlConnection } from '@/core/services'
import { dbOn, type Db } from './db'
import { migrate } from './migrate'
import migrations from './migrations.json'
import type { Clock } from './syncState'
import { inTransaction } from './transaction'
import { writerOn, type Writer } from './writer'

/** One account's database on this phone. Inside `work`, use only what it is handed. */
export interface Journal {
  /** Adds the name of each table that it reads to `tablesRead`. */
  read<T>(work: (db: Db) => Promise<T>, tablesRead?: Set<string>): Promise<T>
  /** One transaction: all of it is saved, or none. */
  write<T>(work: (writer: Writer) => Promise<T>): Promise<T>
  /** Hears which tables each write changed. Returns a function that stops listening. */
  onChange(listener: (tables: Set<string>) => void): () => void
  close(): Promise<void>
}

const TABLE_READ = /(?:from|join) "(\w+)"/g
const TABLE_WRITTEN = /^(?:insert into|replace into|update|delete from) "(\w+)"/g

export async function openJournal(
  connection: SqlConnection,
  newId: () => string,
  clock: Clock = () => Date.now(),
): Promise<Journal> {
  await connection.query('pragma journal_mode = wal', [])
  await connection.query('pragma synchronous = full', [])
  await migrate(connection, migrations, newId)

  // Statements on one connection join whichever transaction is open, so all work takes turns.
  const inTurn = pLimit(1)
  const listeners = new Set<(tables: Set<string>) => void>()

  function dbNoting(pattern: RegExp, tables: Set<string>): Db {
    return dbOn({
      query(sql, params) {
        for (const [, table = ''] of sql.matchAll(pattern)) tables.add(table)
        return connection.query(sql, params)
      },
    })
  }

  return {
    read: (work, tablesRead = new Set()) => inTurn(() => work(dbNoting(TABLE_READ, tablesRead))),
    async write(work) {
      const changed = new Set<string>()
      const db = dbNoting(TABLE_WRITTEN, changed)
      const result = await inTurn(() =>
        inTransaction(connection, async () => work(await writerOn(db, newId, clock))),
      )
      for (const listener of listeners) listener(changed)
      return result
    },
    onChange(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    close: () => inTurn(() => connection.close()),
  }
}
