import type { FieldErrors } from '@broodbook/domain/records'

/** A failure that the client is told about, in the contract's shape. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message)
  }

  /** The cause's message goes to the log, and never to the client. */
  because(cause: unknown): this {
    this.cause = cause
    return this
  }
}

export class Throttled extends ApiError {
  constructor(readonly secondsToWait?: number) {
    super(429, 'too_many_requests', 'Too many requests. Wait a little, then try again.')
  }
}

export function invalid(fields: FieldErrors): ApiError {
  return new ApiError(422, 'invalid', 'Some fields are not valid.', fields)
}

export function unauthorized(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in again.')
}

export function notFound(): ApiError {
  return new ApiError(404, 'not_found', 'There is no such thing here.')
}

export function tooLarge(message: string): ApiError {
  return new ApiError(413, 'too_large', message)
}

export function tooMany(): ApiError {
  return new Throttled()
}

export function busy(): ApiError {
  return new ApiError(503, 'busy', 'The server is busy. Try again in a minute.')
}

export function notConfigured(service: string): ApiError {
  return new ApiError(503, 'not_configured', `This server has no ${service} set up.`)
}

export function upstreamFailed(service: string): ApiError {
  return new ApiError(502, 'upstream_failed', `The ${service} did not answer properly.`)
}
