import type { ErrorReply } from '@broodbook/domain/api'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { withoutQueryValues } from '../database/failures'
import { ApiError, Throttled, tooLarge } from './ApiError'
import { causeOf } from './causeOf'

/** Fastify's own errors have a `statusCode`. */
export type Failure = Error & { statusCode?: number }

function toApiError(error: Failure): ApiError {
  if (error instanceof ApiError) return error
  if (error.statusCode === 413) return tooLarge(error.message)
  if (error.statusCode && error.statusCode < 500) return new ApiError(422, 'invalid', error.message)
  return new ApiError(500, 'internal', 'Something went wrong on the server.')
}

/** Logs a failure, sets the reply's status and headers, and returns what the client may know. */
export function noteFailure(thrown: Failure, reply: FastifyReply): ErrorReply {
  const error = withoutQueryValues(thrown)
  const { status, code, message, fields } = toApiError(error)
  // An error's other properties are not logged, since they can hold a request's or a row's values.
  const cause = error instanceof ApiError && error.cause ? causeOf(error) : undefined
  if (status >= 500) reply.log.error({ cause, stack: error.stack }, code)
  if (error instanceof Throttled && error.secondsToWait) {
    reply.header('retry-after', error.secondsToWait)
  }
  reply.status(status)
  return { code, message, fields }
}

export function replyWithError(
  error: Failure,
  _request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  return reply.send(noteFailure(error, reply))
}
