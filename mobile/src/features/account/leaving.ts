import { emptyReply } from '@broodbook/domain/api'
import type { AxiosRequestConfig } from 'axios'
import { count, countDistinct } from 'drizzle-orm'
import { outbox, photoUploads, type Db } from '@/core/journal'
import type { Account, Session } from '@/core/session'

export interface UnsentWork {
  records: number
  photos: number
}

export async function readUnsentWork(db: Db): Promise<UnsentWork> {
  const [records] = await db.select({ total: countDistinct(outbox.id) }).from(outbox)
  const [photos] = await db.select({ total: count() }).from(photoUploads)
  return { records: records?.total ?? 0, photos: photos?.total ?? 0 }
}

/** Signing out ends an account's calls. This one has a signal of its own, and so goes on. */
function lastCall(account: Account, request: AxiosRequestConfig): Promise<unknown> {
  return account.api(emptyReply, { ...request, signal: new AbortController().signal })
}

export function signOut(session: Session, account: Account): Promise<void> {
  // Nobody waits for this. Offline, the token is still erased, and the phone held the only copy.
  lastCall(account, { method: 'post', url: '/auth/logout' }).catch(() => undefined)
  return session.signOut(account)
}

export async function deleteAccount(session: Session, account: Account): Promise<void> {
  await lastCall(account, { method: 'delete', url: '/account' })
  await session.erase(account)
}
