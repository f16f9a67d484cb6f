import { hiveIdOf, planRedating } from '@broodbook/domain/acts'
import { dateOf } from '@broodbook/domain/records'
import { isDeletion, timeOf, type SyncedRecord } from '@broodbook/domain/sync'
import { and, eq, inArray, isNull } from 'drizzle-orm'
import { maxBy } from 'es-toolkit/array/maxBy'
import { readAct } from '@/core/data'
import { events, hives, readVersions, type Writer } from '@/core/journal'
import { applyEdits } from './acts'

/**
 * While a hive's delete waits, an act's new date passes that hive by. If the delete fails and the
 * hive comes back, it catches up. Call it before a reply is stored, and what it returns afterwards.
 */
export async function watchReturningHives(
  writer: Writer,
  records: SyncedRecord[],
): Promise<() => Promise<void>> {
  const pulled = records.filter((record) => record.type === 'hive' && !isDeletion(record))
  if (pulled.length === 0) return () => Promise.resolve()

  const hiveIds = pulled.map(({ id }) => id)
  const hidden = await writer.db
    .selectDistinct({ hiveId: events.hiveId, actId: events.actId })
    .from(events)
    .leftJoin(hives, eq(hives.id, events.hiveId))
    .where(and(inArray(events.hiveId, hiveIds), isNull(hives.id)))

  return async () => {
    for (const { hiveId, actId } of hidden) if (actId) await catchUp(writer, hiveId, actId)
  }
}

async function catchUp(writer: Writer, hiveId: string, actId: string): Promise<void> {
  const act = await readAct(writer.db, { actId })
  const own = act.made.event.find((entry) => entry.hiveId === hiveId)
  const entryIds = act.made.event.map(({ id }) => id)
  const entries = await readVersions(writer.db, 'event', entryIds)
  const latest = maxBy(entries, (entry) => Date.parse(timeOf(entry, 'at')))
  if (!own || !latest || latest.fields.at === own.at) return

  const edits = planRedating(act, { from: own.at, to: dateOf('event', latest.fields) }, new Date())
  await applyEdits(
    writer,
    edits.filter((edit) => hiveIdOf(edit) === hiveId),
  )
}
