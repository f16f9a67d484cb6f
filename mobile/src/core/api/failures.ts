import { errorReply, type ErrorReply } from '@broodbook/domain/api'
import type { FieldErrors } from '@broodbook/domain/records'
import { isAxiosError, type AxiosResponse } from 'axios'
import { attempt } from 'es-toolkit/util/attempt'
import { strFromU8 } from 'fflate'

/** Nothing answered, or something other than our server did, such as a Wi-Fi login page. */
export class Unreachable extends Error {
  constructor(
    message?: string,
    /** Of whatever answered in our server's place. */
    readonly status?: number,
  ) {
    super(message)
  }
}

/** Our server answered in a form that this app cannot read: one of the two is out of date. */
export class Mismatch extends Error {}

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

/** A call that asks for bytes, as for a photo, gets its error as bytes too. */
function errorBody({ config, data }: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') return data
  const [, body] = attempt((): unknown => JSON.parse(strFromU8(new Uint8Array(data))))
  return body
}

export function toFailure(error: unknown): unknown {
  if (!isAxiosError(error)) return error
  if (!error.response) return new Unreachable(error.message)
  const { status } = error.response
  const reply = errorReply.safeParse(errorBody(error.response)).data
  return reply ? new ServerError(status, reply) : new Unreachable(error.message, status)
}
