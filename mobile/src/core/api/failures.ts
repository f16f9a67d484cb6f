import { errorReply, type ErrorReply } from '@broodbook/domain/api'
import type { FieldErrors } from '@broodbook/domain/records'
import { isAxiosError } from 'axios'

/** Nothing answered, or something other than our server did, such as a Wi-Fi login page. */
export class Unreachable extends Error {}

/** Our server answered with an error. */
export class ServerError extends Error {
  readonly code: string
  readonly fields?: FieldErrors

  constructor(
    readonly status: number,
    reply: ErrorReply,
  ) {
    super(reply.message)
    this.code = reply.code
    this.fields = reply.fields
  }

  /** A refusal would only be repeated. Any other error is worth another try. */
  get isRefusal(): boolean {
    return this.status < 500 && ![401, 408, 429].includes(this.status)
  }
}

export function toFailure(error: unknown): unknown {
  if (!isAxiosError(error)) return error
  const { status = 0, data } = error.response ?? {}
  const reply = errorReply.safeParse(data)
  return reply.success ? new ServerError(status, reply.data) : new Unreachable(error.message)
}
