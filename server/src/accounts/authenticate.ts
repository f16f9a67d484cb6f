import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { Sql } from '../database/database'
import { unauthorized } from '../http/ApiError'
import { ownerOfSession } from './sessions'

declare module 'fastify' {
  interface FastifyRequest {
    /** The account that the request's token belongs to. */
    ownerId: string
  }
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
}

/** Lets no request reach the scope's routes without a token, and reads no body before that. */
export function requireToken(scope: FastifyInstance, sql: Sql): void {
  scope.decorateRequest('ownerId', '')
  scope.addHook('onRequest', async (request) => {
    const token = bearerToken(request)
    const ownerId = token && (await ownerOfSession(sql, token))
    if (!ownerId) throw unauthorized()
    request.ownerId = ownerId
  })
}
