import type { Routes } from '../services'

export const healthRoutes: Routes = async (app, { database }) => {
  app.get('/health', { schema: { security: [] } }, async () => {
    await database.query('select 1')
    return { status: 'ok' }
  })
}
