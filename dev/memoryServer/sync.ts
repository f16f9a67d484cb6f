import { validateNew } from '@broodbook/domain/records'
import {
  change,
  isDeletion,
  mergeEdit,
  syncRequest,
  type Change,
  type SyncedRecord,
  type SyncReply,
} from '@broodbook/domain/sync'
import type { Handlers } from './calls'

/** Accepts each batch, adds it to `received`, and echoes it as whole records. */
export function syncHandlers(received: Change[]): Handlers {
  const known = new Map<string, SyncedRecord>()

  function take(sent: Change): void {
    const before = known.get(sent.id)
    if (isDeletion(sent) || validateNew(sent.type, sent.fields).ok) known.set(sent.id, sent)
    else if (before) known.set(sent.id, { ...before, ...mergeEdit(sent.type, before, sent) })
  }

  return {
    'POST /sync'({ body }): SyncReply {
      const changes = syncRequest.parse(body).changes.map((one) => change.parse(one))
      received.push(...changes)
      changes.forEach(take)
      return {
        records: changes.flatMap(({ id }) => known.get(id) ?? []),
        refused: [],
        cursor: String(received.length),
        more: false,
        serverTime: new Date().toISOString(),
      }
    },
  }
}
