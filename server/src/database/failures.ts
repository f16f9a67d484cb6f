import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'
import { ApiError } from '../http/ApiError'

/** PostgreSQL's classes for a lost connection, a lack of resources and a shutdown. */
const OUTAGE = /^(08|53|57)/

export class DatabaseUnavailable extends ApiError {
  constructor(override readonly cause: unknown) {
    super(503, 'database_unavailable', 'The database is not answering. Try again soon.')
  }
}

/** Tells a statement that PostgreSQL refused from an outage, which is worth another try. */
export function queryFailure(error: unknown): Error {
  const isRefusal =
    error instanceof pg.DatabaseError &&
    error.severity !== 'FATAL' &&
    !OUTAGE.test(error.code ?? '')
  return isRefusal ? error : new DatabaseUnavailable(error)
}

/** Drizzle wraps a failure in an error that quotes the query's values, which no log may hold. */
export function withoutQueryValues(error: Error): Error {
  return error instanceof DrizzleQueryError ? queryFailure(error.cause) : error
}
