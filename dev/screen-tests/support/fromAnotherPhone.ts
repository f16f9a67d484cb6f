import type { SyncedRecord, SyncReply } from '@broodbook/domain/sync'
import type { Phone } from './phone'

/** The next sync brings these records. */
export function fromAnotherPhone({ server }: Phone, records: SyncedRecord[]): void {
  const accept = server.handlers['POST /sync']
  if (!accept) throw new Error('The server has no sync route')
  server.handlers['POST /sync'] = (call) => {
    server.handlers['POST /sync'] = accept
    return { ...(accept(call) as SyncReply), records }
  }
}
