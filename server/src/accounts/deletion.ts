import { eq } from 'drizzle-orm'
import type { Services } from '../services'
import { keepSessionsAsDeleted } from './sessions'
import { accounts, attempts } from './tables'

/** Every table of an account's cascades from its row. */
export function deleteAccount(
  { database, photoStore }: Pick<Services, 'database' | 'photoStore'>,
  ownerId: string,
): Promise<void> {
  return database.transaction(async (sql) => {
    await keepSessionsAsDeleted(sql, ownerId)
    const [deleted] = await sql.orm.delete(accounts).where(eq(accounts.id, ownerId)).returning()
    if (deleted) await sql.orm.delete(attempts).where(eq(attempts.subject, deleted.email))
    // Before the commit: if photos are left over, so is the account, and its keeper can try again.
    await photoStore.removeAll(ownerId)
  })
}
