import { parentOf, type RecordRef } from '@broodbook/domain/records'
import { countDistinct, isNotNull, isNull, type SQL } from 'drizzle-orm'
import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import {
  lostTexts,
  outbox,
  photoUploads,
  readFailures,
  readGap,
  readPlaceNames,
  readStrandedDrafts,
  readSyncState,
  readVersion,
  type Db,
  type Failure,
  type Gap,
  type StrandedDraft,
  type SyncState,
} from '@/core/journal'
import { discardedWith } from '@/core/sync'
import { readListedTexts, type ListedText } from './listedTexts'

export interface Backlog extends Pick<SyncState, 'lastSyncedAt' | 'progress'> {
  gap: Gap | null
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
  const failedRecords = await countRecords(db, isNotNull(outbox.refusal))
  const drafts = await readStrandedDrafts(db)
  return {
    lastSyncedAt,
    progress,
    gap: await readGap(db),
    waitingRecords: await countRecords(db, isNull(outbox.refusal)),
    waitingPhotos: await db.$count(photoUploads, isNull(photoUploads.refusal)),
    failed: failedRecords + failedPhotos + drafts.length + (await db.$count(lostTexts)),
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
  texts: ListedText[]
  drafts: StrandedDraft[]
  photoKeys: string[]
}

/** By id. A parent that never reached the server may live on only as a failure itself. */
async function readParentNames(db: Db, failures: Failure[]): Promise<Map<string, unknown>> {
  const ids = uniq(failures.flatMap(({ type, fields }) => parentOf(type, fields)?.id ?? []))
  const ofFailures = failures.map(({ id, fields }) => [id, fields.name] as const)
  return new Map([...ofFailures, ...(await readPlaceNames(db, ids))])
}

export async function readFailed(db: Db): Promise<Failed> {
  const failures = await readFailures(db)
  const names = await readParentNames(db, failures)
  const find = memoize((ref: RecordRef) => readVersion(db, ref), { getCacheKey: ({ id }) => id })

  async function placed(failure: Failure): Promise<FailedRecord> {
    const parent = parentOf(failure.type, failure.fields)
    const row = parent && (await find(parent))
    const name = parent && names.get(parent.id)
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
    texts: await readListedTexts(db),
    drafts: await readStrandedDrafts(db),
    photoKeys: photos.map(({ key }) => key),
  }
}
