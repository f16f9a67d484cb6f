import type { Services } from '../services'

/** Every table of an account's cascades from its row. */
export function deleteAccount(
  { database, photoStore }: Pick<Services, 'database' | 'photoStore'>,
  ownerId: string,
): Promise<void> {
  return database.transaction(async (sql) => {
    await sql.query(
      `with deleted as (delete from accounts where id = $1 returning email)
       delete from attempts using deleted where subject = deleted.email`,
      [ownerId],
    )
    // Before the commit: if photos are left over, so is the account, and its keeper can try again.
    await photoStore.removeAll(ownerId)
  })
}
