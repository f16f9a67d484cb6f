import { buildServer } from '@broodbook/server/server'
import type { Services } from '@broodbook/server/services'
import cors from '@fastify/cors'
import type { FastifyInstance } from 'fastify'

/** The real server, opened to the browser preview. Phones have no need of CORS. */
export async function serverForPreview(services: Services): Promise<FastifyInstance> {
  const app = await buildServer(services)
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] })
  // A 401 is sent before the plugin's hook runs, and the preview would take it for no signal.
  app.addHook('onSend', async (_request, reply) => {
    reply.header('access-control-allow-origin', '*')
  })
  return app
}
