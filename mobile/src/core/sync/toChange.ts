import { isRecordType, type AnyFields } from '@broodbook/domain/records'
import { isDeletion, isStampOfTheApp, textFields, type Change } from '@broodbook/domain/sync'
import { pick } from 'es-toolkit/object/pick'
import type { OutboxEntry } from '@/core/journal'

/** The texts that a change types over. Left out where no keeper's text is at stake. */
export function replacedBy(entry: OutboxEntry): AnyFields | undefined {
  const { type, fields, before, resent, updatedAt } = entry
  const isKeepersEdit = before !== null && !isStampOfTheApp(updatedAt)
  if (!isRecordType(type) || isDeletion(entry) || !(isKeepersEdit || resent)) return undefined

  const written = textFields(type).filter((name) => name in fields)
  return written.length > 0 ? pick(before ?? {}, written) : undefined
}

/** An outbox entry as the server takes it. */
export function toChange(entry: OutboxEntry): Change {
  const { type, id, updatedAt, fields } = entry
  return {
    type,
    id,
    updatedAt,
    fields,
    replaces: replacedBy(entry),
    seen: entry.seen ?? undefined,
    resent: entry.resent ?? undefined,
  }
}
