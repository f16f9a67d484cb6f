import type { SqlConnection } from '@/core/services'

export async function inTransaction<T>(
  connection: Pick<SqlConnection, 'query'>,
  work: () => Promise<T>,
): Promise<T> {
  await connection.query('begin immediate', [])
  try {
    const result = await work()
    await connection.query('commit', [])
    return result
  } catch (error) {
    // On a full disk SQLite has rolled back already, and that complaint must not hide the cause.
    await connection.query('rollback', []).catch(() => undefined)
    throw error
  }
}
