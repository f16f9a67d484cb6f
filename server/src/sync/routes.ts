import { setTimeout as wait } from 'node:timers/promises'
import { MAX_CHANGES, MAX_SYNC_BYTES, syncReply, syncRequest } from '@broodbook/domain/sync'
import { tooLarge } from '../http/ApiError'
import { causeOf } from '../http/causeOf'
import { queueLargeBodies } from '../http/largeBodies'
import { removeUnused } from '../media/removal'
import type { Routes } from '../services'
import { exchange } from './exchange'

/** After this long the reply leaves, and the photos' removal goes on without it. */
const REMOVAL_WAIT_MS = 1000

export const syncRoutes: Routes = async (app, services) => {
  queueLargeBodies(app)

  app.post(
    '/sync',
    { bodyLimit: MAX_SYNC_BYTES, schema: { body: syncRequest, response: { 200: syncReply } } },
    async ({ ownerId, body, log }) => {
      if (body.changes.length > MAX_CHANGES) {
        throw tooLarge(`A request holds at most ${MAX_CHANGES} changes.`)
      }
      const { reply, releasedPhotos } = await services.database.transactionFor(ownerId, (sql) =>
        exchange(sql, ownerId, body, services.quota),
      )
      if (releasedPhotos.length > 0) {
        const removal = removeUnused(services, ownerId, releasedPhotos).catch((error: Error) =>
          log.warn({ cause: causeOf(error) }, 'Some photos are left for the sweep to remove.'),
        )
        await Promise.race([removal, wait(REMOVAL_WAIT_MS)])
      }
      return reply
    },
  )
}
