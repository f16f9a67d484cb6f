import { lineageOf } from '@broodbook/domain/archive'
import { hives, type Db } from '@/core/journal'

const PREFIX = 'broodbook-hive:'

/** Holds only the hive's id, so that a label survives a rename or a move. */
export function labelCode(hiveId: string): string {
  return PREFIX + hiveId
}

export type Scanned = { hiveId: string } | { problem: 'foreign' | 'unknown' }

export async function readLabel(db: Db, code: string): Promise<Scanned> {
  if (!code.startsWith(PREFIX)) return { problem: 'foreign' }
  const printedId = code.slice(PREFIX.length)
  const ids = (await db.select({ id: hives.id }).from(hives)).map(({ id }) => id)
  if (ids.includes(printedId)) return { hiveId: printedId }

  // A hive that was restored from an archive has a new id, and still its old label.
  const lineage = lineageOf(printedId)
  const hiveId = ids.find((id) => id.startsWith(lineage))
  return hiveId ? { hiveId } : { problem: 'unknown' }
}
