import type { ErrorReply } from '@broodbook/domain/api'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { ApiError, tooLarge } from './ApiError'

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error
  if (error.statusCode === 413) return tooLarge(error.message)
  if (error.statusCode && error.statusCode < 500) return new ApiError(422, 'invalid', error.message)
  return new ApiError(500, 'internal', 'Something went wrong on the server.')
}

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, message, fields } = toApiError(error)
  // Only the stack is logged: an error's other properties can hold a request's or a row's values.
  if (status >= 500) request.log.error({ stack: error.stack }, code)
  return reply.status(status).send({ code, message, fields } satisfies ErrorReply)
}
