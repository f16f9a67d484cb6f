import type { Change, Refusal, SyncReply, SyncRequest } from '@broodbook/domain/sync'
import type { Phone } from './phone'

/** Changes the reply to the next sync that carries a change. */
export function answerNextChange(
  { server }: Phone,
  answer: (change: Change) => Partial<SyncReply>,
): void {
  const accept = server.handlers['POST /sync']
  if (!accept) throw new Error('The server has no sync route')
  server.handlers['POST /sync'] = (call) => {
    const [change] = (call.body as SyncRequest).changes
    const quiet = accept({ ...call, body: { changes: [] } }) as SyncReply
    if (!change) return quiet
    server.handlers['POST /sync'] = accept
    return { ...quiet, ...answer(change) }
  }
}

export function refusing(code: string, { type, id }: Change, more?: Partial<Refusal>): Refusal[] {
  return [{ type, id, code, index: 0, ...more }]
}
