import type { AnyFields } from '@broodbook/domain/records'
import type { Change, SyncReply } from '@broodbook/domain/sync'

/** A time such as `09:30` on a day in the past. */
export function at(time: string): string {
  return `2025-06-01T${time}:00.000Z`
}

export function editOf({ type, id }: Change, fields: AnyFields, updatedAt: string): Change {
  return { type, id, updatedAt, fields }
}

export function deletionOf(record: Change, updatedAt = new Date().toISOString()): Change {
  return editOf(record, { deletedAt: updatedAt }, updatedAt)
}

export function fieldsIn(reply: SyncReply, record: { id: string }): AnyFields | undefined {
  return reply.records.find(({ id }) => id === record.id)?.fields
}
