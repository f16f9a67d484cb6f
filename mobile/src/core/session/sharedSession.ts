import { once } from 'es-toolkit/function/once'
import pLimit from 'p-limit'
import type { SessionServices } from './account'
import { startSession, type Session } from './session'

/** Each caller closes the session that it got. The last to do so ends it. */
export type OpenSession = () => Promise<Session>

/**
 * Gives the screens and the background work one session. Two would be handed the same connection
 * to the database, and would mix their transactions.
 */
export function sharedSession(services: SessionServices): OpenSession {
  const inTurn = pLimit(1)
  let shared: Session | undefined
  let users = 0

  async function join(): Promise<Session> {
    const session = shared ?? (await startSession(services))
    shared = session
    users += 1
    return { ...session, close: once(() => inTurn(leave, session)) }
  }

  async function leave(session: Session): Promise<void> {
    users -= 1
    if (users > 0) return
    shared = undefined
    await session.close()
  }

  return () => inTurn(join)
}
