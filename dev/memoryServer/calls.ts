import type { ErrorReply } from '@broodbook/domain/api'

export interface Call {
  method: string
  path: string
  query: Record<string, unknown>
  body: unknown
  token: string
}

/** By method and path, such as `GET /media/:key`. A handler returns the reply's body. */
export type Handlers = Record<string, (call: Call) => unknown>

/** Thrown by a handler to answer with an error. */
export class Refused extends Error {
  readonly reply: ErrorReply

  constructor(
    readonly status: number,
    code: string,
    fields?: ErrorReply['fields'],
  ) {
    super(code)
    this.reply = { code, message: code, fields }
  }
}
