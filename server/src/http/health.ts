import { withTimeout } from 'es-toolkit'
import { DatabaseUnavailable } from '../database/failures'
import type { Routes } from '../services'

/** Shorter than the database's own timeouts, since a load balancer does not wait that long. */
const PATIENCE_MS = 3000

export const healthRoutes: Routes = async (app, { database }) => {
  app.get('/health', { schema: { security: [] } }, async () => {
    await withTimeout(() => database.query('select 1'), PATIENCE_MS).catch((error: Error) => {
      throw new DatabaseUnavailable(error.cause ?? error)
    })
    return { status: 'ok' }
  })
}
