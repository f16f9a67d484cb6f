import { eq } from 'drizzle-orm'
import { noop } from 'es-toolkit'
import { noteLeftover, removeLeftover } from '../media/leftovers'
import type { Services } from '../services'
import { keepSessionsAsDeleted } from './sessions'
import { accounts, attempts } from './tables'

/** Every table of an account's cascades from its row. */
export async function deleteAccount(
  { database, photoStore }: Pick<Services, 'database' | 'photoStore'>,
  ownerId: string,
): Promise<void> {
  // Photos first: if some are left over, so is the account, and its keeper can try again.
  await photoStore.removeAll(ownerId)
  const leftover = await database.transactionFor(ownerId, async (sql) => {
    await keepSessionsAsDeleted(sql, ownerId)
    const [deleted] = await sql.orm.delete(accounts).where(eq(accounts.id, ownerId)).returning()
    if (deleted) await sql.orm.delete(attempts).where(eq(attempts.subject, deleted.email))
    // Another phone may have uploaded a photo meanwhile. A later upload removes its own.
    return noteLeftover(sql, ownerId)
  })
  // The account is gone either way. The sweep tries again, and logs why if it fails too.
  await removeLeftover({ database, photoStore }, leftover).catch(noop)
}
