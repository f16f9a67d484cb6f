import { buildServer } from '@broodbook/server/server'
import type { Services } from '@broodbook/server/services'
import cors from '@fastify/cors'
import type { FastifyInstance } from 'fastify'

/** The real server, opened to the browser preview. Phones have no need of CORS. */
export async function serverForPreview(services: Services): Promise<FastifyInstance> {
  const app = await buildServer(services)
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] })
  return app
}
