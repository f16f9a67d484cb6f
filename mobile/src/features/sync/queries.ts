import { parentOf, type RecordRef } from '@broodbook/domain/records'
import { countDistinct, isNotNull, isNull, type SQL } from 'drizzle-orm'
import { memoize } from 'es-toolkit/function/memoize'
import {
  outbox,
  photoUploads,
  readFailures,
  readSyncState,
  readVersion,
  type Db,
  type Failure,
  type SyncState,
} from '@/core/journal'
import { discardedWith } from '@/core/sync'

export interface Backlog extends Pick<SyncState, 'lastSyncedAt' | 'progress'> {
  waitingRecords: number
  waitingPhotos: number
  failed: number
}

async function countRecords(db: Db, which: SQL): Promise<number> {
  const [row] = await db
    .select({ total: countDistinct(outbox.id) })
    .from(outbox)
    .where(which)
  return row?.total ?? 0
}

export async function readBacklog(db: Db): Promise<Backlog> {
  const { lastSyncedAt, progress } = await readSyncState(db)
  const failedPhotos = await db.$count(photoUploads, isNotNull(photoUploads.refusal))
  return {
    lastSyncedAt,
    progress,
    waitingRecords: await countRecords(db, isNull(outbox.refusal)),
    waitingPhotos: await db.$count(photoUploads, isNull(photoUploads.refusal)),
    failed: failedPhotos + (await countRecords(db, isNotNull(outbox.refusal))),
  }
}

export interface FailedRecord extends Failure {
  /** The name of its hive or apiary, if the phone still knows it. */
  place: string | null
  /** The hive, apiary or queen that it belongs to, when that is gone. */
  lostParent: RecordRef | null
  /** How many more records a discard would take. */
  dependants: number
}

export interface Failed {
  records: FailedRecord[]
  photoKeys: string[]
}

export async function readFailed(db: Db): Promise<Failed> {
  const failures = await readFailures(db)
  const find = memoize((ref: RecordRef) => readVersion(db, ref), { getCacheKey: ({ id }) => id })

  async function placed(failure: Failure): Promise<FailedRecord> {
    const parent = parentOf(failure.type, failure.fields)
    const row = parent && (await find(parent))
    const name = (row ?? failures.find(({ id }) => id === parent?.id))?.fields.name
    return {
      ...failure,
      place: typeof name === 'string' ? name : null,
      lostParent: row ? null : parent,
      dependants: discardedWith(failure, failures).length,
    }
  }

  const photos = await db.select().from(photoUploads).where(isNotNull(photoUploads.refusal))
  return {
    records: await Promise.all(failures.map(placed)),
    photoKeys: photos.map(({ key }) => key),
  }
}
