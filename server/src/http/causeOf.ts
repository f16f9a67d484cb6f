import { withoutQueryValues } from '../database/failures'

/** For the log: what lies behind a failure of the database or the photo store. */
export function causeOf(thrown: Error): string {
  const { cause } = withoutQueryValues(thrown)
  const error: NodeJS.ErrnoException = cause instanceof Error ? cause : thrown
  return `${error.code ?? error.name}: ${error.message}`
}
