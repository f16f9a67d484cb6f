import { isRecordType } from '@broodbook/domain/records'
import type { Version } from '@broodbook/domain/sync'
import { eq, gt } from 'drizzle-orm'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { outbox, putVersions, readVersion, type Db } from '@/core/journal'

type Times = Omit<Version, 'fields'>

function notAfter(now: string, { updatedAt, fieldTimes }: Times): Times {
  if (updatedAt <= now) return { updatedAt, fieldTimes }
  const earlier = Object.entries(fieldTimes ?? {}).filter(([, time]) => time < now)
  return { updatedAt: now, fieldTimes: Object.fromEntries(earlier) }
}

/**
 * Gives the server's time to the changes that a wrong clock stamped in the future. They keep that
 * stamp, so one that arrives a second time cannot win over what was written in between.
 */
export async function restamp(db: Db, now: string): Promise<void> {
  const ahead = await db.select().from(outbox).where(gt(outbox.updatedAt, now))
  for (const { seq, beforeTimes } of ahead) {
    await db
      .update(outbox)
      .set({ updatedAt: now, beforeTimes: beforeTimes && notAfter(now, beforeTimes) })
      .where(eq(outbox.seq, seq))
  }
  for (const { type, id } of uniqBy(ahead, (entry) => entry.id)) {
    const row = isRecordType(type) && (await readVersion(db, { type, id }))
    if (row) await putVersions(db, type, [{ ...row, ...notAfter(now, row), id }])
  }
}
