import type { SqlConnection } from '@/core/services'
import { dbOn } from './db'
import { readSyncState, updateSyncState } from './syncState'
import { inTransaction } from './transaction'

export async function migrate(
  connection: SqlConnection,
  migrations: string[][],
  newId: () => string,
): Promise<void> {
  const [row] = await connection.query('pragma user_version', [])
  const pending = migrations.slice(Number(row?.[0]))
  if (pending.length === 0) return

  await inTransaction(connection, async () => {
    for (const statement of pending.flat()) await connection.query(statement, [])
    await connection.query(`pragma user_version = ${migrations.length}`, [])
    const db = dbOn(connection)
    const { sender = newId() } = await readSyncState(db)
    // A new column may have values on the server already, so every record is pulled again.
    await updateSyncState(db, { sender, fromStart: true })
  })
}
