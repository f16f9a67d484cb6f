import { dropFailure, isOnlyHere, updateSyncState, type Db, type Failure } from '@/core/journal'

/** The reason given to each change of a request that the server refused as a whole. */
export const REQUEST_REFUSED = 'request_refused'

/** Drops a failure for good, and goes back to what the server has. */
export async function giveUp(db: Db, failure: Failure): Promise<void> {
  // What was saved since the refusal still stands, as long as the record does.
  const entries = failure.entries.filter(({ refusal }) => refusal || isOnlyHere(failure))
  await dropFailure(db, { ...failure, entries })

  // Such a refusal came without the server's own record, so the row still shows the change.
  if (entries.some(({ refusal }) => refusal?.code === REQUEST_REFUSED)) {
    await updateSyncState(db, { fromStart: true })
  }
}
