import { withoutQueryValues } from '../database/failures'

/** For the log: what lies behind a failure of the database or the photo store. */
export function causeOf(thrown: Error): string {
  const failure = withoutQueryValues(thrown)
  const error: NodeJS.ErrnoException = failure.cause instanceof Error ? failure.cause : failure
  return `${error.code ?? error.name}: ${error.message}`
}
