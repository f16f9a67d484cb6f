import { MAX_CHANGES, MAX_SYNC_BYTES, syncReply, syncRequest } from '@broodbook/domain/sync'
import { tooLarge } from '../http/ApiError'
import { removeUnused } from '../media/removal'
import type { Routes } from '../services'
import { exchange } from './exchange'

export const syncRoutes: Routes = async (app, services) => {
  app.post(
    '/sync',
    { bodyLimit: MAX_SYNC_BYTES, schema: { body: syncRequest, response: { 200: syncReply } } },
    async ({ ownerId, body, log }) => {
      if (body.changes.length > MAX_CHANGES) {
        throw tooLarge(`A request holds at most ${MAX_CHANGES} changes.`)
      }
      const { reply, releasedPhotos } = await services.database.transaction((sql) =>
        exchange(sql, ownerId, body),
      )
      await removeUnused(services, ownerId, releasedPhotos).catch(() =>
        log.warn('Some photos could not be removed, and are left to the sweep.'),
      )
      return reply
    },
  )
}
