import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'
import { ApiError } from '../http/ApiError'

/** PostgreSQL's codes for a lost connection, a deadlock, a lack of resources and a timeout. */
const OUTAGE = /^(08|40|53|55P03|57)/

/** What the pool says when it is full. It reads as if PostgreSQL could not be reached. */
const POOL_IS_FULL = 'timeout exceeded when trying to connect'

export class DatabaseUnavailable extends ApiError {
  constructor(cause: unknown) {
    super(503, 'database_unavailable', 'The database is not answering. Try again soon.')
    const isFull = cause instanceof Error && cause.message === POOL_IS_FULL
    this.cause = isFull ? new Error('Every connection of the pool is in use.') : cause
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
