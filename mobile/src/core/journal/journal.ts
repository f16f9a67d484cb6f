import pLimit from 'p-limit'
import type { SqlConnection } from '@/core/services'
import { dbOn, type Db } from './db'
import { migrate } from './migrate'
import migrations from './migrations.json'
import type { Clock } from './syncState'
import { readTableNames, tablesReadBy, tableWrittenBy } from './tablesTouched'
import { inTransaction } from './transaction'
import type { Writer } from './writer'
import { writerOn } from './writerOn'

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

async function prepare(connection: SqlConnection, newId: () => string): Promise<void> {
  await connection.query('pragma journal_mode = wal', [])
  await connection.query('pragma synchronous = full', [])
  // Each page of a long pull changes much of every index. It takes 16 MB to hold them in memory.
  await connection.query('pragma cache_size = -16000', [])
  await migrate(connection, migrations, newId)
}

export async function openJournal(
  connection: SqlConnection,
  newId: () => string,
  clock: Clock = () => Date.now(),
): Promise<Journal> {
  const tableNames = await prepare(connection, newId)
    .then(() => readTableNames(connection))
    .catch(async (error: unknown) => {
      // A database that is left open can never be removed.
      await connection.close()
      throw error
    })

  // Statements on one connection join whichever transaction is open, so all work takes turns.
  const inTurn = pLimit(1)
  const listeners = new Set<(tables: Set<string>) => void>()

  function dbNoting(note: (sql: string) => void): Db {
    return dbOn({
      query(sql, params) {
        note(sql)
        return connection.query(sql, params)
      },
    })
  }

  return {
    read(work, tablesRead) {
      const db = dbNoting((sql) => {
        if (tableWrittenBy(sql, tableNames)) throw new Error(`This needs journal.write: ${sql}`)
        if (tablesRead) for (const table of tablesReadBy(sql, tableNames)) tablesRead.add(table)
      })
      return inTurn(() => work(db))
    },
    async write(work) {
      const changed = new Set<string>()
      const db = dbNoting((sql) => {
        const table = tableWrittenBy(sql, tableNames)
        if (table) changed.add(table)
      })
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
