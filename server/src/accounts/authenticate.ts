import { ACCOUNT_DELETED } from '@broodbook/domain/accounts'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { Sql } from '../database/database'
import { ApiError, unauthorized } from '../http/ApiError'
import { isDeletedSession, ownerOfSession } from './sessions'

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
  // Not in the hook, since an account can also be deleted while one of its requests is under way.
  scope.setErrorHandler(async (error, request) => {
    const isTokenRefused = error instanceof ApiError && error.status === 401
    if (isTokenRefused && (await isDeletedSession(sql, bearerToken(request)))) {
      throw new ApiError(401, ACCOUNT_DELETED, 'This account has been deleted.')
    }
    throw error
  })
}
