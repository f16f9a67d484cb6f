import { ACCOUNT_DELETED } from '@broodbook/domain/accounts'
import { emptyReply } from '@broodbook/domain/api'
import { ServerError } from '@/core/api'
import { lostTexts, outbox, photoUploads, type Db } from '@/core/journal'
import type { Account, Session } from '@/core/session'

/** The server answers only once it has removed every photo. */
const DELETION_TIMEOUT_MS = 180_000

export interface UnsentWork {
  records: number
  photos: number
}

export async function readUnsentWork(db: Db): Promise<UnsentWork> {
  // A text that lost to another phone's is on this phone alone, too.
  const records = await db
    .select({ id: outbox.id })
    .from(outbox)
    .union(db.select({ id: lostTexts.id }).from(lostTexts))
  return { records: records.length, photos: await db.$count(photoUploads) }
}

export async function deleteAccount(session: Session, account: Account): Promise<void> {
  // A sync that hears of the deletion first ends the account's calls, and this one must go on.
  const { signal } = new AbortController()
  try {
    await account.api(emptyReply, {
      method: 'delete',
      url: '/account',
      signal,
      timeout: DELETION_TIMEOUT_MS,
    })
  } catch (error) {
    const isAlreadyDeleted = error instanceof ServerError && error.code === ACCOUNT_DELETED
    if (!isAlreadyDeleted) throw error
  }
  await session.erase(account)
}
