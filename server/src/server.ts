import compress from '@fastify/compress'
import helmet from '@fastify/helmet'
import rateLimit from '@fastify/rate-limit'
import fastify, { type FastifyInstance } from 'fastify'
import { accountRoutes, requireToken, signInRoutes } from './accounts'
import { assistantRoutes } from './assistant'
import { deviceRoutes } from './devices'
import { serveApiDocs } from './http/apiDocs'
import { tooMany } from './http/ApiError'
import { healthRoutes } from './http/health'
import { loggerOn } from './http/logging'
import { replyWithError } from './http/replyWithError'
import { speakJson } from './http/speakJson'
import { mediaRoutes } from './media/routes'
import type { Routes, Services } from './services'
import { syncRoutes } from './sync/routes'
import { varroaRoutes } from './varroa/routes'
import { weatherRoutes } from './weather'

const REQUESTS_PER_MINUTE = 6000

const OPEN_ROUTES: Routes[] = [healthRoutes, signInRoutes]
const SIGNED_IN_ROUTES: Routes[] = [
  accountRoutes,
  syncRoutes,
  mediaRoutes,
  varroaRoutes,
  weatherRoutes,
  deviceRoutes,
  assistantRoutes,
]

export async function buildServer(services: Services): Promise<FastifyInstance> {
  const app = fastify({
    logger: loggerOn(services.log),
    trustProxy: services.trustedProxies,
    frameworkErrors: replyWithError,
    requestTimeout: 300_000,
  })
  speakJson(app)
  await app.register(helmet, {
    // A server on a home network may have no HTTPS, and its pages' forms must still post.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  })
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  })
  await serveApiDocs(app)

  for (const routes of OPEN_ROUTES) await app.register(routes, services)

  await app.register(async (signedIn) => {
    requireToken(signedIn, services.database)
    // A phone's own HTTP cache would keep an account's replies past its deletion.
    signedIn.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store')
    })
    await signedIn.register(rateLimit, {
      max: REQUESTS_PER_MINUTE,
      keyGenerator: (request) => request.ownerId,
      errorResponseBuilder: tooMany,
    })
    for (const routes of SIGNED_IN_ROUTES) await signedIn.register(routes, services)
  })
  return app
}
